const LOW_BATTERY_PCT = 15;
/** Well above `LOW_BATTERY_PCT`, because a depleted cell reads higher again when it warms up. */
const NEW_CELL_PCT = 50;

export function isBatteryLow(batteryPct: number): boolean {
  return batteryPct <= LOW_BATTERY_PCT;
}

export function isNewCellLevel(batteryPct: number): boolean {
  return batteryPct >= NEW_CELL_PCT;
}
