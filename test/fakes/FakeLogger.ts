import type { Logger } from '../../src/adapters/Logger';

interface LogEntry {
  message: string;
  error: unknown;
}

export class FakeLogger implements Logger {
  readonly errorEntries: LogEntry[] = [];
  readonly infoEntries: LogEntry[] = [];

  logError(message: string, error: unknown): void {
    this.errorEntries.push({ message, error });
  }

  logInfo(message: string, error: unknown): void {
    this.infoEntries.push({ message, error });
  }
}
