import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import type { Area, MeasuredPosition, Separation } from '../../db/schema';
import { computeDistanceM, type Position } from '../../utils/geo';
import { clampNumber } from '../../utils/math';
import { computeAreaState } from '../areas/areaState';

/** A distance must exceed `minimumM`, and `accuracyFactor` times the accuracy of that distance. */
interface DistanceThreshold {
  minimumM: number;
  accuracyFactor: number;
}

const AWAY_THRESHOLD: DistanceThreshold = { minimumM: 20, accuracyFactor: 1.5 };
const DEPARTURE_THRESHOLD: DistanceThreshold = { minimumM: 45, accuracyFactor: 3 };
/** Two burst intervals, less a tolerance for early fixes. */
const MIN_AWAY_DURATION_MS = 8 * SECOND_MS;

/** Returns the part of `timeoutMs` that is left. A clock that was set back cannot extend it. */
export function computeRemainingMs(
  { lastContactAt }: Separation,
  timeoutMs: number,
  nowMs: number,
): number {
  return clampNumber(lastContactAt + timeoutMs - nowMs, 0, timeoutMs);
}

export function getMeasuredPosition({ lat, lon, accuracyM }: MeasuredPosition): MeasuredPosition {
  return { lat, lon, accuracyM };
}

function exceedsThreshold(
  origin: MeasuredPosition,
  fix: Fix,
  { minimumM, accuracyFactor }: DistanceThreshold,
): boolean {
  const combinedAccuracyM = Math.hypot(origin.accuracyM, fix.accuracyM);
  return computeDistanceM(origin, fix) > Math.max(minimumM, accuracyFactor * combinedAccuracyM);
}

export function isAwayFromOrigin(origin: MeasuredPosition, fix: Fix): boolean {
  return exceedsThreshold(origin, fix, AWAY_THRESHOLD);
}

/** Returns whether `awayFix` confirms a departure, given only away fixes since `firstAwayFixAt`. */
export function isDepartureConfirmed(
  origin: MeasuredPosition,
  firstAwayFixAt: number,
  awayFix: Fix,
): boolean {
  return (
    awayFix.timestampMs - firstAwayFixAt >= MIN_AWAY_DURATION_MS &&
    exceedsThreshold(origin, awayFix, DEPARTURE_THRESHOLD)
  );
}

/** Includes the hysteresis margin, because a link reaches beyond the area that holds the tag. */
export function isInSafeArea(safeAreas: Area[], position: Position): boolean {
  return safeAreas.some(
    (area) => computeAreaState({ ...area, lastState: 'inside' }, position) === 'inside',
  );
}
