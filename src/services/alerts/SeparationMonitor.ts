import { getMeasuredPosition } from './separationPolicy';
import type { SeparationRule } from './SeparationRule';
import { SECOND_MS } from '../../constants/time';
import type { LocationRecord, Separation } from '../../db/schema';
import type { PositionService } from '../location/PositionService';
import { BLUETOOTH_PROBLEMS, findPhoneProblem } from '../phone/phoneProblems';
import type { ServiceContext } from '../runtime/ServiceContext';
import { isTrackedUntil } from '../tracking/recordPolicy';

/** Advertisements reach farther than a link, so a departing tag is still heard for a while. */
const STEADY_CONTACT_DURATION_MS = 60 * SECOND_MS;
/** A low-power scan can miss a tag for several of its 5 s cycles. */
const MAX_SIGHTING_GAP_MS = 30 * SECOND_MS;
/** Bounds the database writes that a low-latency scan causes. */
const MIN_SIGHTING_INTERVAL_MS = SECOND_MS;

/** Advertisements with no gap above `MAX_SIGHTING_GAP_MS`. Times are monotonic. */
interface SightingSeries {
  firstAtMs: number;
  lastAtMs: number;
}

/** Starts, restores and ends separations. The rule of each kind decides when one alerts. */
export class SeparationMonitor {
  /** Has a key for each tracker that may have a separation, so other sightings cause no query. */
  private readonly seriesByTrackerId = new Map<string, SightingSeries | null>();

  constructor(
    private readonly context: ServiceContext,
    private readonly position: PositionService,
    private readonly rules: Record<Separation['kind'], SeparationRule>,
  ) {}

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('linkClosed', (trackerId, reason) => {
      if (reason === 'lost') this.startSeparation(trackerId);
    });
    events.addListener('linkOpened', (trackerId) => this.endSeparation(trackerId));
    events.addListener('trackerHeard', (trackerId) => this.handleSighting(trackerId));
    events.addListener('recordWritten', (record) => this.attachRecord(record));
    events.addListener('trackerAlertsChanged', (trackerId) => this.handleChoiceChange(trackerId));
    events.addListener('trackerRemoved', ({ id }) => this.endSeparation(id));
    events.addListener('phoneStateChanged', () => this.handlePhoneState());
  }

  /** Resumes the separations that an earlier run stored. */
  restoreSeparations(): void {
    for (const separation of this.context.repositories.separations.listSeparations()) {
      this.watchSeparation(separation);
    }
  }

  private startSeparation(trackerId: string): void {
    const { adapters, repositories } = this.context;
    const kind = repositories.trackers.findTracker(trackerId)?.separationMode;
    if (!kind || kind === 'never') return;
    this.endSeparation(trackerId);
    this.watchSeparation(
      repositories.separations.insertSeparation({
        id: adapters.createUuid(),
        kind,
        trackerId,
        ...this.buildContactColumns(),
      }),
    );
  }

  private watchSeparation(separation: Separation): void {
    this.seriesByTrackerId.set(separation.trackerId, null);
    this.rules[separation.kind].startWatch(separation);
  }

  private endSeparation(trackerId: string): void {
    if (!this.seriesByTrackerId.has(trackerId)) return;
    for (const rule of Object.values(this.rules)) rule.stopWatch(trackerId);
    this.context.repositories.separations.deleteSeparationOfTracker(trackerId);
    this.seriesByTrackerId.delete(trackerId);
  }

  private handleSighting(trackerId: string): void {
    const { phoneStore, repositories, scheduler } = this.context;
    if (!this.seriesByTrackerId.has(trackerId)) return;
    // A headless run opens no link and soon stops scanning, so later silence is no evidence.
    if (phoneStore.getState().appState === 'headless') return this.endSeparation(trackerId);

    const nowMs = scheduler.getMonotonicMs();
    const series = this.seriesByTrackerId.get(trackerId);
    if (series && nowMs - series.lastAtMs < MIN_SIGHTING_INTERVAL_MS) return;
    const firstAtMs =
      series && nowMs - series.lastAtMs <= MAX_SIGHTING_GAP_MS ? series.firstAtMs : nowMs;
    const separation = repositories.separations.findSeparationOfTracker(trackerId);
    // A pet can linger at the edge of range before it leaves, so `out_of_range` needs a reconnect.
    const isSteadyContact =
      separation?.kind === 'left_behind' && nowMs - firstAtMs >= STEADY_CONTACT_DURATION_MS;
    if (!separation || isSteadyContact) return this.endSeparation(trackerId);

    this.seriesByTrackerId.set(trackerId, { firstAtMs, lastAtMs: nowMs });
    this.restartSeparation(separation);
  }

  /** Measures the separation from the current time and position. */
  private restartSeparation(separation: Separation): void {
    const { separations } = this.context.repositories;
    const contactColumns = this.buildContactColumns();
    separations.updateSeparation(separation.id, contactColumns);
    this.rules[separation.kind].startWatch({ ...separation, ...contactColumns });
  }

  private buildContactColumns(): Pick<Separation, 'lastContactAt' | 'origin' | 'firstAwayFixAt'> {
    const fix = this.position.getFreshFix();
    return {
      lastContactAt: this.context.adapters.clock.getNowMs(),
      origin: fix && getMeasuredPosition(fix),
      firstAwayFixAt: null,
    };
  }

  private attachRecord(record: LocationRecord): void {
    const { separations } = this.context.repositories;
    const separation = separations.findSeparationOfTracker(record.trackerId);
    if (!separation) return;
    const isRecordCurrent = isTrackedUntil(record, separation.lastContactAt);
    separations.updateSeparation(separation.id, {
      recordId: record.id,
      origin: separation.origin ?? (isRecordCurrent ? getMeasuredPosition(record) : null),
    });
  }

  private handleChoiceChange(trackerId: string): void {
    const { separations, trackers } = this.context.repositories;
    const pendingKind = separations.findSeparationOfTracker(trackerId)?.kind;
    if (pendingKind !== trackers.findTracker(trackerId)?.separationMode)
      this.endSeparation(trackerId);
  }

  /** Also ends a separation that a disconnect started just before Bluetooth was reported off. */
  private handlePhoneState(): void {
    if (!findPhoneProblem(this.context.phoneStore.getState(), BLUETOOTH_PROBLEMS)) return;
    for (const trackerId of [...this.seriesByTrackerId.keys()]) this.endSeparation(trackerId);
  }
}
