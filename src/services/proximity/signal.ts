import { clampNumber } from '../../utils/math';

export const MIN_RSSI_DBM = -126;
const MAX_RSSI_DBM = -1;
const SIGNAL_BAR_THRESHOLDS_DBM = [MIN_RSSI_DBM, -88, -78, -68];
const EMPTY_STRENGTH_DBM = -100;
const FULL_STRENGTH_DBM = -55;

export interface SignalReading {
  atMs: number;
  rssiDbm: number;
}

/** Platforms report 127 or 0 when the RSSI is unavailable. */
export function isValidRssi(rssiDbm: number | null): rssiDbm is number {
  return rssiDbm !== null && rssiDbm >= MIN_RSSI_DBM && rssiDbm <= MAX_RSSI_DBM;
}

/** Returns 1 to 4. */
export function countSignalBars(rssiDbm: number): number {
  return SIGNAL_BAR_THRESHOLDS_DBM.filter((thresholdDbm) => rssiDbm >= thresholdDbm).length;
}

/** Maps `rssiDbm` to 0…1, for the proximity ring and the signal chart. */
export function computeSignalStrength(rssiDbm: number): number {
  return clampNumber(
    (rssiDbm - EMPTY_STRENGTH_DBM) / (FULL_STRENGTH_DBM - EMPTY_STRENGTH_DBM),
    0,
    1,
  );
}
