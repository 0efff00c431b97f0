import type { AlertService } from './AlertService';
import {
  computeRemainingMs,
  getMeasuredPosition,
  isAwayFromOrigin,
  isDepartureConfirmed,
  isInSafeArea,
} from './separationPolicy';
import type { SeparationRule } from './SeparationRule';
import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import type { Separation } from '../../db/schema';
import { isBluetoothReady } from '../../store/phoneStore';
import type { Unsubscribe } from '../../utils/subscription';
import type { LocationUpdates } from '../location/LocationUpdates';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Gives a tag that travels with the phone the time to reconnect after a dropout. */
const SILENCE_TIMEOUT_MS = 40 * SECOND_MS;
/** Must be shorter than the scan of `BackgroundTask`, after which a headless run ends. */
const HEADLESS_SILENCE_TIMEOUT_MS = 3.5 * SECOND_MS;

interface Watch {
  isHeadless: boolean;
  hasSilenceTimedOut: boolean;
  hasPhoneDeparted: boolean;
  cancelTimeout: Unsubscribe;
}

/** Alerts when a separated tracker stays unheard and the phone has clearly moved away. */
export class LeftBehindRule implements SeparationRule {
  private readonly watches = new Map<string, Watch>();

  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
    private readonly locationUpdates: LocationUpdates,
  ) {}

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('appStateChanged', (appState) => {
      if (appState !== 'headless') this.restartHeadlessWatches();
    });
    events.addListener('fixAccepted', (fix) => {
      for (const [trackerId, watch] of [...this.watches]) {
        watch.hasPhoneDeparted = this.detectDeparture(trackerId, fix);
        this.evaluateWatch(trackerId, watch);
      }
    });
  }

  startWatch(separation: Separation): void {
    const { adapters, phoneStore, scheduler } = this.context;
    const { trackerId } = separation;
    const remainingMs = computeRemainingMs(
      separation,
      SILENCE_TIMEOUT_MS,
      adapters.clock.getNowMs(),
    );
    const isHeadless = phoneStore.getState().appState === 'headless';
    // Each run scans before it alerts, because the tag may have returned while no run was active.
    const timeoutMs = isHeadless
      ? Math.max(remainingMs, HEADLESS_SILENCE_TIMEOUT_MS)
      : SILENCE_TIMEOUT_MS;

    this.stopWatch(trackerId);
    const watch: Watch = {
      isHeadless,
      hasSilenceTimedOut: false,
      hasPhoneDeparted: false,
      cancelTimeout: scheduler.scheduleTask(timeoutMs, () => {
        watch.hasSilenceTimedOut = true;
        this.evaluateWatch(trackerId, watch);
      }),
    };
    this.watches.set(trackerId, watch);
    if (remainingMs > 0 && !this.isLeftInSafeArea(separation)) this.locationUpdates.requestBurst();
  }

  stopWatch(trackerId: string): void {
    this.watches.get(trackerId)?.cancelTimeout();
    this.watches.delete(trackerId);
  }

  /** Applies the full timeout once the app is opened, because its low-power scan is slower. */
  private restartHeadlessWatches(): void {
    for (const [trackerId, { isHeadless }] of [...this.watches]) {
      if (!isHeadless) continue;
      const separation = this.context.repositories.separations.findSeparationOfTracker(trackerId);
      if (separation) this.startWatch(separation);
    }
  }

  /** Stores the evidence of `fix` for later runs, and returns whether it confirms a departure. */
  private detectDeparture(trackerId: string, fix: Fix): boolean {
    const { separations } = this.context.repositories;
    const separation = separations.findSeparationOfTracker(trackerId);
    if (!separation) return false;
    const { id, origin } = separation;
    if (!origin) {
      separations.updateSeparation(id, { origin: getMeasuredPosition(fix) });
      return false;
    }

    // The minimum restarts the series when the clock was set back.
    const firstAwayFixAt = isAwayFromOrigin(origin, fix)
      ? Math.min(separation.firstAwayFixAt ?? Infinity, fix.timestampMs)
      : null;
    if (firstAwayFixAt !== separation.firstAwayFixAt)
      separations.updateSeparation(id, { firstAwayFixAt });
    return firstAwayFixAt !== null && isDepartureConfirmed(origin, firstAwayFixAt, fix);
  }

  private evaluateWatch(trackerId: string, { hasSilenceTimedOut, hasPhoneDeparted }: Watch): void {
    const { phoneStore, repositories } = this.context;
    if (!hasSilenceTimedOut || !hasPhoneDeparted || !isBluetoothReady(phoneStore.getState()))
      return;
    const separation = repositories.separations.findSeparationOfTracker(trackerId);
    if (!separation) return;

    if (this.isLeftInSafeArea(separation))
      repositories.separations.deleteSeparationOfTracker(trackerId);
    else this.raiseAlert(separation);
    this.stopWatch(trackerId);
  }

  /** The newest record counts too, because `origin` comes late when the loss had no fix. */
  private isLeftInSafeArea({ trackerId, origin }: Separation): boolean {
    const { areas, records } = this.context.repositories;
    const safeAreas = areas.listSafeAreas();
    return [origin, records.findNewestRecord(trackerId)].some(
      (position) => position && isInSafeArea(safeAreas, position),
    );
  }

  private raiseAlert({ id, kind, trackerId, recordId }: Separation): void {
    const { adapters, repositories } = this.context;
    repositories.runTransaction(() => {
      repositories.separations.deleteSeparationOfTracker(trackerId);
      this.alerts.insertAlert({ id, kind, trackerId, recordId, at: adapters.clock.getNowMs() });
    });
    this.alerts.announceAlert(id);
  }
}
