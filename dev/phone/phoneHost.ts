import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { createMapRenderer } from '../../src/adapters/native/map/createMapRenderer';
import { NativeLogger } from '../../src/adapters/native/NativeLogger';
import { NativePhotoPicker } from '../../src/adapters/native/NativePhotoPicker';
import { NativeSqliteConnection } from '../../src/adapters/native/NativeSqliteConnection';
import type { HostDatabase, SimulatorHost } from '../SimulatorHost';

/** Both entry points run in one development build, so simulated trackers get their own file. */
const DATABASE_NAME = 'tagfinch-simulator.db';

let database = openDatabaseSync(DATABASE_NAME);

async function openDatabase({ isReset }: { isReset: boolean }): Promise<HostDatabase> {
  if (isReset) {
    database.closeSync();
    deleteDatabaseSync(DATABASE_NAME);
    database = openDatabaseSync(DATABASE_NAME);
  }
  return { connection: new NativeSqliteConnection(database) };
}

export const host: SimulatorHost = {
  mapRenderer: createMapRenderer(new NativeLogger()),
  photoPicker: new NativePhotoPicker(),
  openDatabase,
};
