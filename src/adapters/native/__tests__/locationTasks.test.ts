import { defineTask } from 'expo-task-manager';

import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { defineLocationTasks } from '../location/locationTasks';
import { buildLocation } from './support/buildLocation';
import { flushPromises } from './support/flushPromises';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineExecutor(taskName, processFixes) {
  defineLocationTasks(new FakeLogger(), processFixes);
  return new Map(defineTask.mock.calls).get(taskName);
}

it.each([
  ['location-balanced', [0, 15_000]],
  ['location-burst', [0, 5000, 15_000]],
])('throttles the fixes of %s to %j', async (taskName, expectedTimestamps) => {
  const processFixes = jest.fn();
  const locations = [0, 1000, 5000, 15_000].map((timestamp) => buildLocation({ timestamp }));

  await defineExecutor(taskName, processFixes)({ data: { locations }, error: null });

  const [fixes] = processFixes.mock.lastCall;
  expect(fixes.map((fix) => fix.timestampMs)).toEqual(expectedTimestamps);
});

it('keeps the task pending while the fixes are processed', async () => {
  const executeTask = defineExecutor('location-balanced', () => new Promise(() => undefined));
  const onFinish = jest.fn();

  executeTask({ data: { locations: [buildLocation()] }, error: null }).then(onFinish);
  await flushPromises();

  expect(onFinish).not.toHaveBeenCalled();
});

it('processes nothing when the system reports an error without data', async () => {
  const processFixes = jest.fn();
  const executeTask = defineExecutor('location-balanced', processFixes);

  await executeTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(processFixes).not.toHaveBeenCalled();
});
