import type { Unsubscribe } from '../utils/subscription';

export interface Clock {
  /** Wall-clock time, which the user can set backwards. */
  getNowMs(): number;
  getUtcOffsetMinutes(atMs: number): number;
  /** Timers freeze in the background. Services use `DeadlineScheduler` instead. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
