import type { Database } from './openDatabase';
import { settings, type StoredSettings } from './schema';

const ROW_ID = 1;

export class SettingsRepository {
  constructor(private readonly database: Database) {}

  /** Inserts the row with the schema's defaults on the first call. */
  getSettings(): StoredSettings {
    const { retentionDays, notificationsOn, appearance } =
      this.database.select().from(settings).get() ??
      this.database.insert(settings).values({ id: ROW_ID }).returning().get();
    return { retentionDays, notificationsOn, appearance };
  }

  updateSettings(changes: Partial<StoredSettings>): void {
    this.database
      .insert(settings)
      .values({ id: ROW_ID, ...changes })
      .onConflictDoUpdate({ target: settings.id, set: changes })
      .run();
  }
}
