import { NativeModules } from 'react-native';

import { FakeBleModule, HARDWARE_ID } from './FakeBleModule';
import { FakeLogger } from '../../../../../test/fakes/FakeLogger';

export const bleModule = new FakeBleModule();

// The library reads its native module when it loads.
NativeModules.BlePlx = bleModule;
const { BleManager } = jest.requireActual('react-native-ble-plx');
const { NativeBleAdapter } = jest.requireActual('../../bluetooth/NativeBleAdapter');

afterEach(async () => {
  await new BleManager().destroy();
  Object.assign(bleModule, new FakeBleModule());
});

export function createBleAdapter() {
  return new NativeBleAdapter(new FakeLogger());
}

export function createLinkListener() {
  return { onLinkLoss: jest.fn(), onButtonPress: jest.fn() };
}

export async function connectTag(characteristics = bleModule.characteristics) {
  bleModule.characteristics = characteristics;
  const adapter = createBleAdapter();
  const listener = createLinkListener();
  const link = await adapter.connectTag(HARDWARE_ID, 'direct', listener);
  return { adapter, listener, link };
}
