import { AlertRepository } from './AlertRepository';
import { AreaRepository } from './AreaRepository';
import type { Database } from './openDatabase';
import { RecordRepository } from './RecordRepository';
import { SeparationRepository } from './SeparationRepository';
import { SettingsRepository } from './SettingsRepository';
import { TrackerRepository } from './TrackerRepository';

export interface Repositories {
  alerts: AlertRepository;
  areas: AreaRepository;
  records: RecordRepository;
  separations: SeparationRepository;
  settings: SettingsRepository;
  trackers: TrackerRepository;
  /** Commits every repository call in the synchronous `callback`, or none. Does not nest. */
  runTransaction<Value>(callback: () => Value): Value;
}

export function createRepositories(database: Database): Repositories {
  return {
    alerts: new AlertRepository(database),
    areas: new AreaRepository(database),
    records: new RecordRepository(database),
    separations: new SeparationRepository(database),
    settings: new SettingsRepository(database),
    trackers: new TrackerRepository(database),
    runTransaction: (callback) => database.transaction(callback),
  };
}
