import { eq } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { separations, type NewSeparation, type Separation } from './schema';

type SeparationChanges = Partial<Omit<Separation, 'id' | 'kind' | 'trackerId'>>;

export class SeparationRepository {
  constructor(private readonly database: Database) {}

  listSeparations(): Separation[] {
    return this.database.select().from(separations).all();
  }

  findSeparationOfTracker(trackerId: string): Separation | undefined {
    return this.database
      .select()
      .from(separations)
      .where(eq(separations.trackerId, trackerId))
      .get();
  }

  insertSeparation(separation: NewSeparation): Separation {
    return this.database.insert(separations).values(separation).returning().get();
  }

  updateSeparation(id: string, changes: SeparationChanges): void {
    this.database.update(separations).set(changes).where(eq(separations.id, id)).run();
  }

  deleteSeparationOfTracker(trackerId: string): void {
    this.database.delete(separations).where(eq(separations.trackerId, trackerId)).run();
  }
}
