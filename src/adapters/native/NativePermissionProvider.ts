import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import type { KeyValueStorage } from '../KeyValueStorage';
import type {
  PermissionKind,
  PermissionProvider,
  Permissions,
  PermissionStatus,
  SettingsPage,
} from '../PermissionProvider';
import {
  getBluetoothPermission,
  requestBluetoothPermission,
} from './bluetooth/bluetoothPermission';

const ANDROID_SETTINGS_ACTIONS = {
  alarms: ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
  notifications: ActivityAction.APP_NOTIFICATION_SETTINGS,
};

function convertToStatus({ status, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function getBlockedStorageKey(kind: PermissionKind): string {
  return `isPromptBlocked.${kind}`;
}

export class NativePermissionProvider implements PermissionProvider {
  private isSettingsActivityOpen = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async getPermissions(): Promise<Permissions> {
    const [bluetooth, location, backgroundLocation, notifications, isLocationServiceOn] =
      await Promise.all([
        getBluetoothPermission(),
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync().then(convertToStatus),
        Notifications.getPermissionsAsync().then(convertToStatus),
        Location.hasServicesEnabledAsync(),
      ]);
    return {
      bluetooth: await this.applyStoredBlock('bluetooth', bluetooth),
      location: convertToStatus(location),
      backgroundLocation: await this.applyStoredBlock('backgroundLocation', backgroundLocation),
      notifications,
      isLocationPrecise: location.android?.accuracy === 'fine' || location.ios?.accuracy === 'full',
      isLocationServiceOn,
      canScheduleExactAlarms: Platform.OS === 'ios' || (await canScheduleExactAlarms()),
    };
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    switch (kind) {
      case 'bluetooth':
        if ((await requestBluetoothPermission()) === 'blocked') await this.storeBlock(kind);
        break;
      case 'location':
        await Location.requestForegroundPermissionsAsync();
        break;
      case 'backgroundLocation':
        await this.requestBackgroundLocation();
        break;
      case 'notifications':
        await Notifications.requestPermissionsAsync();
        break;
    }
  }

  async openSettings(page: SettingsPage): Promise<void> {
    // iOS lets an app open only its own page.
    if (Platform.OS === 'ios' || page === 'app') return Linking.openSettings();
    // `startActivityAsync` throws until the user has returned from the previous activity.
    if (this.isSettingsActivityOpen) return;
    this.isSettingsActivityOpen = true;
    const packageName = Constants.expoConfig?.android?.package;
    try {
      await startActivityAsync(ANDROID_SETTINGS_ACTIONS[page], {
        data: page === 'alarms' ? `package:${packageName}` : undefined,
        extra: { 'android.provider.extra.APP_PACKAGE': packageName },
      });
    } finally {
      this.isSettingsActivityOpen = false;
    }
  }

  /** Both platforms offer "always" only as an upgrade from "while in use". */
  private async requestBackgroundLocation(): Promise<void> {
    const hasForegroundPermission =
      (await Location.getForegroundPermissionsAsync()).granted ||
      (await Location.requestForegroundPermissionsAsync()).granted;
    if (!hasForegroundPermission) return;
    await Location.requestBackgroundPermissionsAsync();
    // iOS shows this prompt once per installation.
    if (Platform.OS === 'ios') await this.storeBlock('backgroundLocation');
  }

  /** Stores that the prompt for `kind` no longer appears, which a status check cannot detect. */
  private storeBlock(kind: PermissionKind): Promise<void> {
    return this.storage.setItem(getBlockedStorageKey(kind), 'true');
  }

  private async applyStoredBlock(
    kind: PermissionKind,
    status: PermissionStatus,
  ): Promise<PermissionStatus> {
    if (status !== 'requestable') return status;
    return (await this.storage.getItem(getBlockedStorageKey(kind))) ? 'blocked' : status;
  }
}
