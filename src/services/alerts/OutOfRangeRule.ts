import type { AlertService } from './AlertService';
import type { NotificationSender } from './NotificationSender';
import { computeRemainingMs } from './separationPolicy';
import type { SeparationRule } from './SeparationRule';
import type { LocalNotification } from '../../adapters/Notifier';
import { SECOND_MS } from '../../constants/time';
import type { Separation } from '../../db/schema';
import type { Unsubscribe } from '../../utils/subscription';
import type { ServiceContext } from '../runtime/ServiceContext';

const CONTACT_TIMEOUT_MS = 60 * SECOND_MS;
const WRITE_RETRY_DELAY_MS = 30 * SECOND_MS;

interface Watch {
  notificationId: string;
  /** The last scheduled notification as JSON, to skip requests that would change nothing. */
  notificationJson?: string;
  cancelTimeout: Unsubscribe;
}

/**
 * Alerts `CONTACT_TIMEOUT_MS` after the last contact. The system shows the notification without
 * the app, and the Inbox row follows when the app next has run time.
 */
export class OutOfRangeRule implements SeparationRule {
  private readonly watches = new Map<string, Watch>();

  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
    private readonly notifications: NotificationSender,
  ) {}

  subscribeToEvents(): void {
    const { events } = this.context;
    const updateNotifications = (): void => {
      for (const [trackerId, watch] of this.watches) this.updateNotification(trackerId, watch);
    };
    // The permission, the switch, the tracker's name and the address can all change meanwhile.
    events.addListener('phoneStateChanged', updateNotifications);
    events.addListener('dataChanged', updateNotifications);
  }

  startWatch(separation: Separation): void {
    const { id, trackerId } = separation;
    this.watches.get(trackerId)?.cancelTimeout();
    const watch: Watch = {
      notificationId: id,
      cancelTimeout: this.context.scheduler.scheduleTask(this.getRemainingMs(separation), () =>
        this.handleTimeout(trackerId, watch),
      ),
    };
    this.watches.set(trackerId, watch);
    this.updateNotification(trackerId, watch);
  }

  stopWatch(trackerId: string): void {
    const watch = this.watches.get(trackerId);
    if (!watch) return;
    watch.cancelTimeout();
    this.watches.delete(trackerId);
    this.notifications.cancelNotification(watch.notificationId);
  }

  private getRemainingMs(separation: Separation): number {
    return computeRemainingMs(
      separation,
      CONTACT_TIMEOUT_MS,
      this.context.adapters.clock.getNowMs(),
    );
  }

  private updateNotification(trackerId: string, watch: Watch): void {
    const { separations } = this.context.repositories;
    const separation = separations.findSeparationOfTracker(trackerId);
    if (!separation) return;
    const remainingMs = this.getRemainingMs(separation);
    if (remainingMs === 0) return;

    const notification = this.buildNotification(separation);
    const notificationJson = JSON.stringify(notification);
    if (notificationJson === watch.notificationJson) return;
    watch.notificationJson = notificationJson;

    const storeResult = (): void =>
      separations.updateSeparation(separation.id, {
        isNotificationScheduled: notification !== null,
      });
    if (notification)
      this.notifications.scheduleNotification(notification, remainingMs, storeResult);
    else this.notifications.cancelNotification(watch.notificationId, storeResult);
  }

  private buildNotification({
    id,
    kind,
    trackerId,
    recordId,
  }: Separation): LocalNotification | null {
    const { records, trackers } = this.context.repositories;
    const tracker = trackers.findTracker(trackerId);
    if (!tracker) return null;
    const record = recordId ? records.findRecord(recordId) : undefined;
    return this.notifications.buildNotification({
      id,
      kind,
      trackerId,
      trackerName: tracker.name,
      areaName: null,
      batteryPct: null,
      location: record ?? null,
    });
  }

  private handleTimeout(trackerId: string, watch: Watch): void {
    const { adapters, repositories, scheduler } = this.context;
    try {
      const separation = repositories.separations.findSeparationOfTracker(trackerId);
      if (separation) this.raiseAlert(separation);
      this.watches.delete(trackerId);
    } catch (error) {
      adapters.logger.logError('Out-of-range alert write failed', error);
      watch.cancelTimeout = scheduler.scheduleTask(WRITE_RETRY_DELAY_MS, () =>
        this.handleTimeout(trackerId, watch),
      );
    }
  }

  private raiseAlert(separation: Separation): void {
    const { adapters, events, phoneStore, repositories } = this.context;
    const { id, kind, trackerId, recordId, lastContactAt } = separation;
    // The deadline is in the future when the clock was set back.
    const at = Math.min(lastContactAt + CONTACT_TIMEOUT_MS, adapters.clock.getNowMs());
    repositories.runTransaction(() => {
      repositories.separations.deleteSeparationOfTracker(trackerId);
      this.alerts.insertAlert({ id, kind, trackerId, recordId, at });
    });
    // An inexact alarm may still be minutes away, so the notification is shown in its place.
    const { canScheduleExactAlarms } = phoneStore.getState().permissions;
    if (separation.isNotificationScheduled && canScheduleExactAlarms)
      events.emitEvent('dataChanged', ['alerts']);
    else this.alerts.announceAlert(id);
  }
}
