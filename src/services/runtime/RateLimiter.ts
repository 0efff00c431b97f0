/** Allows `maxCount` operations in any window of `windowMs`. */
export class RateLimiter {
  private operationTimesMs: number[] = [];

  constructor(
    private readonly maxCount: number,
    private readonly windowMs: number,
  ) {}

  /** Returns 0 when an operation is allowed at `nowMs`. */
  getWaitMs(nowMs: number): number {
    const oldestMs = this.operationTimesMs.at(-this.maxCount);
    return oldestMs === undefined ? 0 : Math.max(0, oldestMs + this.windowMs - nowMs);
  }

  recordOperation(nowMs: number): void {
    this.operationTimesMs = [...this.operationTimesMs, nowMs].slice(-this.maxCount);
  }
}
