import type { DistanceUnits } from './units';
import { i18n } from '../i18n/i18n';
import type { DisplayDistance } from '../services/proximity/distance';

export function formatDistance(distance: DisplayDistance | null, units: DistanceUnits): string {
  if (distance === null) return i18n.t('nearby.searching');
  if (distance === 'weak') return i18n.t('nearby.weakSignal');
  return distance === 0
    ? i18n.t('nearby.belowOne', { units })
    : i18n.t('nearby.approximate', { length: distance, units });
}

/** Spells out the symbols of `formatDistance`, which screen readers mispronounce. */
export function formatSpokenDistance(
  distance: DisplayDistance | null,
  units: DistanceUnits,
): string {
  return typeof distance === 'number'
    ? i18n.t(`nearby.spoken.${units}`, { count: distance })
    : formatDistance(distance, units);
}
