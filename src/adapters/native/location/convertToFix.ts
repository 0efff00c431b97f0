import type { LocationObject } from 'expo-location';

import type { Fix } from '../../LocationProvider';

export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
  };
}
