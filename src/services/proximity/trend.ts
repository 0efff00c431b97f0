import type { SignalReading } from './signal';
import { SECOND_MS } from '../../constants/time';
import { computeMean } from '../../utils/math';

const TREND_WINDOW_MS = 3 * SECOND_MS;
const TREND_THRESHOLD_DB = 3;
/** Two means that differ by exactly 3 dB can subtract to 2.999… in floating point. */
const ROUNDING_TOLERANCE_DB = 1e-9;

export type SignalTrend = 'warmer' | 'colder' | 'steady';

/** Returns the mean RSSI of the `windowMs` that end at `endMs`, or null without a reading. */
export function computeWindowMeanDbm(
  readings: SignalReading[],
  endMs: number,
  windowMs: number,
): number | null {
  const values = readings
    .filter(({ atMs }) => atMs > endMs - windowMs && atMs <= endMs)
    .map(({ rssiDbm }) => rssiDbm);
  return values.length > 0 ? computeMean(values) : null;
}

/** Compares the mean of the last 3 s with the mean of the 3 s before. */
export function classifySignalTrend(readings: SignalReading[], nowMs: number): SignalTrend {
  const currentDbm = computeWindowMeanDbm(readings, nowMs, TREND_WINDOW_MS);
  const previousDbm = computeWindowMeanDbm(readings, nowMs - TREND_WINDOW_MS, TREND_WINDOW_MS);
  if (currentDbm === null || previousDbm === null) return 'steady';
  const changeDb = currentDbm - previousDbm;
  if (Math.abs(changeDb) < TREND_THRESHOLD_DB - ROUNDING_TOLERANCE_DB) return 'steady';
  return changeDb > 0 ? 'warmer' : 'colder';
}
