import type { NotificationSender } from './NotificationSender';
import type { Alert, NewAlert } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';

/** `id` is generated when it is omitted. */
export type AlertDraft = Omit<NewAlert, 'id' | 'read'> & { id?: string };

/** The one path for every kind of alert: the Inbox first, then a notification if allowed. */
export class AlertService {
  constructor(
    private readonly context: ServiceContext,
    private readonly notifications: NotificationSender,
  ) {}

  /** Call inside the transaction that causes the alert, and `announceAlert` after its commit. */
  insertAlert(draft: AlertDraft): Alert {
    const { adapters, repositories } = this.context;
    return repositories.alerts.insertAlert({ ...draft, id: draft.id ?? adapters.createUuid() });
  }

  announceAlert(alertId: string): void {
    this.context.events.emitEvent('dataChanged', ['alerts']);
    this.notifications.showNotification(alertId);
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

  waitForNotifications(): Promise<void> {
    return this.notifications.waitForRequests();
  }
}
