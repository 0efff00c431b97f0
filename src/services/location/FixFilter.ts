import type { Fix } from '../../adapters/LocationProvider';
import { MAX_ACCURACY_M } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { computeDistanceM } from '../../utils/geo';

export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
/** Displacement, beyond both accuracies and the recent speed, that needs a second fix. */
const JUMP_DISTANCE_M = 100;
const SPEED_TOLERANCE_FACTOR = 2;

export type FixVerdict = 'accepted' | 'stale' | 'inaccurate' | 'out_of_order' | 'unconfirmed_jump';

/** Returns the part of the distance between two fixes that their accuracies cannot explain. */
function computeCertainDistanceM(from: Fix, to: Fix): number {
  return Math.max(0, computeDistanceM(from, to) - from.accuracyM - to.accuracyM);
}

/** Decides which fixes describe the phone's position, and gives the reason for each rejection. */
export class FixFilter {
  private lastAccepted: Fix | null = null;
  private unconfirmedJump: Fix | null = null;
  private speedMPerMs = 0;

  evaluateFix(fix: Fix, nowMs: number): FixVerdict {
    if (Math.abs(nowMs - fix.timestampMs) > MAX_FIX_AGE_MS) return 'stale';
    if (!(fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';

    const previous = this.unconfirmedJump ?? this.lastAccepted;
    if (previous && fix.timestampMs <= previous.timestampMs) {
      const wasClockSetBack = previous.timestampMs - nowMs > MAX_FIX_AGE_MS;
      if (!wasClockSetBack) return 'out_of_order';
    }
    if (this.isUnconfirmedJump(fix)) {
      this.unconfirmedJump = fix;
      return 'unconfirmed_jump';
    }

    const elapsedMs = previous ? fix.timestampMs - previous.timestampMs : 0;
    this.speedMPerMs =
      previous && elapsedMs > 0 ? computeCertainDistanceM(previous, fix) / elapsedMs : 0;
    this.lastAccepted = fix;
    this.unconfirmedJump = null;
    return 'accepted';
  }

  private isUnconfirmedJump(fix: Fix): boolean {
    const { lastAccepted, unconfirmedJump } = this;
    if (!lastAccepted) return false;
    const confirmsJump =
      unconfirmedJump !== null &&
      computeDistanceM(unconfirmedJump, fix) < computeDistanceM(lastAccepted, fix);
    const elapsedMs = Math.max(0, fix.timestampMs - lastAccepted.timestampMs);
    const plausibleDistanceM =
      JUMP_DISTANCE_M + SPEED_TOLERANCE_FACTOR * this.speedMPerMs * elapsedMs;
    return !confirmsJump && computeCertainDistanceM(lastAccepted, fix) > plausibleDistanceM;
  }
}
