import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { DeadlineScheduler } from '../runtime/DeadlineScheduler';

const FIRST_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 2 * MINUTE_MS;
/** A link that is lost sooner than this counts as a failed connect. */
const STABLE_LINK_DURATION_MS = 3 * SECOND_MS;

/** Exponential backoff for failed connects, per tracker. */
export class ConnectBackoff {
  private readonly failureCounts = new Map<string, number>();
  private readonly activeDelays = new Map<string, Unsubscribe>();
  private readonly linkStableAtMs = new Map<string, number>();

  constructor(
    private readonly scheduler: DeadlineScheduler,
    private readonly onDelayEnd: () => void,
  ) {}

  isWaiting(trackerId: string): boolean {
    return this.activeDelays.has(trackerId);
  }

  recordLinkOpened(trackerId: string): void {
    this.linkStableAtMs.set(trackerId, this.scheduler.getMonotonicMs() + STABLE_LINK_DURATION_MS);
  }

  /** The first unstable link is retried at once, and only a repetition starts a delay. */
  recordLinkLost(trackerId: string): void {
    const wasStable = this.scheduler.getMonotonicMs() >= (this.linkStableAtMs.get(trackerId) ?? 0);
    if (wasStable) this.clearFailures(trackerId);
    else if (this.failureCounts.has(trackerId)) this.recordFailure(trackerId);
    else this.failureCounts.set(trackerId, 0);
  }

  recordFailure(trackerId: string): void {
    const failureCount = this.failureCounts.get(trackerId) ?? 0;
    this.failureCounts.set(trackerId, failureCount + 1);
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
    this.activeDelays.get(trackerId)?.();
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
