import { AppState, Platform } from 'react-native';

import { NativeAppLifecycle } from '../NativeAppLifecycle';

function createLifecycle(initialStatus) {
  AppState.currentState = initialStatus;
  return new NativeAppLifecycle();
}

function emitStatuses(statuses) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  for (const status of statuses) listener(status);
}

it('treats a background launch as headless, on Android only', () => {
  expect(createLifecycle('background').getAppState()).toBe(
    Platform.select({ android: 'headless', ios: 'background' }),
  );
});

it('is never headless again once it has been active', () => {
  const lifecycle = createLifecycle('background');

  emitStatuses(['active', 'background']);

  expect(lifecycle.getAppState()).toBe('background');
});

it('treats inactive as foreground', () => {
  expect(createLifecycle('inactive').getAppState()).toBe('foreground');
});

it('notifies listeners only when the state changes', () => {
  const listener = jest.fn();
  createLifecycle('active').subscribeToAppState(listener);

  emitStatuses(['inactive', 'active', 'inactive', 'background', 'active']);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});
