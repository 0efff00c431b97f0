import { loadFilterState, saveFilterState } from './filterStateStorage';
import { computeCertainDistanceM, FixFilter, MAX_FIX_AGE_MS } from './FixFilter';
import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import type { ServiceContext } from '../runtime/ServiceContext';
import { isCoarseRepeat } from '../tracking/recordPolicy';

/** Two update intervals. */
const FRESH_FIX_AGE_MS = 30 * SECOND_MS;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;

type FixCallback = (fix: Fix | null) => void;

/** Knows where the phone is. Every fix from every source passes through `receiveFix`. */
export class PositionService {
  private readonly filter = new FixFilter();
  private readonly waitingCallbacks = new Set<FixCallback>();
  private lastFix: Fix | null = null;
  /** The first rejected fix that is newer than `lastFix`. */
  private firstRejectedFix: Fix | null = null;
  /** Later, rejected fixes suggest that the phone may have left `lastFix`. */
  private isContradicted = false;
  /** Updates have stopped since `lastFix`, so silence does not mean that the phone is stationary. */
  private isInterrupted = false;

  constructor(private readonly context: ServiceContext) {}

  receiveFix(fix: Fix): void {
    const { adapters, events, scheduler } = this.context;
    scheduler.runDueTasks();
    const verdict = this.filter.evaluateFix(fix, adapters.clock.getNowMs());
    if (verdict !== 'accepted') return this.handleRejectedFix(fix);

    const freshFix = this.getFreshFix();
    this.lastFix = freshFix && isCoarseRepeat(freshFix, fix) ? freshFix : fix;
    this.firstRejectedFix = null;
    this.isContradicted = false;
    this.isInterrupted = false;
    if (this.getFreshFix()) [...this.waitingCallbacks].forEach((callback) => callback(fix));
    events.emitEvent('fixAccepted', fix);
  }

  /** Continues outlier detection from where the previous runtime ended. */
  async restoreFilter(): Promise<void> {
    const savedState = await loadFilterState(this.context);
    this.filter.state ??= savedState;
  }

  async saveFilter(): Promise<void> {
    if (this.filter.state) await saveFilterState(this.context, this.filter.state);
  }

  markInterrupted(): void {
    this.isInterrupted = true;
  }

  getFreshFix(): Fix | null {
    const { adapters, phoneStore } = this.context;
    if (!this.lastFix || this.isContradicted || this.isInterrupted) return null;
    // A headless run ends before another fix could arrive.
    const isHeadless = phoneStore.getState().appState === 'headless';
    const ageMs = Math.abs(adapters.clock.getNowMs() - this.lastFix.timestampMs);
    return ageMs <= (isHeadless ? MAX_FIX_AGE_MS : FRESH_FIX_AGE_MS) ? this.lastFix : null;
  }

  /**
   * Calls `callback` with the current position: synchronously with a fresh fix, or else with the
   * next fresh one. A stationary phone may deliver none, so after `FIX_TIMEOUT_MS` the last fix is
   * used if updates have run since, and null otherwise.
   */
  requestFix(callback: FixCallback): void {
    const { scheduler, tasks } = this.context;
    const freshFix = this.getFreshFix();
    if (freshFix) return callback(freshFix);

    const settleRequest: FixCallback = (fix) => {
      cancelTimeout();
      this.waitingCallbacks.delete(settleRequest);
      void tasks.runTask('Fix callback', () => callback(fix));
    };
    const cancelTimeout = scheduler.scheduleTask(FIX_TIMEOUT_MS, () =>
      settleRequest(this.isContradicted || this.isInterrupted ? null : this.lastFix),
    );
    this.waitingCallbacks.add(settleRequest);
    if (this.waitingCallbacks.size === 1)
      void tasks.runTask('Single fix request', () => this.fetchSingleFix());
  }

  /** A distant fix contradicts `lastFix`, and so does a long series of unusable ones. */
  private handleRejectedFix(fix: Fix): void {
    if (!this.lastFix || fix.accuracyM <= 0 || fix.timestampMs <= this.lastFix.timestampMs) return;
    this.firstRejectedFix ??= fix;
    this.isContradicted ||=
      computeCertainDistanceM(this.lastFix, fix) > 0 ||
      fix.timestampMs - this.firstRejectedFix.timestampMs > MAX_FIX_AGE_MS;
  }

  private async fetchSingleFix(): Promise<void> {
    const { adapters, phoneStore } = this.context;
    // Location can be switched off in the background, where `phoneStore` is not refreshed.
    const { location, isLocationServiceOn } = await adapters.permissions.getPermissions();
    if (location !== 'granted' || !isLocationServiceOn) return this.markInterrupted();
    if (phoneStore.getState().appState !== 'foreground') return;
    const fix = await adapters.location.getCurrentFix();
    if (fix) this.receiveFix(fix);
  }
}
