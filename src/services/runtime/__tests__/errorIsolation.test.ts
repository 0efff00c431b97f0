import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { EventBus } from '../EventBus';
import { TaskRunner } from '../TaskRunner';

const error = new Error('Injected failure');

it('logs a listener that throws and still calls the next one', () => {
  const logger = new FakeLogger();
  const events = new EventBus(new TaskRunner(logger));
  const nextListener = jest.fn();
  events.addListener('scanFailed', () => {
    throw error;
  });
  events.addListener('scanFailed', nextListener);

  events.emitEvent('scanFailed');

  expect(nextListener).toHaveBeenCalledTimes(1);
  expect(logger.errorEntries).toEqual([{ message: 'scanFailed listener failed', error }]);
});

it('logs a queued task that rejects and still runs the next one', async () => {
  const logger = new FakeLogger();
  const enqueueTask = new TaskRunner(logger).createSerialQueue('Update');
  const nextTask = jest.fn();

  void enqueueTask(() => Promise.reject(error));
  await enqueueTask(nextTask);

  expect(nextTask).toHaveBeenCalledTimes(1);
  expect(logger.errorEntries).toEqual([{ message: 'Update failed', error }]);
});
