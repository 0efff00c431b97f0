import type { GeocodeResult } from '../../adapters/Geocoder';
import { SECOND_MS } from '../../constants/time';
import type { LocationRecord } from '../../db/schema';
import { computeDistanceM, type Position } from '../../utils/geo';
import type { Unsubscribe } from '../../utils/subscription';
import type { ServiceContext } from '../runtime/ServiceContext';

export const GEOCODER_TIMEOUT_MS = 15 * SECOND_MS;
/** iOS allows about 50 lookups a minute. */
const BACKLOG_LOOKUP_DELAY_MS = 1500;
const BACKLOG_CACHE_HIT_DELAY_MS = 100;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
/** Android's geocoder also answers with no match when it is merely unavailable. */
const MAX_EMPTY_LOOKUP_COUNT = 3;
const SAME_POSITION_DISTANCE_M = 15;
const MAX_CACHE_SIZE = 200;

type AddressResult = GeocodeResult<string>;

/** Looks up missing addresses, one at a time: new records first, then the backlog, newest first. */
export class AddressResolver {
  private readonly newRecordIds: string[] = [];
  /** The backlog continues below this `sequence`. Null when no pass is in progress. */
  private backlogCursor: number | null = null;
  private cache: { position: Position; result: AddressResult }[] = [];
  private consecutiveFailureCount = 0;
  private isLookupRunning = false;
  private cancelNextLookup?: Unsubscribe;

  constructor(private readonly context: ServiceContext) {}

  subscribeToEvents(): void {
    const { adapters, events, scheduler } = this.context;
    events.addListener('recordWritten', (record) => {
      this.newRecordIds.push(record.id);
      this.startNextLookup();
    });
    events.addListener('appStateChanged', (appState) => {
      if (appState === 'foreground') this.restartBacklog();
    });
    adapters.network.subscribeToConnectivity((isOnline) => {
      scheduler.runDueTasks();
      if (isOnline) this.restartBacklog();
    });
  }

  private restartBacklog(): void {
    this.backlogCursor = Number.MAX_SAFE_INTEGER;
    this.consecutiveFailureCount = 0;
    this.cache = this.cache.filter(({ result }) => result.status === 'found');
    this.startNextLookup();
  }

  private startNextLookup(): void {
    if (this.isLookupRunning) return;
    this.cancelNextLookup?.();
    void this.context.tasks.runTask('Address lookup', () => this.resolveNextRecord());
  }

  private async resolveNextRecord(): Promise<void> {
    const record = this.takeNewRecord() ?? this.takeBacklogRecord();
    if (!record) return;
    const cached = this.cache.find(
      ({ position }) => computeDistanceM(position, record) <= SAME_POSITION_DISTANCE_M,
    );
    this.isLookupRunning = true;
    try {
      this.storeResult(record, cached?.result ?? (await this.fetchAddress(record)));
    } finally {
      this.isLookupRunning = false;
      if (this.newRecordIds.length > 0) {
        this.startNextLookup();
      } else if (this.backlogCursor !== null) {
        const delayMs = cached ? BACKLOG_CACHE_HIT_DELAY_MS : BACKLOG_LOOKUP_DELAY_MS;
        this.cancelNextLookup = this.context.scheduler.scheduleTask(delayMs, () =>
          this.startNextLookup(),
        );
      }
    }
  }

  /** Skips records that were deleted while they waited. */
  private takeNewRecord(): LocationRecord | undefined {
    const recordId = this.newRecordIds.pop();
    if (recordId === undefined) return undefined;
    return this.context.repositories.records.findRecord(recordId) ?? this.takeNewRecord();
  }

  private takeBacklogRecord(): LocationRecord | undefined {
    if (this.backlogCursor === null) return undefined;
    const record = this.context.repositories.records.findRecordWithoutAddress(
      this.backlogCursor,
      MAX_EMPTY_LOOKUP_COUNT,
    );
    this.backlogCursor = record?.sequence ?? null;
    return record;
  }

  private async fetchAddress({ lat, lon }: Position): Promise<AddressResult> {
    const { adapters, scheduler } = this.context;
    const position = { lat, lon };
    const result = await scheduler.applyTimeout(
      adapters.geocoder.findAddress(position),
      GEOCODER_TIMEOUT_MS,
      { status: 'failed' },
    );
    if (result.status === 'failed') {
      this.consecutiveFailureCount += 1;
      if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) this.backlogCursor = null;
    } else {
      this.consecutiveFailureCount = 0;
      this.cache = [{ position, result }, ...this.cache].slice(0, MAX_CACHE_SIZE);
    }
    return result;
  }

  private storeResult(record: LocationRecord, result: AddressResult): void {
    const { events, repositories } = this.context;
    if (result.status === 'found') {
      repositories.records.updateRecord(record.id, { address: result.value });
      events.emitEvent('dataChanged', ['trackers', 'records'], record);
      if (repositories.alerts.listAlertIdsOfRecord(record.id).length > 0)
        events.emitEvent('dataChanged', ['alerts']);
    } else if (result.status === 'empty') {
      repositories.records.updateRecord(record.id, {
        emptyLookupCount: record.emptyLookupCount + 1,
      });
    }
  }
}
