export interface Logger {
  /** `message` must hold no coordinates or addresses. */
  logError(message: string, error: unknown): void;
  /** For failures that are routine and retried, such as a Bluetooth connect. */
  logInfo(message: string, error: unknown): void;
}
