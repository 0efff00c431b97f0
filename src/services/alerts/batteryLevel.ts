const LOW_BATTERY_PCT = 15;

export function isBatteryLow(batteryPct: number): boolean {
  return batteryPct <= LOW_BATTERY_PCT;
}
