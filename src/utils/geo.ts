import { convertToRadians } from './math';

export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_M;

/** Returns the great-circle distance between `from` and `to`, by the haversine formula. */
export function computeDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `origin` moved by `northM` and `eastM`. Accurate for offsets of a few kilometres. */
export function offsetPosition(
  origin: Position,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Position {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(convertToRadians(origin.lat))),
  };
}

/** Returns `position` in GeoJSON order. */
export function convertToCoordinates({ lat, lon }: Position): [lon: number, lat: number] {
  return [lon, lat];
}
