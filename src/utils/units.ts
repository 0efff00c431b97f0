export const DISTANCE_UNITS = ['m', 'ft'] as const;
export type DistanceUnits = (typeof DISTANCE_UNITS)[number];

const METRES_PER_FOOT = 0.3048;

export function convertLength(lengthM: number, units: DistanceUnits): number {
  return units === 'ft' ? lengthM / METRES_PER_FOOT : lengthM;
}
