import type { LocalNotification, NotificationTap, Notifier } from '../src/adapters/Notifier';
import type { Unsubscribe } from '../src/utils/subscription';
import type { FakeClock } from '../test/fakes/FakeClock';

/** Records the notifications that the system would show. */
export class FakeNotifier implements Notifier {
  /** Oldest first. */
  readonly shownNotifications: LocalNotification[] = [];
  /** True makes showing and scheduling reject. */
  isFailing = false;
  private readonly scheduledById = new Map<string, Unsubscribe>();
  private tapListener: ((tap: NotificationTap) => void) | null = null;
  private launchTap: NotificationTap | null = null;

  constructor(private readonly clock: FakeClock) {}

  async showNotification(notification: LocalNotification): Promise<void> {
    this.replaceScheduled(notification.id);
    this.shownNotifications.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    this.replaceScheduled(notification.id);
    const cancelTimer = this.clock.startHardwareTimer(delayMs, () =>
      this.shownNotifications.push(notification),
    );
    this.scheduledById.set(notification.id, cancelTimer);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledById.get(id)?.();
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => this.detachApp();
  }

  /** While the app is not running, the tap is kept for its next launch. */
  tapNotification(tap: NotificationTap): void {
    if (this.tapListener) this.tapListener(tap);
    else this.launchTap = tap;
  }

  detachApp(): void {
    this.tapListener = null;
  }

  private replaceScheduled(id: string): void {
    if (this.isFailing) throw new Error(`Notification ${id} was rejected by the system`);
    this.scheduledById.get(id)?.();
  }
}
