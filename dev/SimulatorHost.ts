import type { MapRenderer } from '../src/adapters/MapRenderer';
import type { PhotoPicker } from '../src/adapters/PhotoPicker';
import type { SqliteConnection } from '../src/adapters/SqliteConnection';

export interface HostDatabase {
  connection: SqliteConnection;
  /** Present for a database that lives in memory. */
  saveChanges?(): Promise<void>;
}

/** The parts of the simulator that differ between a browser and a phone. */
export interface SimulatorHost {
  mapRenderer: MapRenderer | null;
  photoPicker: PhotoPicker;
  openDatabase(options: { isReset: boolean }): Promise<HostDatabase>;
  takeScenarioName?(): string | null;
}
