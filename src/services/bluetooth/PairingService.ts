import type { ConnectionManager } from './ConnectionManager';
import { MAX_TRACKER_COUNT } from '../../constants/limits';
import { SECOND_MS } from '../../constants/time';
import type { Tracker } from '../../db/schema';
import { parseName, type NameErrorCode } from '../../utils/name';
import type { Result } from '../../utils/result';
import type { ServiceContext } from '../runtime/ServiceContext';
import { saveProfile, type TrackerProfile } from '../trackers/trackerProfile';

const PAIRING_TIMEOUT_MS = 45 * SECOND_MS;

export type PairingErrorCode =
  | NameErrorCode
  | 'already_added'
  | 'limit_reached'
  | 'pairing_in_progress'
  | 'unsupported_device'
  | 'pairing_failed';

type PairingResult = Result<Tracker, PairingErrorCode>;

type TagDetails = Pick<Tracker, 'hardwareId' | 'batteryPct' | 'serial' | 'firmware' | 'hasButton'>;

const PAIRING_FAILED = { ok: false, code: 'pairing_failed' } as const;

export class PairingService {
  private isPairing = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly connections: ConnectionManager,
  ) {}

  /** Connects, reads and stores a tag. A failure at any step leaves no row, file or link. */
  async pairTracker(hardwareId: string, profile: TrackerProfile): Promise<PairingResult> {
    const name = parseName(profile.name);
    if (!name.ok) return name;
    if (this.isPairing) return { ok: false, code: 'pairing_in_progress' };
    const trackers = this.context.repositories.trackers.listTrackers();
    if (trackers.some((tracker) => tracker.hardwareId === hardwareId))
      return { ok: false, code: 'already_added' };
    if (trackers.length >= MAX_TRACKER_COUNT) return { ok: false, code: 'limit_reached' };

    this.isPairing = true;
    try {
      const details = await this.context.scheduler.applyTimeout(
        this.readTagDetails(hardwareId),
        PAIRING_TIMEOUT_MS,
        PAIRING_FAILED,
      );
      if (!details.ok) return details;
      return await this.storeTracker(details.value, { ...profile, name: name.value });
    } finally {
      await this.connections.endPairing(hardwareId);
      this.isPairing = false;
    }
  }

  private async readTagDetails(hardwareId: string): Promise<Result<TagDetails, PairingErrorCode>> {
    try {
      const link = await this.connections.beginPairing(hardwareId);
      if (!link) return PAIRING_FAILED;
      if (!link.hasImmediateAlert) return { ok: false, code: 'unsupported_device' };
      const batteryPct = await this.readOptionalValue(link.readBatteryPct());
      const serial = await this.readOptionalValue(link.readSerial());
      const firmware = await this.readOptionalValue(link.readFirmware());
      return {
        ok: true,
        value: { hardwareId, batteryPct, serial, firmware, hasButton: link.hasButton },
      };
    } catch (error) {
      this.context.adapters.logger.logInfo('Pairing connect failed', error);
      return PAIRING_FAILED;
    }
  }

  /** An unreadable characteristic counts as absent. `storeTracker` detects a lost link. */
  private readOptionalValue<Value>(read: Promise<Value | null>): Promise<Value | null> {
    return read.catch((error: unknown) => {
      this.context.adapters.logger.logInfo('Characteristic read failed during pairing', error);
      return null;
    });
  }

  private storeTracker(details: TagDetails, profile: TrackerProfile): Promise<PairingResult> {
    const { adapters, events, repositories } = this.context;
    return saveProfile(this.context, profile, (profileColumns): PairingResult => {
      if (!this.connections.isTagConnected(details.hardwareId)) return PAIRING_FAILED;
      const nowMs = adapters.clock.getNowMs();
      const tracker = repositories.trackers.insertTracker({
        ...details,
        ...profileColumns,
        id: adapters.createUuid(),
        createdAt: nowMs,
        lastSeenAt: nowMs,
      });
      events.emitEvent('dataChanged', ['trackers']);
      events.emitEvent('trackerAdded', tracker);
      return { ok: true, value: tracker };
    });
  }
}
