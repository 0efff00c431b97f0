import type { ScanCoordinator } from './ScanCoordinator';
import type { Advertisement } from '../../adapters/BleAdapter';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { isBluetoothReady } from '../../store/phoneStore';
import { selectStatus, type TrackerStatus } from '../../store/trackerStore';
import type { Unsubscribe } from '../../utils/subscription';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { TrackerCache } from '../trackers/TrackerCache';

const NEARBY_TIMEOUT_MS = 60 * SECOND_MS;
const LAST_SEEN_FLUSH_INTERVAL_MS = MINUTE_MS;

/** Derives each tracker's status and `lastSeenAt` from links and advertisements. */
export class PresenceMonitor {
  private readonly nearbyTimeouts = new Map<string, Unsubscribe>();
  private readonly unsavedLastSeenAt = new Map<string, number>();
  private releaseScan: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly trackerCache: TrackerCache,
    private readonly scans: ScanCoordinator,
  ) {}

  subscribeToEvents(): void {
    const { events, scheduler } = this.context;
    events.addListener('advertisementReceived', (advertisement) =>
      this.handleAdvertisement(advertisement),
    );
    events.addListener('linkOpened', (trackerId, isAdopted) => {
      this.markSeen(trackerId);
      this.setStatus(trackerId, 'connected', isAdopted);
    });
    events.addListener('linkClosed', (trackerId) => {
      this.markSeen(trackerId);
      this.setStatus(trackerId, 'out_of_range');
    });
    events.addListener('phoneStateChanged', () => this.handlePhoneState());
    events.addListener('trackerAdded', () => this.updateScanRequest());
    events.addListener('trackerRemoved', ({ id }) => this.removeTrackerState(id));
    scheduler.scheduleRepeatingTask(LAST_SEEN_FLUSH_INTERVAL_MS, () => {
      for (const { id } of this.trackerCache.listTrackers()) {
        if (this.getStatus(id) === 'connected') this.markSeen(id);
      }
      this.flushLastSeen();
    });
  }

  private getStatus(trackerId: string): TrackerStatus {
    return selectStatus(this.context.trackerStore.getState(), trackerId);
  }

  private handleAdvertisement({ hardwareId, rssiDbm }: Advertisement): void {
    const { events, phoneStore, scheduler } = this.context;
    const trackerId = this.trackerCache.findByHardwareId(hardwareId)?.id;
    if (!trackerId || this.getStatus(trackerId) === 'connected') return;

    this.markSeen(trackerId);
    this.setStatus(trackerId, 'nearby', phoneStore.getState().appState === 'headless');
    this.nearbyTimeouts.set(
      trackerId,
      scheduler.scheduleTask(NEARBY_TIMEOUT_MS, () => this.setStatus(trackerId, 'out_of_range')),
    );
    events.emitEvent('trackerHeard', trackerId, rssiDbm);
  }

  private handlePhoneState(): void {
    if (!isBluetoothReady(this.context.phoneStore.getState())) {
      for (const trackerId of [...this.nearbyTimeouts.keys()])
        this.setStatus(trackerId, 'out_of_range');
    }
    this.updateScanRequest();
  }

  private setStatus(trackerId: string, status: TrackerStatus, isResumed = false): void {
    const { events, tasks, trackerStore } = this.context;
    this.cancelNearbyTimeout(trackerId);
    const previousStatus = this.getStatus(trackerId);
    if (status === previousStatus) return;

    void tasks.runTask('lastSeenAt write', () => this.flushLastSeen());
    trackerStore.setState(({ statusById }) => ({
      statusById: { ...statusById, [trackerId]: status },
    }));
    this.updateScanRequest();
    events.emitEvent('statusChanged', { trackerId, status, previousStatus, isResumed });
  }

  private removeTrackerState(trackerId: string): void {
    const { trackerStore } = this.context;
    this.cancelNearbyTimeout(trackerId);
    const statusById = { ...trackerStore.getState().statusById };
    delete statusById[trackerId];
    trackerStore.setState({ statusById });
    this.updateScanRequest();
  }

  private cancelNearbyTimeout(trackerId: string): void {
    this.nearbyTimeouts.get(trackerId)?.();
    this.nearbyTimeouts.delete(trackerId);
  }

  /** Scans only while a paired tracker has no link. A headless run requests its own brief scan. */
  private updateScanRequest(): void {
    const needsScan =
      this.context.phoneStore.getState().appState !== 'headless' &&
      this.trackerCache.listTrackers().some(({ id }) => this.getStatus(id) !== 'connected');
    if (needsScan) {
      this.releaseScan ??= this.scans.requestScan('low_power');
    } else {
      this.releaseScan?.();
      this.releaseScan = null;
    }
  }

  private markSeen(trackerId: string): void {
    this.unsavedLastSeenAt.set(trackerId, this.context.adapters.clock.getNowMs());
  }

  private flushLastSeen(): void {
    const { events, repositories } = this.context;
    if (this.unsavedLastSeenAt.size === 0) return;
    repositories.runTransaction(() => {
      for (const [trackerId, lastSeenAt] of this.unsavedLastSeenAt) {
        repositories.trackers.updateTracker(trackerId, { lastSeenAt });
      }
    });
    this.unsavedLastSeenAt.clear();
    events.emitEvent('dataChanged', ['trackers']);
  }
}
