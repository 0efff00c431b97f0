import type { Unsubscribe } from '../utils/subscription';

export interface NetworkMonitor {
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
