import { decode, fromUint8Array, toUint8Array } from 'js-base64';

const MAX_BATTERY_PCT = 100;

/** Removes the spaces and NUL bytes that tags pad strings with. Returns null if nothing remains. */
export function trimTagText(text: string | null): string | null {
  return text?.replaceAll('\0', '').trim() || null;
}

export function decodeText(base64: string | null): string | null {
  return trimTagText(decode(base64 ?? ''));
}

/** Returns null for an empty value and for one above `MAX_BATTERY_PCT`. */
export function decodeBatteryPct(base64: string | null): number | null {
  const [batteryPct] = toUint8Array(base64 ?? '');
  return batteryPct !== undefined && batteryPct <= MAX_BATTERY_PCT ? batteryPct : null;
}

export function encodeByte(value: number): string {
  return fromUint8Array(Uint8Array.of(value));
}
