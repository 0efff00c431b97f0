import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppState } from '../adapters/AppLifecycle';
import type { BluetoothState } from '../adapters/BleAdapter';
import type { Permissions } from '../adapters/PermissionProvider';

export interface PhoneState {
  appState: AppState;
  bluetoothState: BluetoothState;
  permissions: Permissions;
}

export function createPhoneStore(
  appState: AppState,
  permissions: Permissions,
): StoreApi<PhoneState> {
  return createStore<PhoneState>(() => ({ appState, bluetoothState: 'unknown', permissions }));
}

export function isBluetoothReady({ bluetoothState, permissions }: PhoneState): boolean {
  return bluetoothState === 'on' && permissions.bluetooth === 'granted';
}
