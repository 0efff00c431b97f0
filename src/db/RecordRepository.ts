import { and, between, desc, eq, inArray, isNull, lt } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { locationRecords as records, type LocationRecord, type NewLocationRecord } from './schema';

type RecordChanges = Partial<Pick<LocationRecord, 'address' | 'emptyLookupCount' | 'confirmedAt'>>;

export class RecordRepository {
  constructor(private readonly database: Database) {}

  findRecord(id: string): LocationRecord | undefined {
    return this.database.select().from(records).where(eq(records.id, id)).get();
  }

  findNewestRecord(trackerId: string): LocationRecord | undefined {
    return this.database
      .select()
      .from(records)
      .where(eq(records.trackerId, trackerId))
      .orderBy(desc(records.sequence))
      .limit(1)
      .get();
  }

  /** Returns the newest record below both exclusive limits that has no address. */
  findRecordWithoutAddress(
    sequenceLimit: number,
    emptyLookupLimit: number,
  ): LocationRecord | undefined {
    return this.database
      .select()
      .from(records)
      .where(
        and(
          isNull(records.address),
          lt(records.sequence, sequenceLimit),
          lt(records.emptyLookupCount, emptyLookupLimit),
        ),
      )
      .orderBy(desc(records.sequence))
      .limit(1)
      .get();
  }

  /** Returns the records of `localDate`, oldest first. */
  listRecordsOnDate(trackerId: string, localDate: string): LocationRecord[] {
    return this.database
      .select()
      .from(records)
      .where(and(eq(records.trackerId, trackerId), eq(records.localDate, localDate)))
      .orderBy(records.sequence)
      .all();
  }

  /** Returns the dates from `firstDate` to `lastDate`, inclusive, that have a record. */
  listDatesWithRecords(trackerId: string, firstDate: string, lastDate: string): string[] {
    return this.database
      .selectDistinct({ localDate: records.localDate })
      .from(records)
      .where(and(eq(records.trackerId, trackerId), between(records.localDate, firstDate, lastDate)))
      .all()
      .map((row) => row.localDate);
  }

  insertRecord(record: NewLocationRecord): LocationRecord {
    return this.database.insert(records).values(record).returning().get();
  }

  updateRecord(id: string, changes: RecordChanges): void {
    this.database.update(records).set(changes).where(eq(records.id, id)).run();
  }

  deleteRecord(id: string): void {
    this.database.delete(records).where(eq(records.id, id)).run();
  }

  /** Deletes up to `batchSize` records last confirmed before `cutoffMs` and returns their count. */
  deleteRecordsBefore(cutoffMs: number, batchSize: number): number {
    const batch = this.database
      .select({ sequence: records.sequence })
      .from(records)
      .where(and(lt(records.recordedAt, cutoffMs), lt(records.confirmedAt, cutoffMs)))
      .limit(batchSize);
    return this.database.delete(records).where(inArray(records.sequence, batch)).run().changes;
  }
}
