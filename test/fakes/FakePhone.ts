import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAvatarStorage } from './FakeAvatarStorage';
import { FakeBleAdapter } from './FakeBleAdapter';
import { FakeClock } from './FakeClock';
import { FakeGeocoder, type AddressIndex } from './FakeGeocoder';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeLogger } from './FakeLogger';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePermissionProvider } from './FakePermissionProvider';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSystemUi } from './FakeSystemUi';
import { FakeNotifier } from '../../dev/FakeNotifier';
import type { Adapters } from '../../src/adapters/Adapters';
import type { MapRenderer } from '../../src/adapters/MapRenderer';
import type { SqliteConnection } from '../../src/adapters/SqliteConnection';
import type { Position } from '../../src/utils/geo';

interface FakePhoneOptions<Connection> {
  addressIndex: AddressIndex;
  position: Position;
  sqlite: Connection;
  startTimeMs: number;
  createUuid: () => string;
}

/** All fakes of one phone. Its storage and hardware outlive `terminateApp`. */
export class FakePhone<Connection extends SqliteConnection = SqliteConnection> implements Adapters {
  readonly appVersion = '1.0.0';
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly lifecycle = new FakeAppLifecycle();
  readonly logger = new FakeLogger();
  readonly network = new FakeNetworkMonitor();
  readonly permissions = new FakePermissionProvider();
  readonly photoPicker = new FakePhotoPicker();
  readonly systemUi = new FakeSystemUi();
  readonly avatarStorage: FakeAvatarStorage;
  readonly ble: FakeBleAdapter;
  readonly clock: FakeClock;
  readonly geocoder: FakeGeocoder;
  readonly location: FakeLocationProvider;
  readonly notifier: FakeNotifier;
  readonly sqlite: Connection;
  readonly createUuid: () => string;
  readonly openSqliteConnection = async (): Promise<Connection> => this.sqlite;
  mapRenderer: MapRenderer | null = null;

  constructor({
    addressIndex,
    position,
    sqlite,
    startTimeMs,
    createUuid,
  }: FakePhoneOptions<Connection>) {
    this.sqlite = sqlite;
    this.createUuid = createUuid;
    this.clock = new FakeClock(startTimeMs);
    this.avatarStorage = new FakeAvatarStorage(createUuid);
    this.ble = new FakeBleAdapter(this.clock);
    this.geocoder = new FakeGeocoder(this.network, addressIndex);
    this.location = new FakeLocationProvider(this.clock, position);
    this.notifier = new FakeNotifier(this.clock);
  }

  /** Ends the app's JavaScript runtime: its timers and listeners never run again. */
  terminateApp({ keepsLinks = false } = {}): void {
    this.ble.detachApp({ keepsLinks });
    for (const fake of [this.clock, this.lifecycle, this.location, this.network, this.notifier])
      fake.detachApp();
  }
}
