import { AppState as SystemAppState, Platform, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../utils/subscription';
import type { AppLifecycle, AppState } from '../AppLifecycle';

/** iOS is `inactive` behind a system prompt or Control Centre, where the app is still visible. */
function computeAppState(status: AppStateStatus, previousState: AppState): AppState {
  if (status === 'active' || status === 'inactive') return 'foreground';
  return previousState === 'headless' ? 'headless' : 'background';
}

export class NativeAppLifecycle implements AppLifecycle {
  private readonly store = createStore<AppState>(() =>
    computeAppState(
      SystemAppState.currentState,
      Platform.OS === 'android' ? 'headless' : 'background',
    ),
  );

  constructor() {
    SystemAppState.addEventListener('change', (status) =>
      this.store.setState(computeAppState(status, this.store.getState())),
    );
  }

  getAppState(): AppState {
    return this.store.getState();
  }

  subscribeToAppState(listener: (appState: AppState) => void): Unsubscribe {
    return this.store.subscribe((appState) => listener(appState));
  }
}
