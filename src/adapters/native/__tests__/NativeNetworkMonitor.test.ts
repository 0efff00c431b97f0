import { addNetworkStateListener } from 'expo-network';

import { NativeNetworkMonitor } from '../NativeNetworkMonitor';

jest.mock('expo-network');

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])('reports %j as isOnline %p', (networkState, isOnline) => {
  const listener = jest.fn();
  new NativeNetworkMonitor().subscribeToConnectivity(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  emitNetworkState(networkState);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
