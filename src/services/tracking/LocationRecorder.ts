import { getRemainingPeriodMs, hasMoved, isTrackedUntil, RECORD_PERIOD_MS } from './recordPolicy';
import type { RecordWriter } from './RecordWriter';
import type { Fix } from '../../adapters/LocationProvider';
import { MINUTE_MS } from '../../constants/time';
import type { LocationRecord } from '../../db/schema';
import { CrossingDetector } from '../areas/CrossingDetector';
import { initializeAreaStates } from '../areas/initializeAreaStates';
import { MAX_FIX_AGE_MS } from '../location/FixFilter';
import type { LocationUpdates } from '../location/LocationUpdates';
import type { PositionService } from '../location/PositionService';
import type { StatusChange } from '../runtime/EventBus';
import type { ServiceContext } from '../runtime/ServiceContext';

/** A connect this soon after the first sighting shares that sighting's record. */
const CONNECT_MERGE_WINDOW_MS = MINUTE_MS;
/** How often overdue periodic checks are looked for when no fix arrives. */
const OVERDUE_CHECK_INTERVAL_MS = MINUTE_MS;

/** One uninterrupted period in which a tracker is Connected or Nearby. Times are monotonic. */
interface Contact {
  trackerId: string;
  startedAtMs: number;
  checkDueAtMs: number;
  isConnected: boolean;
  needsConnectRecord: boolean;
  isAwaitingFix: boolean;
  lastSighting: { fix: Fix; recordedAt: number } | null;
  crossings: CrossingDetector;
}

/** Decides when a tracker gets a location record. */
export class LocationRecorder {
  private readonly contacts = new Map<string, Contact>();

  constructor(
    private readonly context: ServiceContext,
    private readonly position: PositionService,
    private readonly locationUpdates: LocationUpdates,
    private readonly writer: RecordWriter,
  ) {}

  subscribeToEvents(): void {
    const { events, scheduler } = this.context;
    events.addListener('statusChanged', (change) => this.handleStatusChange(change));
    events.addListener('trackerRemoved', ({ id }) => this.contacts.delete(id));
    // A Nearby tracker is known to be with the phone only at the moment when it is heard.
    events.addListener('trackerHeard', (trackerId) => {
      const contact = this.contacts.get(trackerId);
      if (contact) this.locateContact(contact);
    });
    events.addListener('fixAccepted', (fix) =>
      this.forEachConnected((contact) => {
        // A fix that was too old to settle the request may predate the contact.
        if (!contact.isAwaitingFix) this.handleSighting(contact, fix);
      }),
    );
    scheduler.scheduleRepeatingTask(OVERDUE_CHECK_INTERVAL_MS, () => {
      if (this.position.getFreshFix()) return;
      this.forEachConnected((contact) => {
        if (scheduler.getMonotonicMs() >= contact.checkDueAtMs) this.locateContact(contact);
      });
    });
  }

  private forEachConnected(callback: (contact: Contact) => void): void {
    for (const contact of this.contacts.values()) {
      if (contact.isConnected)
        void this.context.tasks.runTask('Record check', () => callback(contact));
    }
  }

  private handleStatusChange({ trackerId, status, isResumed }: StatusChange): void {
    if (status === 'out_of_range') return this.endContact(trackerId);
    const contact = this.contacts.get(trackerId) ?? this.startContact(trackerId, isResumed);
    contact.isConnected = status === 'connected';
    if (this.context.scheduler.getMonotonicMs() - contact.startedAtMs > CONNECT_MERGE_WINDOW_MS) {
      contact.needsConnectRecord = true;
    }
    this.locateContact(contact);
  }

  private startContact(trackerId: string, isResumed: boolean): Contact {
    const { adapters, repositories, scheduler } = this.context;
    const lastRecord = isResumed ? repositories.records.findNewestRecord(trackerId) : undefined;
    const remainingPeriodMs = lastRecord
      ? getRemainingPeriodMs(lastRecord, adapters.clock.getNowMs())
      : 0;
    const startedAtMs = scheduler.getMonotonicMs();
    const contact: Contact = {
      trackerId,
      startedAtMs,
      checkDueAtMs: startedAtMs + remainingPeriodMs,
      isConnected: false,
      needsConnectRecord: !lastRecord || lastRecord.source === 'disconnect',
      isAwaitingFix: false,
      lastSighting: null,
      crossings: new CrossingDetector(),
    };
    this.contacts.set(trackerId, contact);
    return contact;
  }

  private endContact(trackerId: string): void {
    const contact = this.contacts.get(trackerId);
    this.contacts.delete(trackerId);
    if (contact?.isConnected) {
      const lostAt = this.context.adapters.clock.getNowMs();
      if (!this.position.getFreshFix()) this.locationUpdates.requestBurst();
      this.position.requestFix((fix) => {
        if (!fix) return;
        // The fix's own time makes the screens show the location's age.
        const recordedAt = this.isFixOutdated(trackerId, fix) ? fix.timestampMs : lostAt;
        this.writer.writeRecord({ trackerId, source: 'disconnect', fix, recordedAt });
      });
    } else if (contact?.lastSighting) {
      this.writer.writeRecord({ trackerId, source: 'disconnect', ...contact.lastSighting });
    }
  }

  private locateContact(contact: Contact): void {
    if (contact.isAwaitingFix) return;
    contact.isAwaitingFix = true;
    this.position.requestFix((fix) => {
      contact.isAwaitingFix = false;
      if (fix && this.contacts.get(contact.trackerId) === contact)
        this.handleSighting(contact, fix);
    });
  }

  /** Applies the record rules, given that the tracker is at `fix` now. */
  private handleSighting(contact: Contact, fix: Fix): void {
    const { adapters, scheduler } = this.context;
    const isNewFix = fix !== contact.lastSighting?.fix;
    contact.lastSighting = { fix, recordedAt: adapters.clock.getNowMs() };

    if (contact.needsConnectRecord) {
      this.writeRecord(contact, 'connect', fix);
    } else if (isNewFix && this.checkAreas(contact, fix)) {
      this.writeRecord(contact, 'periodic', fix);
    } else if (scheduler.getMonotonicMs() >= contact.checkDueAtMs) {
      this.runPeriodicCheck(contact, fix);
    }
  }

  /** Compares `fix` with the tracker's areas, and returns whether it confirms a crossing. */
  private checkAreas({ trackerId, crossings }: Contact, fix: Fix): boolean {
    const areas = this.context.repositories.areas.listAreas(trackerId);
    initializeAreaStates(this.context, areas, fix);
    const progress = crossings.evaluateFix(areas, fix);
    if (progress === 'suspected') this.locationUpdates.requestBurst();
    return progress === 'confirmed';
  }

  private runPeriodicCheck(contact: Contact, fix: Fix): void {
    const { adapters, events, repositories, scheduler } = this.context;
    const lastRecord = repositories.records.findNewestRecord(contact.trackerId);
    if (!lastRecord || hasMoved(lastRecord, fix)) return this.writeRecord(contact, 'periodic', fix);

    if (this.isFixOutdated(contact.trackerId, fix)) return;
    // The current time precedes `recordedAt` when the clock was set back.
    const confirmedAt = Math.max(adapters.clock.getNowMs(), lastRecord.recordedAt);
    repositories.records.updateRecord(lastRecord.id, { confirmedAt });
    contact.checkDueAtMs = scheduler.getMonotonicMs() + RECORD_PERIOD_MS;
    events.emitEvent('dataChanged', ['trackers', 'records'], lastRecord);
  }

  /** After a break in tracking, an old fix does not show that the phone stayed where it was. */
  private isFixOutdated(trackerId: string, fix: Fix): boolean {
    const nowMs = this.context.adapters.clock.getNowMs();
    if (nowMs - fix.timestampMs <= MAX_FIX_AGE_MS) return false;
    const lastRecord = this.context.repositories.records.findNewestRecord(trackerId);
    return !lastRecord || !isTrackedUntil(lastRecord, nowMs);
  }

  private writeRecord(contact: Contact, source: LocationRecord['source'], fix: Fix): void {
    const { adapters, scheduler } = this.context;
    contact.needsConnectRecord = false;
    contact.checkDueAtMs = scheduler.getMonotonicMs() + RECORD_PERIOD_MS;
    this.writer.writeRecord({
      trackerId: contact.trackerId,
      source,
      fix,
      recordedAt: adapters.clock.getNowMs(),
    });
  }
}
