import type { LocationRecord } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';

/** What `restoreRecord` needs to undo a deletion. */
export interface DeletedRecord {
  record: LocationRecord;
  alertIds: string[];
}

/** Deletes and restores single records. */
export class HistoryService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns null when no record has `recordId`. */
  deleteRecord(recordId: string): DeletedRecord | null {
    const { alerts, records } = this.context.repositories;
    const record = records.findRecord(recordId);
    if (!record) return null;
    const alertIds = alerts.listAlertIdsOfRecord(recordId);
    this.changeRecords(record.trackerId, () => records.deleteRecord(recordId));
    return { record, alertIds };
  }

  restoreRecord({ record, alertIds }: DeletedRecord): void {
    const { alerts, records, trackers } = this.context.repositories;
    if (!trackers.findTracker(record.trackerId) || records.findRecord(record.id)) return;
    this.changeRecords(record.trackerId, () => {
      records.insertRecord(record);
      alerts.updateAlerts(alertIds, { recordId: record.id });
    });
  }

  private changeRecords(trackerId: string, applyChange: () => void): void {
    const { events, repositories } = this.context;
    repositories.runTransaction(() => {
      applyChange();
      repositories.trackers.refreshLastLocation(trackerId);
    });
    events.emitEvent('dataChanged', ['trackers', 'records', 'alerts']);
  }
}
