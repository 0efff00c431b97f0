import { computeDisplayDistance, type DisplayDistance } from './distance';
import type { SignalReading } from './signal';
import { SECOND_MS } from '../../constants/time';
import { computeMean } from '../../utils/math';
import type { DistanceUnits } from '../../utils/units';

export const AVERAGE_READING_COUNT = 5;
const IMMEDIATE_CHANGE_DB = 4;
const HOLD_DURATION_MS = 3 * SECOND_MS;

interface ReadoutValue {
  distance: DisplayDistance;
  /** The moving average that `distance` was computed from. */
  averageRssiDbm: number;
}

/**
 * The moving average of the last readings, debounced for display. A new distance shows at once
 * when the average has moved by `IMMEDIATE_CHANGE_DB`, and otherwise after `HOLD_DURATION_MS`.
 */
export class DistanceReadout {
  private recentRssiDbm: number[] = [];
  private candidate: { distance: DisplayDistance; sinceMs: number } | null = null;
  private shown: ReadoutValue | null = null;

  constructor(private readonly units: DistanceUnits) {}

  addReading({ atMs, rssiDbm }: SignalReading): ReadoutValue {
    const isWindowFilling = this.recentRssiDbm.length < AVERAGE_READING_COUNT;
    this.recentRssiDbm = [...this.recentRssiDbm, rssiDbm].slice(-AVERAGE_READING_COUNT);
    const averageRssiDbm = computeMean(this.recentRssiDbm);
    const distance = computeDisplayDistance(averageRssiDbm, this.units);
    if (this.candidate?.distance !== distance) this.candidate = { distance, sinceMs: atMs };

    if (
      !this.shown ||
      isWindowFilling ||
      Math.abs(averageRssiDbm - this.shown.averageRssiDbm) >= IMMEDIATE_CHANGE_DB ||
      atMs - this.candidate.sinceMs >= HOLD_DURATION_MS
    ) {
      this.shown = { distance, averageRssiDbm };
    }
    return this.shown;
  }
}
