import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { DeadlineScheduler } from '../runtime/DeadlineScheduler';

const FIRST_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 2 * MINUTE_MS;

/** Exponential backoff for failed connects, per tracker. */
export class ConnectBackoff {
  private readonly failureCounts = new Map<string, number>();
  private readonly activeDelays = new Map<string, Unsubscribe>();

  constructor(
    private readonly scheduler: DeadlineScheduler,
    private readonly onDelayEnd: () => void,
  ) {}

  isWaiting(trackerId: string): boolean {
    return this.activeDelays.has(trackerId);
  }

  recordFailure(trackerId: string): void {
    const failureCount = this.failureCounts.get(trackerId) ?? 0;
    this.failureCounts.set(trackerId, failureCount + 1);
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
    const cancelDelay = this.scheduler.scheduleTask(delayMs, () => {
      this.activeDelays.delete(trackerId);
      this.onDelayEnd();
    });
    this.activeDelays.set(trackerId, cancelDelay);
  }

  clearFailures(trackerId: string): void {
    this.activeDelays.get(trackerId)?.();
    this.activeDelays.delete(trackerId);
    this.failureCounts.delete(trackerId);
  }
}
