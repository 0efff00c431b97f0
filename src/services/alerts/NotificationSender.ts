import { formatNotificationText, type AlertContent } from './alertText';
import type { LocalNotification } from '../../adapters/Notifier';
import type { Alert } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { Task } from '../runtime/TaskRunner';

/** Passes notifications to the system in call order, so a cancellation follows its schedule. */
export class NotificationSender {
  private readonly enqueueTask: (task: Task) => Promise<void>;
  private lastRequest = Promise.resolve();

  constructor(private readonly context: ServiceContext) {
    this.enqueueTask = context.tasks.createSerialQueue('Notification');
  }

  /** Returns null while the notification switch is off or the permission is missing. */
  buildNotification(
    alert: AlertContent & Pick<Alert, 'id' | 'trackerId'>,
  ): LocalNotification | null {
    const { phoneStore, repositories } = this.context;
    if (!repositories.settings.getSettings().notificationsOn) return null;
    if (phoneStore.getState().permissions.notifications !== 'granted') return null;
    return {
      id: alert.id,
      channel: alert.kind === 'ring_phone' ? 'ring_phone' : 'alerts',
      trackerId: alert.trackerId,
      ...formatNotificationText(alert),
    };
  }

  showNotification(alertId: string): void {
    const { adapters, repositories } = this.context;
    this.lastRequest = this.enqueueTask(async () => {
      const alert = repositories.alerts.findAlert(alertId);
      const notification = alert && this.buildNotification(alert);
      if (notification) await adapters.notifier.showNotification(notification);
    });
  }

  /** Calls `onSuccess` once the system has accepted `notification`. */
  scheduleNotification(
    notification: LocalNotification,
    delayMs: number,
    onSuccess: () => void,
  ): void {
    this.lastRequest = this.enqueueTask(async () => {
      await this.context.adapters.notifier.scheduleNotification(notification, delayMs);
      onSuccess();
    });
  }

  cancelNotification(notificationId: string, onSuccess?: () => void): void {
    this.lastRequest = this.enqueueTask(async () => {
      await this.context.adapters.notifier.cancelNotification(notificationId);
      onSuccess?.();
    });
  }

  waitForRequests(): Promise<void> {
    return this.lastRequest;
  }
}
