import { bleModule, createBleAdapter } from './support/bleSetup';
import { expandUuid, HARDWARE_ID } from './support/FakeBleModule';
import { flushPromises } from './support/flushPromises';

const SCAN_START_FAILED = 600;

async function startScan(adapter = createBleAdapter(), mode = 'low_latency') {
  const listener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  await adapter.startScan(mode, listener);
  return listener;
}

describe('state', () => {
  it('creates no native client, and so no iOS prompt, before the first use', () => {
    createBleAdapter();

    expect(bleModule.createClient).not.toHaveBeenCalled();
  });

  it('creates the client with a restoration identifier', () => {
    createBleAdapter().subscribeToState(jest.fn());

    expect(bleModule.createClient.mock.calls).toEqual([['tagfinch-central']]);
  });

  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'unknown'],
    ['Unknown', 'unknown'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('reports the current state %s as %s', async (nativeState, expectedState) => {
    bleModule.bluetoothState = nativeState;
    const listener = jest.fn();

    createBleAdapter().subscribeToState(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[expectedState]]);
  });

  it('reports changes until the subscription ends', async () => {
    const listener = jest.fn();
    const unsubscribe = createBleAdapter().subscribeToState(listener);
    await flushPromises();

    bleModule.emitState('PoweredOff');
    unsubscribe();
    bleModule.emitState('PoweredOn');

    expect(listener.mock.calls).toEqual([['on'], ['off']]);
  });
});

describe('scan', () => {
  it.each([
    ['low_power', 0],
    ['low_latency', 2],
  ])('starts a filtered %s scan that repeats sightings', async (mode, scanMode) => {
    await startScan(createBleAdapter(), mode);

    expect(bleModule.startDeviceScan).toHaveBeenCalledWith(
      ['1802', '1803', 'ffe0'].map(expandUuid),
      { scanMode, allowDuplicates: true },
    );
  });

  it.each([
    [{ localName: 'iTAG            ' }, 'iTAG'],
    [{ name: 'iTAG\0\0' }, 'iTAG'],
    [{ localName: 'Advertised', name: 'Cached' }, 'Advertised'],
    [{ localName: '   ' }, null],
    [{}, null],
  ])('reads the name in %j as %p', async (fields, name) => {
    const { onAdvertisement } = await startScan();

    bleModule.emitAdvertisement(fields);

    expect(onAdvertisement).toHaveBeenCalledWith({ hardwareId: HARDWARE_ID, name, rssiDbm: -60 });
  });

  it('reports a sighting whose RSSI is 127', async () => {
    const { onAdvertisement } = await startScan();

    bleModule.emitAdvertisement({ rssi: 127 });

    expect(onAdvertisement).toHaveBeenCalledWith(expect.objectContaining({ rssiDbm: 127 }));
  });

  it('reports an error that arrives after the start has resolved', async () => {
    const { onError } = await startScan();

    bleModule.emitScanError(SCAN_START_FAILED);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 600 }));
  });

  it('removes the listener of a failed scan when the next scan starts', async () => {
    const adapter = createBleAdapter();
    const failedScan = await startScan(adapter);
    bleModule.emitScanError(SCAN_START_FAILED);

    const nextScan = await startScan(adapter);
    bleModule.emitAdvertisement();

    expect(failedScan.onAdvertisement).not.toHaveBeenCalled();
    expect(nextScan.onAdvertisement).toHaveBeenCalledTimes(1);
  });
});
