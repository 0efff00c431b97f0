import { FakeClock } from '../../../../test/fakes/FakeClock';
import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { DeadlineScheduler } from '../DeadlineScheduler';
import { TaskRunner } from '../TaskRunner';

function createFrozenScheduler() {
  const clock = new FakeClock(1_000_000);
  clock.areTimersFrozen = true;
  return { clock, scheduler: new DeadlineScheduler(clock, new TaskRunner(new FakeLogger())) };
}

it('runs only due tasks, in the order of their deadlines', async () => {
  const { clock, scheduler } = createFrozenScheduler();
  const completedDelaysMs: number[] = [];
  for (const delayMs of [201, 200, 100])
    scheduler.scheduleTask(delayMs, () => completedDelaysMs.push(delayMs));

  await clock.advanceTime(200);
  scheduler.runDueTasks();

  expect(completedDelaysMs).toEqual([100, 200]);
});

it('does not run a task again when its timer resumes', async () => {
  const { clock, scheduler } = createFrozenScheduler();
  const task = jest.fn();
  scheduler.scheduleTask(100, task);
  await clock.advanceTime(100);
  scheduler.runDueTasks();

  clock.areTimersFrozen = false;
  await clock.advanceTime(100);

  expect(task).toHaveBeenCalledTimes(1);
});

it('skips a due task that an earlier one cancels', async () => {
  const { clock, scheduler } = createFrozenScheduler();
  const task = jest.fn();
  const cancelTask = scheduler.scheduleTask(200, task);
  scheduler.scheduleTask(100, cancelTask);

  await clock.advanceTime(200);
  scheduler.runDueTasks();

  expect(task).not.toHaveBeenCalled();
});

it('runs a repeating task once for all missed intervals', async () => {
  const { clock, scheduler } = createFrozenScheduler();
  const task = jest.fn();
  scheduler.scheduleRepeatingTask(100, task);

  await clock.advanceTime(1000);
  scheduler.runDueTasks();
  scheduler.runDueTasks();

  expect(task).toHaveBeenCalledTimes(1);
});

it('keeps a deadline when the clock is set back', async () => {
  const { clock, scheduler } = createFrozenScheduler();
  const task = jest.fn();
  scheduler.scheduleTask(100, task);

  clock.setWallClock(0);
  scheduler.runDueTasks();
  await clock.advanceTime(100);
  scheduler.runDueTasks();

  expect(task).toHaveBeenCalledTimes(1);
});
