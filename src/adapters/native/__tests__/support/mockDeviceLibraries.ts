// Import this before any adapter. It replaces the libraries that cannot load without a device.
import '@rnmapbox/maps/setup-jest';

import { NativeModules } from 'react-native';

// Both native modules export this constant, but the library's own mock omits it.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    BLUETOOTH_SETTINGS: 'android.settings.BLUETOOTH_SETTINGS',
    LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { HIGH: 'high', MAX: 'max' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
