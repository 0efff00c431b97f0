import type { Separation } from '../../db/schema';

/** Decides when a stored separation becomes an alert, and deletes its row in that transaction. */
export interface SeparationRule {
  /** Called for a new or restored separation, and again whenever its `lastContactAt` changes. */
  startWatch(separation: Separation): void;
  /** Has no effect for a tracker without a watch. */
  stopWatch(trackerId: string): void;
}
