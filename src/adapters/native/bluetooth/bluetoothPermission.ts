import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionStatus } from '../../PermissionProvider';

const ANDROID_12_API_LEVEL = 31;

function listSystemPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [PERMISSIONS.IOS.BLUETOOTH];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

/** `unavailable` counts as granted, so that the Bluetooth state reports the missing radio. */
function combineStatuses(statusesByPermission: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(statusesByPermission);
  if (statuses.includes('blocked')) return 'blocked';
  return statuses.includes('denied') ? 'requestable' : 'granted';
}

/** Shows no prompt. On Android the result is never `blocked`: only a request reveals that. */
export async function getBluetoothPermission(): Promise<PermissionStatus> {
  return combineStatuses(await checkMultiple(listSystemPermissions()));
}

export async function requestBluetoothPermission(): Promise<PermissionStatus> {
  return combineStatuses(await requestMultiple(listSystemPermissions()));
}
