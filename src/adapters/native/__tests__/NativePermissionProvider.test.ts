import './support/mockDeviceLibraries';

import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, checkMultiple, requestMultiple } from 'react-native-permissions';

import { FakeKeyValueStorage } from '../../../../test/fakes/FakeKeyValueStorage';
import { NativePermissionProvider } from '../NativePermissionProvider';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.tagfinch' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const REQUEST_FUNCTIONS = {
  bluetooth: requestMultiple,
  location: Location.requestForegroundPermissionsAsync,
  backgroundLocation: Location.requestBackgroundPermissionsAsync,
  notifications: Notifications.requestPermissionsAsync,
};

let storage;
let provider;

beforeEach(() => {
  jest.clearAllMocks();
  checkMultiple.mockResolvedValue({ bluetooth: 'denied' });
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  storage = new FakeKeyValueStorage();
  provider = new NativePermissionProvider(storage);
});

describe('getPermissions', () => {
  it('reports refused exact alarms on Android only', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);

    expect(await provider.getPermissions()).toMatchObject({
      canScheduleExactAlarms: Platform.OS === 'ios',
    });
  });

  it.each(Object.keys(REQUEST_FUNCTIONS))('shows no %s prompt', async (kind) => {
    await provider.getPermissions();

    expect(REQUEST_FUNCTIONS[kind]).not.toHaveBeenCalled();
  });

  it.each([
    [GRANTED, 'granted'],
    [UNDETERMINED, 'requestable'],
    [DENIED, 'requestable'],
    [{ ...DENIED, canAskAgain: false }, 'blocked'],
  ])('reads %j as %s', async (response, location) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await provider.getPermissions()).toMatchObject({ location });
  });

  it.each([
    [Platform.select({ ios: 'full', android: 'fine' }), true],
    [Platform.select({ ios: 'reduced', android: 'coarse' }), false],
  ])('reads accuracy %s as isLocationPrecise %p', async (accuracy, isLocationPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      ...GRANTED,
      [Platform.OS]: { accuracy },
    });

    expect(await provider.getPermissions()).toMatchObject({
      location: 'granted',
      isLocationPrecise,
    });
  });

  it('reports that Location is switched off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await provider.getPermissions()).toMatchObject({ isLocationServiceOn: false });
  });
});

describe('requestPermission', () => {
  it.each(Object.keys(REQUEST_FUNCTIONS))('shows the %s prompt', async (kind) => {
    await provider.requestPermission(kind);

    expect(REQUEST_FUNCTIONS[kind]).toHaveBeenCalledTimes(1);
  });

  it('does not request "always" when "while in use" is refused', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    await provider.requestPermission('backgroundLocation');

    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('keeps a refused "always" blocked after a relaunch, on iOS only', async () => {
    await provider.requestPermission('backgroundLocation');

    const { backgroundLocation } = await new NativePermissionProvider(storage).getPermissions();

    expect(backgroundLocation).toBe(Platform.select({ ios: 'blocked', android: 'requestable' }));
  });

  it.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ])('after a blocked Bluetooth request, reads %s as %s', async (checkStatus, bluetooth) => {
    requestMultiple.mockResolvedValueOnce({ bluetooth: 'blocked' });
    await provider.requestPermission('bluetooth');

    checkMultiple.mockResolvedValue({ bluetooth: checkStatus });

    expect(await provider.getPermissions()).toMatchObject({ bluetooth });
  });
});

describe('openSettings', () => {
  it.each(
    Platform.select({ ios: ['app', 'bluetooth', 'location', 'notifications'], android: ['app'] }),
  )('opens the app page for %s', async (page) => {
    await provider.openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it.each([
      ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
      ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
      ['notifications', 'android.settings.APP_NOTIFICATION_SETTINGS'],
    ])('opens the %s page with %s', async (page, action) => {
      await provider.openSettings(page);

      expect(startActivityAsync).toHaveBeenCalledWith(action, {
        extra: { 'android.provider.extra.APP_PACKAGE': 'app.tagfinch' },
      });
    });

    it('starts one activity for a double tap', async () => {
      await Promise.all([provider.openSettings('bluetooth'), provider.openSettings('bluetooth')]);

      expect(startActivityAsync).toHaveBeenCalledTimes(1);
    });
  }
});
