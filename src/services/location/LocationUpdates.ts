import { clearFilterState } from './filterStateStorage';
import type { PositionService } from './PositionService';
import type { UpdateProfile, UpdateScope } from '../../adapters/LocationProvider';
import { HOUR_MS, SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import { RateLimiter } from '../runtime/RateLimiter';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { Task } from '../runtime/TaskRunner';
import type { TrackerCache } from '../trackers/TrackerCache';

const BURST_DURATION_MS = 90 * SECOND_MS;
const MAX_BURSTS_PER_HOUR = 8;
const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Runs the one location subscription while a tracker is paired, and bounded high-accuracy bursts. */
export class LocationUpdates {
  /** A profile has no entry while its native state is unknown, as it is at start and on resume. */
  private readonly activeScopes = new Map<UpdateProfile, UpdateScope | null>();
  private readonly burstLimiter = new RateLimiter(MAX_BURSTS_PER_HOUR, HOUR_MS);
  private readonly enqueueTask: (task: Task) => Promise<void>;
  private isBurstActive = false;
  private cancelRetry?: Unsubscribe;

  constructor(
    private readonly context: ServiceContext,
    private readonly trackerCache: TrackerCache,
    private readonly position: PositionService,
  ) {
    this.enqueueTask = context.tasks.createSerialQueue('Location subscription update');
  }

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('phoneStateChanged', () => this.queueUpdate());
    events.addListener('trackerAdded', () => this.queueUpdate());
    events.addListener('trackerRemoved', () => this.queueUpdate());
    events.addListener('appStateChanged', async (appState) => {
      if (appState !== 'foreground') return;
      // Android restores a task without its foreground service, so each resume starts it again.
      this.activeScopes.delete('balanced');
      await clearFilterState(this.context);
    });
    // A fix that arrives after the subscription has stopped is followed by no other.
    events.addListener('fixAccepted', () => {
      if (this.getRequiredScope() === null) this.position.markInterrupted();
    });
  }

  /** Adds high-accuracy fixes for `BURST_DURATION_MS`, unless a burst runs or the limit is reached. */
  requestBurst(): void {
    const { scheduler } = this.context;
    const nowMs = scheduler.getMonotonicMs();
    if (this.isBurstActive || this.burstLimiter.getWaitMs(nowMs) > 0) return;
    this.burstLimiter.recordOperation(nowMs);
    this.isBurstActive = true;
    scheduler.scheduleTask(BURST_DURATION_MS, () => {
      this.isBurstActive = false;
      this.queueUpdate();
    });
    this.queueUpdate();
  }

  private getRequiredScope(): UpdateScope | null {
    const { appState, permissions } = this.context.phoneStore.getState();
    if (this.trackerCache.listTrackers().length === 0) return null;
    if (permissions.location !== 'granted' || !permissions.isLocationServiceOn) return null;
    if (permissions.backgroundLocation === 'granted') return 'background';
    return appState === 'foreground' ? 'foreground' : null;
  }

  private queueUpdate(): void {
    void this.enqueueTask(async () => {
      const { phoneStore, scheduler } = this.context;
      this.cancelRetry?.();
      try {
        await this.updateSubscriptions();
      } catch (error) {
        // Android refuses every start in the background, so there the next resume retries.
        if (phoneStore.getState().appState === 'foreground') {
          this.cancelRetry = scheduler.scheduleTask(RETRY_DELAY_MS, () => this.queueUpdate());
        }
        throw error;
      }
    });
  }

  private async updateSubscriptions(): Promise<void> {
    const scope = this.getRequiredScope();
    if (scope === null) this.position.markInterrupted();
    // A headless run is fed by the restored subscription, and ends before a burst would.
    const isHeadless = this.context.phoneStore.getState().appState === 'headless';
    const hasTrackers = this.trackerCache.listTrackers().length > 0;
    if (!isHeadless || !hasTrackers) await this.applyScope('balanced', scope);
    await this.applyScope('burst', this.isBurstActive && !isHeadless ? scope : null);
  }

  private async applyScope(profile: UpdateProfile, scope: UpdateScope | null): Promise<void> {
    const { location } = this.context.adapters;
    if (this.activeScopes.get(profile) === scope) return;
    this.activeScopes.delete(profile);
    if (scope === null) {
      await location.stopUpdates(profile);
    } else {
      await location.startUpdates(profile, scope, (fix) => this.position.receiveFix(fix));
    }
    this.activeScopes.set(profile, scope);
  }
}
