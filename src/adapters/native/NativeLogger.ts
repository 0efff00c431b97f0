import type { Logger } from '../Logger';

/** drizzle appends the bound values, which include addresses, to the message of a failed query. */
const QUERY_PARAMETERS_PATTERN = /\nparams:.*/s;
const COORDINATE_PATTERN = /-?\d{1,3}\.\d{3,}/g;
const STACK_FRAME_PATTERN = /^\s+at .*$/gm;

function formatEntry(message: string, error: unknown): string {
  const description = String(error)
    .replace(QUERY_PARAMETERS_PATTERN, '')
    .replace(COORDINATE_PATTERN, '[redacted]');
  return `${message}: ${description}`;
}

/** Writes to the system log. It passes text only, because an error's fields can hold positions. */
export class NativeLogger implements Logger {
  logError(message: string, error: unknown): void {
    const stack = error instanceof Error ? error.stack : undefined;
    const stackFrames = stack?.match(STACK_FRAME_PATTERN) ?? [];
    console.error([formatEntry(message, error), ...stackFrames].join('\n'));
  }

  logInfo(message: string, error: unknown): void {
    console.info(formatEntry(message, error));
  }
}
