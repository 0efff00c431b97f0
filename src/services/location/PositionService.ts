import { FixFilter } from './FixFilter';
import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import { computeDistanceM } from '../../utils/geo';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Two update intervals. */
const FRESH_FIX_AGE_MS = 30 * SECOND_MS;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;

type FixCallback = (fix: Fix | null) => void;

/** Knows where the phone is. Every fix from every source passes through `receiveFix`. */
export class PositionService {
  private readonly filter = new FixFilter();
  private readonly waitingCallbacks = new Set<FixCallback>();
  private lastFix: Fix | null = null;
  /** A later, rejected fix suggests that the phone has left `lastFix`. */
  private isContradicted = false;
  /** Updates have stopped since `lastFix`, so silence does not mean that the phone is stationary. */
  private isInterrupted = false;

  constructor(private readonly context: ServiceContext) {}

  receiveFix(fix: Fix): void {
    const { adapters, events, scheduler } = this.context;
    scheduler.runDueTasks();
    const verdict = this.filter.evaluateFix(fix, adapters.clock.getNowMs());
    if (verdict === 'inaccurate' || verdict === 'unconfirmed_jump') {
      this.isContradicted =
        this.lastFix !== null &&
        computeDistanceM(this.lastFix, fix) > Math.max(0, fix.accuracyM) + this.lastFix.accuracyM;
    }
    if (verdict !== 'accepted') return;

    this.lastFix = fix;
    this.isContradicted = false;
    this.isInterrupted = false;
    for (const callback of [...this.waitingCallbacks]) callback(fix);
    events.emitEvent('fixAccepted', fix);
  }

  markInterrupted(): void {
    this.isInterrupted = true;
  }

  getFreshFix(): Fix | null {
    if (!this.lastFix || this.isContradicted) return null;
    const ageMs = Math.abs(this.context.adapters.clock.getNowMs() - this.lastFix.timestampMs);
    return ageMs <= FRESH_FIX_AGE_MS ? this.lastFix : null;
  }

  /**
   * Calls `callback` with the current position: synchronously with a fresh fix, or else with the
   * next one. A stationary phone may deliver none, so after `FIX_TIMEOUT_MS` the last fix is used
   * if updates have run since, and null otherwise.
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
