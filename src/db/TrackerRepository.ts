import { desc, eq, sql } from 'drizzle-orm';

import type { Database, PreparedQuery } from './openDatabase';
import {
  locationRecords,
  trackers,
  type LocationRecord,
  type NewTracker,
  type Tracker,
} from './schema';

export interface TrackerWithLocation extends Tracker {
  lastLocation: LocationRecord | null;
}

export class TrackerRepository {
  /** Runs after every record, address and stored sighting. */
  private readonly trackersQuery: PreparedQuery<{
    tracker: Tracker;
    lastLocation: LocationRecord | null;
  }>;

  constructor(private readonly database: Database) {
    this.trackersQuery = database
      .select({ tracker: trackers, lastLocation: locationRecords })
      .from(trackers)
      .leftJoin(locationRecords, eq(locationRecords.id, trackers.lastLocationId))
      .orderBy(sql`${trackers}.rowid`)
      .prepare();
  }

  /** Returns the trackers in the order in which they were paired. */
  listTrackers(): TrackerWithLocation[] {
    return this.trackersQuery
      .all()
      .map(({ tracker, lastLocation }) => ({ ...tracker, lastLocation }));
  }

  findTracker(id: string): Tracker | undefined {
    return this.database.select().from(trackers).where(eq(trackers.id, id)).get();
  }

  insertTracker(tracker: NewTracker): Tracker {
    return this.database.insert(trackers).values(tracker).returning().get();
  }

  updateTracker(id: string, changes: Partial<Omit<Tracker, 'id'>>): void {
    this.database.update(trackers).set(changes).where(eq(trackers.id, id)).run();
  }

  /** Points `lastLocationId` at the tracker's newest record, or at null when it has none. */
  refreshLastLocation(id: string): void {
    const newestRecordId = this.database
      .select({ id: locationRecords.id })
      .from(locationRecords)
      .where(eq(locationRecords.trackerId, id))
      .orderBy(desc(locationRecords.sequence))
      .limit(1);
    this.database
      .update(trackers)
      .set({ lastLocationId: sql`${newestRecordId}` })
      .where(eq(trackers.id, id))
      .run();
  }

  /** Foreign keys delete the tracker's rows in every other table within the same statement. */
  deleteTracker(id: string): void {
    this.database.delete(trackers).where(eq(trackers.id, id)).run();
  }
}
