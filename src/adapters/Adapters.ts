import type { AppLifecycle } from './AppLifecycle';
import type { AvatarStorage } from './AvatarStorage';
import type { BleAdapter } from './BleAdapter';
import type { Clock } from './Clock';
import type { Geocoder } from './Geocoder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { Logger } from './Logger';
import type { MapRenderer } from './MapRenderer';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PermissionProvider } from './PermissionProvider';
import type { PhotoPicker } from './PhotoPicker';
import type { SqliteConnection } from './SqliteConnection';
import type { SystemUi } from './SystemUi';

/** Everything that the app needs from the phone. An entry point hands it to `createServices`. */
export interface Adapters {
  appVersion: string;
  avatarStorage: AvatarStorage;
  ble: BleAdapter;
  clock: Clock;
  geocoder: Geocoder;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  logger: Logger;
  /** Null when the build has no map access token. */
  mapRenderer: MapRenderer | null;
  network: NetworkMonitor;
  notifier: Notifier;
  permissions: PermissionProvider;
  photoPicker: PhotoPicker;
  systemUi: SystemUi;
  createUuid(): string;
  openSqliteConnection(): Promise<SqliteConnection>;
}
