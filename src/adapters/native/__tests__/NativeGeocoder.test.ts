import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';

import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { NativeGeocoder } from '../location/NativeGeocoder';

jest.mock('expo-location');
jest.mock('expo-network');

const POSITION = { lat: 51.5, lon: -0.12 };
const geocoder = new NativeGeocoder(new FakeLogger());

beforeEach(() => {
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
});

describe('findAddress', () => {
  const ASHBY = { street: 'Mill Lane', streetNumber: '12', city: 'Ashby' };
  const BONN = { street: 'Poststraße', streetNumber: '5', city: 'Bonn' };

  it.each([
    [ASHBY, '12 Mill Lane, Ashby'],
    [{ ...ASHBY, name: 'Mill Lane Bakery' }, '12 Mill Lane, Ashby'],
    [{ ...ASHBY, streetNumber: null }, 'Mill Lane, Ashby'],
    [{ ...BONN, name: 'Poststraße 5' }, 'Poststraße 5, Bonn'],
    [{ ...BONN, name: '5', formattedAddress: 'Poststraße 5, 53111 Bonn' }, 'Poststraße 5, Bonn'],
    [{ name: 'High Moor', subregion: 'Devon' }, 'High Moor, Devon'],
    [{ name: 'Ashby', city: 'Ashby' }, 'Ashby'],
  ])('formats %j as %s', async (match, value) => {
    reverseGeocodeAsync.mockResolvedValue([match]);

    expect(await geocoder.findAddress(POSITION)).toEqual({ status: 'found', value });
  });

  it('reports no match while offline as failed', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    reverseGeocodeAsync.mockResolvedValue([]);

    expect(await geocoder.findAddress(POSITION)).toEqual({ status: 'failed' });
  });

  it.each([[[]], [[{ street: null, city: null }]]])('reports %j as empty', async (matches) => {
    reverseGeocodeAsync.mockResolvedValue(matches);

    expect(await geocoder.findAddress(POSITION)).toEqual({ status: 'empty' });
  });

  it('reports a rejection as failed', async () => {
    reverseGeocodeAsync.mockRejectedValue(new Error('Geocoder is not running'));

    expect(await geocoder.findAddress(POSITION)).toEqual({ status: 'failed' });
  });
});

describe('findPosition', () => {
  it('returns the position of the match', async () => {
    geocodeAsync.mockResolvedValue([{ latitude: 51.5, longitude: -0.12 }]);

    expect(await geocoder.findPosition('Mill Lane')).toEqual({ status: 'found', value: POSITION });
  });

  it('reports no match as empty', async () => {
    geocodeAsync.mockResolvedValue([]);

    expect(await geocoder.findPosition('Mill Lane')).toEqual({ status: 'empty' });
  });

  it('reports a rejection as failed', async () => {
    geocodeAsync.mockRejectedValue(new Error('Rate limit exceeded'));

    expect(await geocoder.findPosition('Mill Lane')).toEqual({ status: 'failed' });
  });
});
