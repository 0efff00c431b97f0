import { ListenerSet } from './ListenerSet';
import type { AppLifecycle, AppState } from '../../src/adapters/AppLifecycle';
import type { Unsubscribe } from '../../src/utils/subscription';

export class FakeAppLifecycle implements AppLifecycle {
  private appState: AppState = 'foreground';
  private readonly listeners = new ListenerSet<AppState>();

  getAppState(): AppState {
    return this.appState;
  }

  subscribeToAppState(listener: (appState: AppState) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setAppState(appState: AppState): void {
    this.appState = appState;
    this.listeners.emitValue(appState);
  }

  detachApp(): void {
    this.listeners.removeAllListeners();
  }
}
