import type { FakeNetworkMonitor } from './FakeNetworkMonitor';
import type { Geocoder, GeocodeResult } from '../../src/adapters/Geocoder';
import type { Position } from '../../src/utils/geo';

/** Both lookups return null for no match. */
export interface AddressIndex {
  findAddress(position: Position): string | null;
  findPosition(address: string): Position | null;
}

/** Answers from `addressIndex`, and fails while the phone is offline. */
export class FakeGeocoder implements Geocoder {
  /** True makes lookups never settle. */
  isUnresponsive = false;
  readonly requestedPositions: Position[] = [];

  constructor(
    private readonly network: FakeNetworkMonitor,
    public addressIndex: AddressIndex,
  ) {}

  findAddress(position: Position): Promise<GeocodeResult<string>> {
    this.requestedPositions.push(position);
    return this.createResponse(this.addressIndex.findAddress(position));
  }

  findPosition(address: string): Promise<GeocodeResult<Position>> {
    return this.createResponse(this.addressIndex.findPosition(address));
  }

  private async createResponse<Value>(value: Value | null): Promise<GeocodeResult<Value>> {
    if (this.isUnresponsive) return new Promise(() => undefined);
    if (!this.network.isOnline) return { status: 'failed' };
    return value === null ? { status: 'empty' } : { status: 'found', value };
  }
}
