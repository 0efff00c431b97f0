import { DAY_MS } from '../../constants/time';
import type { RetentionDays, Tracker } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';

const BATCH_SIZE = 100;
/** Leaves the JavaScript thread a frame between batches. */
export const BATCH_DELAY_MS = 16;

/** Deletes records and alerts that are older than the retention period. */
export class RetentionService {
  private isCleanupRunning = false;

  constructor(private readonly context: ServiceContext) {}

  /** Returns the trackers whose last location is older than `retentionDays`. */
  listTrackersLosingLocation(retentionDays: RetentionDays): Tracker[] {
    const cutoffMs = this.getCutoffMs(retentionDays);
    return this.context.repositories.trackers
      .listTrackers()
      .filter(({ lastLocation }) => lastLocation !== null && lastLocation.confirmedAt < cutoffMs);
  }

  /** Deletes expired rows in batches, so that screens stay responsive. */
  startCleanup(): void {
    if (!this.isCleanupRunning) this.scheduleBatch(0);
  }

  private getCutoffMs(retentionDays: RetentionDays): number {
    return this.context.adapters.clock.getNowMs() - retentionDays * DAY_MS;
  }

  private scheduleBatch(previousRowCount: number): void {
    this.isCleanupRunning = true;
    this.context.scheduler.scheduleTask(BATCH_DELAY_MS, () => {
      this.isCleanupRunning = false;
      const rowCount = this.deleteBatch();
      if (rowCount > 0) this.scheduleBatch(previousRowCount + rowCount);
      else if (previousRowCount > 0)
        this.context.events.emitEvent('dataChanged', ['trackers', 'records', 'alerts']);
    });
  }

  /** Returns the number of deleted rows. */
  private deleteBatch(): number {
    const { alerts, records, settings, trackers, runTransaction } = this.context.repositories;
    const cutoffMs = this.getCutoffMs(settings.getSettings().retentionDays);
    const alertCount = alerts.deleteAlertsBefore(cutoffMs, BATCH_SIZE);
    if (alertCount > 0) return alertCount;
    return runTransaction(() => {
      const recordCount = records.deleteRecordsBefore(cutoffMs, BATCH_SIZE);
      for (const { id, lastLocationId } of trackers.listTrackers()) {
        if (lastLocationId === null) trackers.refreshLastLocation(id);
      }
      return recordCount;
    });
  }
}
