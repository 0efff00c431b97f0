import { count, desc, eq, getTableColumns, inArray, lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from './openDatabase';
import {
  alerts,
  locationRecords,
  trackers,
  type Alert,
  type LocationRecord,
  type NewAlert,
} from './schema';

export interface AlertDetails extends Alert {
  trackerName: string;
  location: Pick<LocationRecord, 'lat' | 'lon' | 'address'> | null;
}

/** The last alert of the previous page. */
export type AlertCursor = Pick<Alert, 'at' | 'id'>;

export class AlertRepository {
  constructor(private readonly database: Database) {}

  /** Returns up to `pageSize` alerts that follow `cursor`, newest first. */
  listAlerts(cursor: AlertCursor | null, pageSize: number): AlertDetails[] {
    const condition = cursor
      ? sql`(${alerts.at}, ${alerts.id}) < (${cursor.at}, ${cursor.id})`
      : undefined;
    return this.selectDetails(condition, pageSize);
  }

  findAlert(id: string): AlertDetails | undefined {
    return this.selectDetails(eq(alerts.id, id), 1)[0];
  }

  listAlertIdsOfRecord(recordId: string): string[] {
    return this.database
      .select({ id: alerts.id })
      .from(alerts)
      .where(eq(alerts.recordId, recordId))
      .all()
      .map((row) => row.id);
  }

  countUnreadAlerts(): number {
    const row = this.database
      .select({ rowCount: count() })
      .from(alerts)
      .where(eq(alerts.read, false))
      .get();
    return row?.rowCount ?? 0;
  }

  insertAlert(alert: NewAlert): Alert {
    return this.database.insert(alerts).values(alert).returning().get();
  }

  updateAlerts(ids: string[], changes: Partial<Pick<Alert, 'read' | 'recordId'>>): void {
    this.database.update(alerts).set(changes).where(inArray(alerts.id, ids)).run();
  }

  markAllAlertsRead(): void {
    this.database.update(alerts).set({ read: true }).where(eq(alerts.read, false)).run();
  }

  /** Deletes up to `batchSize` alerts older than `cutoffMs` and returns their count. */
  deleteAlertsBefore(cutoffMs: number, batchSize: number): number {
    const batch = this.database
      .select({ id: alerts.id })
      .from(alerts)
      .where(lt(alerts.at, cutoffMs))
      .limit(batchSize);
    return this.database.delete(alerts).where(inArray(alerts.id, batch)).run().changes;
  }

  private selectDetails(condition: SQL | undefined, rowLimit: number): AlertDetails[] {
    const { lat, lon, address } = locationRecords;
    return this.database
      .select({
        ...getTableColumns(alerts),
        trackerName: trackers.name,
        location: { lat, lon, address },
      })
      .from(alerts)
      .innerJoin(trackers, eq(trackers.id, alerts.trackerId))
      .leftJoin(locationRecords, eq(locationRecords.id, alerts.recordId))
      .where(condition)
      .orderBy(desc(alerts.at), desc(alerts.id))
      .limit(rowLimit)
      .all();
  }
}
