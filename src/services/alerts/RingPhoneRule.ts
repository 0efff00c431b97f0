import type { AlertService } from './AlertService';
import { SECOND_MS } from '../../constants/time';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Longer than a double click, because each press waits for the link's next connection event. */
const DOUBLE_PRESS_WINDOW_MS = SECOND_MS;

/** Raises a ring-my-phone alert for each double press of a tag's button. */
export class RingPhoneRule {
  /** The monotonic time of each tracker's last press, unless it completed a double press. */
  private readonly firstPressTimesMs = new Map<string, number>();

  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
  ) {}

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('buttonPressed', (trackerId) => this.handlePress(trackerId));
    events.addListener('trackerRemoved', ({ id }) => this.firstPressTimesMs.delete(id));
  }

  private handlePress(trackerId: string): void {
    const { adapters, repositories, scheduler } = this.context;
    if (!repositories.trackers.findTracker(trackerId)?.isRingPhoneOn) return;

    const pressTimeMs = scheduler.getMonotonicMs();
    const firstPressTimeMs = this.firstPressTimesMs.get(trackerId);
    if (firstPressTimeMs === undefined || pressTimeMs - firstPressTimeMs > DOUBLE_PRESS_WINDOW_MS) {
      this.firstPressTimesMs.set(trackerId, pressTimeMs);
      return;
    }
    this.firstPressTimesMs.delete(trackerId);
    const at = adapters.clock.getNowMs();
    const alert = this.alerts.insertAlert({ kind: 'ring_phone', trackerId, at });
    this.alerts.announceAlert(alert.id);
  }
}
