import { eq, sql } from 'drizzle-orm';

import type { Database, PreparedQuery } from './openDatabase';
import { areas, type Area, type NewArea } from './schema';

export class AreaRepository {
  /** Runs on every fix, for each tracker in range. */
  private readonly areasOfTrackerQuery: PreparedQuery<Area>;

  constructor(private readonly database: Database) {
    this.areasOfTrackerQuery = database
      .select()
      .from(areas)
      .where(eq(areas.trackerId, sql.placeholder('trackerId')))
      .orderBy(sql`rowid`)
      .prepare();
  }

  /** Returns the tracker's areas in the order in which they were added. */
  listAreas(trackerId: string): Area[] {
    return this.areasOfTrackerQuery.all({ trackerId });
  }

  /** Returns the safe areas of all trackers. */
  listSafeAreas(): Area[] {
    return this.database.select().from(areas).where(eq(areas.isSafe, true)).all();
  }

  findArea(id: string): Area | undefined {
    return this.database.select().from(areas).where(eq(areas.id, id)).get();
  }

  insertArea(area: NewArea): Area {
    return this.database.insert(areas).values(area).returning().get();
  }

  updateArea(id: string, changes: Partial<Omit<Area, 'id' | 'trackerId'>>): void {
    this.database.update(areas).set(changes).where(eq(areas.id, id)).run();
  }

  deleteArea(id: string): void {
    this.database.delete(areas).where(eq(areas.id, id)).run();
  }
}
