import type { Position } from './geo';

/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

type AddressedPosition = Position & { address: string | null };

function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** Returns the address, or the coordinates while it is missing. */
export function formatLocation(location: AddressedPosition): string {
  return location.address ?? formatCoordinates(location);
}

/** Returns the address without its trailing locality, or the coordinates while it is missing. */
export function formatShortLocation(location: AddressedPosition): string {
  return location.address?.replace(/,[^,]*$/, '') ?? formatCoordinates(location);
}
