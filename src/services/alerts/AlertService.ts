import { formatAlertText } from './alertText';
import type { Alert, NewAlert } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';

export type AlertDraft = Omit<NewAlert, 'id' | 'read'>;

/** The one path for every kind of alert: the Inbox first, then a notification if allowed. */
export class AlertService {
  private readonly deliveries = new Set<Promise<void>>();

  constructor(private readonly context: ServiceContext) {}

  /** Call inside the transaction that causes the alert, and `announceAlert` after its commit. */
  insertAlert(draft: AlertDraft): Alert {
    const { adapters, repositories } = this.context;
    return repositories.alerts.insertAlert({ ...draft, id: adapters.createUuid() });
  }

  announceAlert(alertId: string): void {
    this.context.events.emitEvent('dataChanged', ['alerts']);
    const delivery = this.context.tasks
      .runTask('Notification', () => this.showNotification(alertId))
      .finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
  }

  /** Changes no row when no alert has `alertId`. */
  markAlertRead(alertId: string): void {
    this.context.repositories.alerts.updateAlerts([alertId], { read: true });
    this.context.events.emitEvent('dataChanged', ['alerts']);
  }

  markAllAlertsRead(): void {
    this.context.repositories.alerts.markAllAlertsRead();
    this.context.events.emitEvent('dataChanged', ['alerts']);
  }

  async waitForNotifications(): Promise<void> {
    await Promise.all(this.deliveries);
  }

  private async showNotification(alertId: string): Promise<void> {
    const { adapters, phoneStore, repositories } = this.context;
    const isAllowed =
      repositories.settings.getSettings().notificationsOn &&
      phoneStore.getState().permissions.notifications === 'granted';
    const alert = repositories.alerts.findAlert(alertId);
    if (!isAllowed || !alert) return;
    await adapters.notifier.showNotification({
      id: alert.id,
      channel: 'alerts',
      trackerId: alert.trackerId,
      ...formatAlertText(alert),
    });
  }
}
