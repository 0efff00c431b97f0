import { storeRecord } from './storeRecord';
import type { Fix } from '../../adapters/LocationProvider';
import { HOUR_MS, SECOND_MS } from '../../constants/time';
import type { LocationRecord } from '../../db/schema';
import type { Unsubscribe } from '../../utils/subscription';
import type { AlertService } from '../alerts/AlertService';
import type { ServiceContext } from '../runtime/ServiceContext';

const RETRY_DELAY_MS = 10 * SECOND_MS;
/** Bounds the time for which a record that can never be written holds back later ones. */
const RETRY_DURATION_MS = HOUR_MS;

interface RecordDraft extends Pick<LocationRecord, 'trackerId' | 'source' | 'recordedAt'> {
  fix: Fix;
}

/** Commits a record with its area checks in one transaction, and retries failed writes in order. */
export class RecordWriter {
  private queue: { draft: RecordDraft; expiresAtMs: number }[] = [];
  private cancelRetry?: Unsubscribe;

  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
  ) {}

  writeRecord(draft: RecordDraft): void {
    const expiresAtMs = this.context.scheduler.getMonotonicMs() + RETRY_DURATION_MS;
    this.queue.push({ draft, expiresAtMs });
    this.flushQueue();
  }

  private flushQueue(): void {
    const { adapters, scheduler } = this.context;
    const entries = this.queue;
    this.queue = [];
    for (const entry of entries) {
      // A failed write holds back only the later records of the same tracker.
      if (this.queue.some(({ draft }) => draft.trackerId === entry.draft.trackerId)) {
        this.queue.push(entry);
        continue;
      }
      try {
        this.commitRecord(entry.draft);
      } catch (error) {
        adapters.logger.logError('Record write failed', error);
        if (scheduler.getMonotonicMs() < entry.expiresAtMs) this.queue.push(entry);
      }
    }
    this.cancelRetry?.();
    if (this.queue.length > 0)
      this.cancelRetry = scheduler.scheduleTask(RETRY_DELAY_MS, () => this.flushQueue());
  }

  private commitRecord({ trackerId, source, recordedAt, fix }: RecordDraft): void {
    const { adapters, events, repositories } = this.context;
    if (!repositories.trackers.findTracker(trackerId)) return;

    const { lat, lon, accuracyM } = fix;
    const utcOffsetMinutes = adapters.clock.getUtcOffsetMinutes(recordedAt);
    const columns = { trackerId, source, recordedAt, utcOffsetMinutes, lat, lon, accuracyM };
    const { record, alerts } = repositories.runTransaction(() => {
      const stored = storeRecord(repositories, { ...columns, id: adapters.createUuid() });
      return {
        ...stored,
        alerts: stored.alertDrafts.map((draft) => this.alerts.insertAlert(draft)),
      };
    });
    events.emitEvent('dataChanged', ['trackers', 'records', 'areas'], record);
    alerts.forEach((alert) => this.alerts.announceAlert(alert.id));
    events.emitEvent('recordWritten', record);
  }
}
