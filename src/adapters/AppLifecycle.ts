import type { Unsubscribe } from '../utils/subscription';

/** `headless` is an Android runtime that was started for a task and ends seconds after it. */
export type AppState = 'foreground' | 'background' | 'headless';

export interface AppLifecycle {
  getAppState(): AppState;
  subscribeToAppState(listener: (appState: AppState) => void): Unsubscribe;
}
