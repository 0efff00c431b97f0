import type { Fix } from '../../adapters/LocationProvider';
import { MAX_ACCURACY_M } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { computeDistanceM } from '../../utils/geo';

export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
/** Displacement, beyond both accuracies and the recent speed, that needs a second fix. */
const JUMP_DISTANCE_M = 100;
const SPEED_TOLERANCE_FACTOR = 2;

type FixVerdict = 'accepted' | 'stale' | 'inaccurate' | 'out_of_order' | 'unconfirmed_jump';

export interface FixFilterState {
  lastAccepted: Fix;
  unconfirmedJump: Fix | null;
  speedMPerMs: number;
}

/** Returns the part of the distance between two fixes that their accuracies cannot explain. */
export function computeCertainDistanceM(from: Fix, to: Fix): number {
  return Math.max(0, computeDistanceM(from, to) - from.accuracyM - to.accuracyM);
}

function isOutOfOrder(state: FixFilterState, fix: Fix, nowMs: number): boolean {
  const previous = state.unconfirmedJump ?? state.lastAccepted;
  const wasClockSetBack = previous.timestampMs - nowMs > MAX_FIX_AGE_MS;
  return fix.timestampMs <= previous.timestampMs && !wasClockSetBack;
}

/** Returns the earlier fix that `fix` continues from, or null when `fix` is a new jump. */
function findOrigin(
  { lastAccepted, unconfirmedJump, speedMPerMs }: FixFilterState,
  fix: Fix,
): Fix | null {
  const confirmsJump =
    unconfirmedJump !== null &&
    computeDistanceM(unconfirmedJump, fix) < computeDistanceM(lastAccepted, fix);
  if (confirmsJump) return unconfirmedJump;
  const elapsedMs = Math.max(0, fix.timestampMs - lastAccepted.timestampMs);
  const plausibleDistanceM = JUMP_DISTANCE_M + SPEED_TOLERANCE_FACTOR * speedMPerMs * elapsedMs;
  return computeCertainDistanceM(lastAccepted, fix) <= plausibleDistanceM ? lastAccepted : null;
}

/** Decides which fixes describe the phone's position, and gives the reason for each rejection. */
export class FixFilter {
  /** Null until a fix has been accepted. */
  state: FixFilterState | null = null;

  evaluateFix(fix: Fix, nowMs: number): FixVerdict {
    if (Math.abs(nowMs - fix.timestampMs) > MAX_FIX_AGE_MS) return 'stale';
    if (!(fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';
    if (!this.state) return this.acceptFix(fix, 0);
    if (isOutOfOrder(this.state, fix, nowMs)) return 'out_of_order';

    const origin = findOrigin(this.state, fix);
    if (!origin) {
      this.state = { ...this.state, unconfirmedJump: fix };
      return 'unconfirmed_jump';
    }
    const elapsedMs = fix.timestampMs - origin.timestampMs;
    return this.acceptFix(
      fix,
      elapsedMs > 0 ? computeCertainDistanceM(origin, fix) / elapsedMs : 0,
    );
  }

  private acceptFix(fix: Fix, speedMPerMs: number): FixVerdict {
    this.state = { lastAccepted: fix, unconfirmedJump: null, speedMPerMs };
    return 'accepted';
  }
}
