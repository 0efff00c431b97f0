import { ListenerSet } from './ListenerSet';
import type { NetworkMonitor } from '../../src/adapters/NetworkMonitor';
import type { Unsubscribe } from '../../src/utils/subscription';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emitValue(isOnline);
  }

  detachApp(): void {
    this.listeners.removeAllListeners();
  }
}
