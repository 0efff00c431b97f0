import type { Position } from '../utils/geo';

/** `empty` means that the geocoder answered with no match. `failed` means it did not answer. */
export type GeocodeResult<Value> =
  { status: 'found'; value: Value } | { status: 'empty' } | { status: 'failed' };

/** The platform geocoder. Its promises do not reject, but may never settle. */
export interface Geocoder {
  /** The address has the form "street, locality". */
  findAddress(position: Position): Promise<GeocodeResult<string>>;
  findPosition(address: string): Promise<GeocodeResult<Position>>;
}
