import type { Clock } from '../../src/adapters/Clock';
import type { Unsubscribe } from '../../src/utils/subscription';

/** Exceeds the longest promise chain that one event starts in the services. */
const MICROTASK_FLUSH_COUNT = 200;

interface Timer {
  dueAtMs: number;
  isAppTimer: boolean;
  callback: () => void;
}

async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) await Promise.resolve();
}

/** A clock that moves only in `advanceTime`. It also drives the other fakes. */
export class FakeClock implements Clock {
  /** Freezes the app's timers, as Android does in the background. Hardware timers still run. */
  areTimersFrozen = false;
  utcOffsetMinutes = 0;
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startTimeMs: number) {}

  getNowMs(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  /** Changes the wall clock, as the user can. Timers are unaffected. */
  setWallClock(nowMs: number): void {
    this.startTimeMs = nowMs - this.elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    return this.addTimer({ dueAtMs: this.elapsedMs + delayMs, isAppTimer: true, callback });
  }

  startHardwareTimer(delayMs: number, callback: () => void): Unsubscribe {
    return this.addTimer({ dueAtMs: this.elapsedMs + delayMs, isAppTimer: false, callback });
  }

  startHardwareInterval(intervalMs: number, callback: () => void): Unsubscribe {
    const runAndRestart = (): void => {
      cancelTimer = this.startHardwareTimer(intervalMs, runAndRestart);
      callback();
    };
    let cancelTimer = this.startHardwareTimer(intervalMs, runAndRestart);
    return () => cancelTimer();
  }

  /** Runs each timer that falls due, in order, and lets promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.timers.delete(timer);
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueAtMs);
      timer.callback();
      await flushMicrotasks();
    }
    this.elapsedMs = Math.max(this.elapsedMs, endMs);
  }

  detachApp(): void {
    for (const timer of this.timers) if (timer.isAppTimer) this.timers.delete(timer);
  }

  private addTimer(timer: Timer): Unsubscribe {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findNextTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueAtMs <= endMs && !(timer.isAppTimer && this.areTimersFrozen))
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }
}
