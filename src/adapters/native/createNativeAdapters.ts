import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';

import type { Adapters } from '../Adapters';
import { NativeBleAdapter } from './bluetooth/NativeBleAdapter';
import { NativeGeocoder } from './location/NativeGeocoder';
import { NativeLocationProvider } from './location/NativeLocationProvider';
import { createMapRenderer } from './map/createMapRenderer';
import { NativeAppLifecycle } from './NativeAppLifecycle';
import { NativeAvatarStorage } from './NativeAvatarStorage';
import { NativeClock } from './NativeClock';
import { NativeLogger } from './NativeLogger';
import { NativeNetworkMonitor } from './NativeNetworkMonitor';
import { NativeNotifier } from './NativeNotifier';
import { NativePermissionProvider } from './NativePermissionProvider';
import { NativePhotoPicker } from './NativePhotoPicker';
import { NativeSqliteConnection } from './NativeSqliteConnection';
import { NativeSystemUi } from './NativeSystemUi';

const DATABASE_NAME = 'tagfinch.db';

/** Call once per JavaScript runtime. It shows no prompt and needs no activity. */
export function createNativeAdapters(): Adapters {
  const logger = new NativeLogger();
  const lifecycle = new NativeAppLifecycle();
  let connection: NativeSqliteConnection | undefined;
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    avatarStorage: new NativeAvatarStorage(),
    ble: new NativeBleAdapter(logger),
    clock: new NativeClock(),
    geocoder: new NativeGeocoder(logger),
    keyValueStorage: AsyncStorage,
    lifecycle,
    location: new NativeLocationProvider(lifecycle, logger),
    logger,
    mapRenderer: createMapRenderer(logger),
    network: new NativeNetworkMonitor(),
    notifier: new NativeNotifier(AsyncStorage, logger),
    permissions: new NativePermissionProvider(AsyncStorage),
    photoPicker: new NativePhotoPicker(),
    systemUi: new NativeSystemUi(logger),
    createUuid: randomUUID,
    // A retried startup gets the same connection.
    openSqliteConnection: async () =>
      (connection ??= new NativeSqliteConnection(openDatabaseSync(DATABASE_NAME))),
  };
}
