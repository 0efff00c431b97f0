import type { AlertService } from './AlertService';
import type { LocationRecord } from '../../db/schema';
import type { StatusChange } from '../runtime/EventBus';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Raises a requested back-in-range alert at the next contact, and turns the request off. */
export class BackInRangeRule {
  /** By tracker id. The alert does not wait for its record, which needs a fix. */
  private readonly alertIdsAwaitingRecord = new Map<string, string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
  ) {}

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('statusChanged', (change) => this.handleStatusChange(change));
    events.addListener('recordWritten', (record) => this.attachRecord(record));
    events.addListener('trackerRemoved', ({ id }) => this.alertIdsAwaitingRecord.delete(id));
  }

  private handleStatusChange({ trackerId, status, previousStatus }: StatusChange): void {
    const { adapters, events, repositories } = this.context;
    if (status === 'out_of_range') this.alertIdsAwaitingRecord.delete(trackerId);
    if (previousStatus !== 'out_of_range') return;
    if (!repositories.trackers.findTracker(trackerId)?.isBackInRangeAlertOn) return;

    const at = adapters.clock.getNowMs();
    const alert = repositories.runTransaction(() => {
      repositories.trackers.updateTracker(trackerId, { isBackInRangeAlertOn: false });
      return this.alerts.insertAlert({ kind: 'back_in_range', trackerId, at });
    });
    this.alertIdsAwaitingRecord.set(trackerId, alert.id);
    events.emitEvent('dataChanged', ['trackers']);
    this.alerts.announceAlert(alert.id);
  }

  private attachRecord({ id: recordId, trackerId }: LocationRecord): void {
    const { events, repositories } = this.context;
    const alertId = this.alertIdsAwaitingRecord.get(trackerId);
    if (!alertId) return;
    this.alertIdsAwaitingRecord.delete(trackerId);
    repositories.alerts.updateAlerts([alertId], { recordId });
    events.emitEvent('dataChanged', ['alerts']);
  }
}
