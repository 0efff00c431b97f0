import { geocodeAsync, reverseGeocodeAsync, type LocationGeocodedAddress } from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';

import type { Position } from '../../../utils/geo';
import type { Geocoder, GeocodeResult } from '../../Geocoder';
import type { Logger } from '../../Logger';

function formatStreet(address: LocationGeocodedAddress): string | null {
  const { formattedAddress, name, street, streetNumber } = address;
  if (!street) return name;
  if (!streetNumber) return street;
  // `name` on iOS and `formattedAddress` on Android order the two parts as the country does.
  const localizedStreet = [name, formattedAddress?.split(',')[0]].find(
    (text) => text?.includes(street) && text.includes(streetNumber),
  );
  return localizedStreet ?? `${streetNumber} ${street}`;
}

function formatAddress(address: LocationGeocodedAddress): string {
  const locality = address.city ?? address.district ?? address.subregion ?? address.region;
  return [...new Set([formatStreet(address), locality])].filter(Boolean).join(', ');
}

/** Android's geocoder can return no match while offline, which says nothing about the position. */
async function classifyMissingMatch(): Promise<GeocodeResult<never>> {
  const { isInternetReachable } = await getNetworkStateAsync();
  return { status: isInternetReachable ? 'empty' : 'failed' };
}

/** Android's geocoder throws in the background and without the location permission. */
export class NativeGeocoder implements Geocoder {
  constructor(private readonly logger: Logger) {}

  async findAddress({ lat, lon }: Position): Promise<GeocodeResult<string>> {
    try {
      const [match] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
      const address = match && formatAddress(match);
      return address ? { status: 'found', value: address } : await classifyMissingMatch();
    } catch (error) {
      this.logger.logInfo('Reverse geocoding failed', error);
      return { status: 'failed' };
    }
  }

  async findPosition(address: string): Promise<GeocodeResult<Position>> {
    try {
      const [match] = await geocodeAsync(address);
      if (!match) return await classifyMissingMatch();
      return { status: 'found', value: { lat: match.latitude, lon: match.longitude } };
    } catch (error) {
      this.logger.logInfo('Forward geocoding failed', error);
      return { status: 'failed' };
    }
  }
}
