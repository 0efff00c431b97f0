import type { Logger } from '../../adapters/Logger';

export type Task = () => unknown;

/** Runs work that has no caller to report to, so that one failure never stops later work. */
export class TaskRunner {
  constructor(private readonly logger: Logger) {}

  /** Starts `task` synchronously and logs its exception or rejection. Never rejects. */
  async runTask(taskName: string, task: Task): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.logger.logError(`${taskName} failed`, error);
    }
  }

  /** Returns a function that runs each task after the previous one has settled. */
  createSerialQueue(taskName: string): (task: Task) => Promise<void> {
    let lastRun = Promise.resolve();
    return (task) => {
      lastRun = lastRun.then(() => this.runTask(taskName, task));
      return lastRun;
    };
  }
}
