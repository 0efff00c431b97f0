import type { Task, TaskRunner } from './TaskRunner';
import type { Clock } from '../../adapters/Clock';
import type { Unsubscribe } from '../../utils/subscription';

interface Deadline {
  dueAtMs: number;
  task: Task;
  cancelTimer: Unsubscribe;
}

/**
 * Time rules that hold while timers are frozen. A task runs when its timer fires or when
 * `runDueTasks` finds its deadline passed, and every adapter event calls `runDueTasks` first.
 */
export class DeadlineScheduler {
  private readonly deadlines = new Set<Deadline>();
  private lastWallClockMs = 0;
  private rollbackTotalMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly tasks: TaskRunner,
  ) {}

  /**
   * Returns wall-clock time with backward jumps removed, for measuring durations.
   * `performance.now()` is unsuitable because it stops while the phone sleeps.
   */
  getMonotonicMs(): number {
    const nowMs = this.clock.getNowMs();
    this.rollbackTotalMs += Math.max(0, this.lastWallClockMs - nowMs);
    this.lastWallClockMs = nowMs;
    return nowMs + this.rollbackTotalMs;
  }

  scheduleTask(delayMs: number, task: Task): Unsubscribe {
    const deadline: Deadline = {
      dueAtMs: this.getMonotonicMs() + delayMs,
      task,
      cancelTimer: this.clock.startTimer(delayMs, () => this.runDeadline(deadline)),
    };
    this.deadlines.add(deadline);
    return () => {
      deadline.cancelTimer();
      this.deadlines.delete(deadline);
    };
  }

  /** Runs `task` every `intervalMs`. Intervals that pass without run time are skipped. */
  scheduleRepeatingTask(intervalMs: number, task: Task): Unsubscribe {
    const runAndReschedule = (): unknown => {
      cancelNextRun = this.scheduleTask(intervalMs, runAndReschedule);
      return task();
    };
    let cancelNextRun = this.scheduleTask(intervalMs, runAndReschedule);
    return () => cancelNextRun();
  }

  /** Settles as `promise` does, or resolves with `timeoutValue` after `timeoutMs`. */
  applyTimeout<Value>(
    promise: Promise<Value>,
    timeoutMs: number,
    timeoutValue: Value,
  ): Promise<Value> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.scheduleTask(timeoutMs, () => resolve(timeoutValue));
      promise.finally(cancelTimeout).then(resolve, reject);
    });
  }

  runDueTasks(): void {
    const nowMs = this.getMonotonicMs();
    [...this.deadlines]
      .filter((deadline) => deadline.dueAtMs <= nowMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)
      .forEach((deadline) => this.runDeadline(deadline));
  }

  private runDeadline(deadline: Deadline): void {
    // An earlier task of the same `runDueTasks` call may have cancelled `deadline`.
    if (!this.deadlines.delete(deadline)) return;
    deadline.cancelTimer();
    void this.tasks.runTask('Scheduled task', deadline.task);
  }
}
