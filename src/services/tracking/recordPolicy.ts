import type { Fix } from '../../adapters/LocationProvider';
import { MINUTE_MS } from '../../constants/time';
import type { LocationRecord } from '../../db/schema';
import { computeDistanceM, type Position } from '../../utils/geo';

export const RECORD_PERIOD_MS = 5 * MINUTE_MS;
export const MIN_MOVEMENT_M = 25;
const COARSE_ACCURACY_M = 50;
const COARSE_ACCURACY_FACTOR = 2;
/** One period, plus time for its check to get a fix. */
const MAX_UNCONFIRMED_MS = RECORD_PERIOD_MS + 2 * MINUTE_MS;

/** A coarse `fix` shows movement only when the displacement also exceeds twice its accuracy. */
export function hasMoved(origin: Position, fix: Fix): boolean {
  const thresholdM =
    fix.accuracyM > COARSE_ACCURACY_M ? COARSE_ACCURACY_FACTOR * fix.accuracyM : MIN_MOVEMENT_M;
  return computeDistanceM(origin, fix) > thresholdM;
}

/** Returns the time until the periodic check after `record`, or 0 if the clock was set back. */
export function getRemainingPeriodMs(
  record: Pick<LocationRecord, 'confirmedAt'>,
  nowMs: number,
): number {
  const elapsedMs = nowMs - record.confirmedAt;
  return elapsedMs < 0 ? 0 : Math.max(0, RECORD_PERIOD_MS - elapsedMs);
}

/** Returns whether `fix` only repeats the accurate `previousFix`, with a coarse accuracy. */
export function isCoarseRepeat(previousFix: Fix, fix: Fix): boolean {
  return (
    previousFix.accuracyM <= COARSE_ACCURACY_M &&
    fix.accuracyM > COARSE_ACCURACY_M &&
    !hasMoved(previousFix, fix)
  );
}

/** Returns whether tracking ran without a break from `record` until `atMs`. */
export function isTrackedUntil(record: Pick<LocationRecord, 'confirmedAt'>, atMs: number): boolean {
  return atMs - record.confirmedAt <= MAX_UNCONFIRMED_MS;
}
