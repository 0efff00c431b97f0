import { addNetworkStateListener } from 'expo-network';

import type { Unsubscribe } from '../../utils/subscription';
import type { NetworkMonitor } from '../NetworkMonitor';

export class NativeNetworkMonitor implements NetworkMonitor {
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    // iOS reports any connected network as reachable, so a lookup can still fail afterwards.
    const subscription = addNetworkStateListener(({ isInternetReachable }) =>
      listener(isInternetReachable === true),
    );
    return () => subscription.remove();
  }
}
