import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { NativeLocationProvider } from '../location/NativeLocationProvider';
import { buildLocation } from './support/buildLocation';
import { flushPromises } from './support/flushPromises';

jest.mock('expo-location');

const optionsByTaskName = new Map();
const removeWatcher = jest.fn();

function createProvider(appState = 'foreground') {
  Location.startLocationUpdatesAsync.mockImplementation(async (taskName, options) => {
    if (options.foregroundService && appState !== 'foreground') {
      throw new Error('Foreground service start is not allowed');
    }
    optionsByTaskName.set(taskName, options);
  });
  return new NativeLocationProvider({ getAppState: () => appState }, new FakeLogger());
}

beforeEach(() => {
  jest.clearAllMocks();
  optionsByTaskName.clear();
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async (taskName) =>
    optionsByTaskName.has(taskName),
  );
  Location.stopLocationUpdatesAsync.mockImplementation(async (taskName) => {
    if (!optionsByTaskName.delete(taskName)) throw new Error(`Task ${taskName} not found`);
  });
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeWatcher });
});

describe('background updates', () => {
  it('continue while the phone is stationary', async () => {
    await createProvider().startUpdates('balanced', 'background', jest.fn());

    expect(optionsByTaskName.get('location-balanced')).toMatchObject({
      accuracy: Location.Accuracy.Balanced,
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('add the foreground service to a restored task', async () => {
    optionsByTaskName.set('location-balanced', {});

    await createProvider().startUpdates('balanced', 'background', jest.fn());

    expect(optionsByTaskName.get('location-balanced').foregroundService).toMatchObject({
      notificationTitle: 'Watching your trackers',
    });
  });

  it('start in the background without the foreground service', async () => {
    await createProvider('background').startUpdates('balanced', 'background', jest.fn());

    expect([...optionsByTaskName.keys()]).toEqual(['location-balanced']);
  });

  it('run a burst as a high-accuracy task with no service of its own', async () => {
    await createProvider().startUpdates('burst', 'background', jest.fn());

    const options = optionsByTaskName.get('location-burst');
    expect(options).toMatchObject({ accuracy: Location.Accuracy.High, timeInterval: 5000 });
    expect(options).not.toHaveProperty('foregroundService');
  });

  it('replace a watcher', async () => {
    const provider = createProvider();
    await provider.startUpdates('balanced', 'foreground', jest.fn());

    await provider.startUpdates('balanced', 'background', jest.fn());

    expect(removeWatcher).toHaveBeenCalledTimes(1);
  });
});

describe('foreground updates', () => {
  it('deliver one fix per interval', async () => {
    const onFix = jest.fn();
    await createProvider().startUpdates('balanced', 'foreground', onFix);
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;

    for (const timestamp of [0, 1000, 15_000]) emitLocation(buildLocation({ timestamp }));

    expect(onFix.mock.calls.map(([fix]) => fix.timestampMs)).toEqual([0, 15_000]);
  });

  it('replace a restored task', async () => {
    optionsByTaskName.set('location-balanced', {});

    await createProvider().startUpdates('balanced', 'foreground', jest.fn());

    expect(optionsByTaskName.size).toBe(0);
  });
});

describe('stopUpdates', () => {
  it('stops only the task of its profile', async () => {
    optionsByTaskName.set('location-balanced', {}).set('location-burst', {});

    await createProvider().stopUpdates('burst');

    expect([...optionsByTaskName.keys()]).toEqual(['location-balanced']);
  });

  it('resolves when no task is registered', async () => {
    await expect(createProvider().stopUpdates('balanced')).resolves.toBeUndefined();
  });

  it('registers the balanced task again after a burst, on iOS only', async () => {
    optionsByTaskName.set('location-balanced', {}).set('location-burst', {});

    await createProvider('background').stopUpdates('burst');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    );
  });
});

describe('getCurrentFix', () => {
  it('returns the fix with a whole-millisecond timestamp', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation({ timestamp: 1000.4 }));

    const fix = await createProvider().getCurrentFix();

    expect(fix).toEqual({ lat: 51.5, lon: -0.12, accuracyM: 20, timestampMs: 1000 });
  });

  it('opens no settings dialog', async () => {
    await createProvider().getCurrentFix();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it('returns null when the position is unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    expect(await createProvider().getCurrentFix()).toBeNull();
  });
});

describe('subscribeToHeading', () => {
  it.each([
    [90, [[90]]],
    [360, [[0]]],
    [-1, []],
  ])('reports magHeading %d as %j', (magHeading, expectedCalls) => {
    const listener = jest.fn();
    createProvider().subscribeToHeading(listener);
    const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;

    emitHeading({ magHeading, trueHeading: -1 });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it('removes a watcher that starts after the subscription has ended', async () => {
    const unsubscribe = createProvider().subscribeToHeading(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeWatcher).toHaveBeenCalledTimes(1);
  });

  it('logs the rejection that iOS gives without the permission', async () => {
    Location.watchHeadingAsync.mockRejectedValue(new Error('Permission denied'));
    const logger = new FakeLogger();

    new NativeLocationProvider({}, logger).subscribeToHeading(jest.fn());
    await flushPromises();

    expect(logger.infoEntries).toMatchObject([{ message: 'Heading subscription failed' }]);
  });
});
