import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { DeadlineScheduler } from '../runtime/DeadlineScheduler';

const GRACE_PERIOD_MS = 20 * SECOND_MS;

/** The time after a link loss or a Bluetooth start in which an unheard tag is presumed in range. */
export class GracePeriods {
  private readonly periods = new Map<string, { wasRinging: boolean; cancelExpiry: Unsubscribe }>();

  constructor(
    private readonly scheduler: DeadlineScheduler,
    private readonly onExpiry: () => void,
  ) {}

  startPeriod(trackerId: string, { wasRinging }: { wasRinging: boolean }): void {
    this.periods.get(trackerId)?.cancelExpiry();
    const cancelExpiry = this.scheduler.scheduleTask(GRACE_PERIOD_MS, () => {
      this.periods.delete(trackerId);
      this.onExpiry();
    });
    this.periods.set(trackerId, { wasRinging, cancelExpiry });
  }

  isActive(trackerId: string): boolean {
    return this.periods.has(trackerId);
  }

  /** A tag that lost its link while ringing needs a new link to be silenced. */
  wasRinging(trackerId: string): boolean {
    return this.periods.get(trackerId)?.wasRinging ?? false;
  }
}
