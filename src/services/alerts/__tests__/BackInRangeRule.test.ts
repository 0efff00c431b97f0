import {
  listAlertKinds,
  moveTagIntoRange,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
} from './alertTestSupport';
import {
  runHeadlessTask,
  listAlerts,
  restartServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';

const AWAITED_TRACKER = { tag: { isInRange: false }, tracker: { isBackInRangeAlertOn: true } };

it('raises no alert while the tag is absent, also after a restart', async () => {
  const { phone } = await startWithTracker(AWAITED_TRACKER);

  const services = await restartServices(phone);
  await phone.clock.advanceTime(5 * MINUTE_MS);

  expect(listAlertKinds(services)).toEqual([]);
});

it.each([
  { contact: 'connects', moveTag: moveTagIntoRange },
  { contact: 'is only heard', moveTag: moveTagToEdgeOfRange },
])('notifies when the tag $contact', async ({ moveTag }) => {
  const { phone, tag } = await startWithTracker(AWAITED_TRACKER);

  moveTag(phone, tag);
  await phone.clock.advanceTime(20 * SECOND_MS);

  expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys is back in range' }]);
});

it('notifies when a headless run hears the tag', async () => {
  const { phone, tag } = await startWithTracker(AWAITED_TRACKER);
  phone.terminateApp();
  moveTagIntoRange(phone, tag);

  await runHeadlessTask(phone);

  expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys is back in range' }]);
});

it('refers to the record of the return', async () => {
  const { phone, services, tag } = await startWithTracker(AWAITED_TRACKER);

  moveTagIntoRange(phone, tag);
  await phone.clock.advanceTime(20 * SECOND_MS);

  expect(listAlerts(services)).toMatchObject([
    { location: { address: '14 Market Street, Alderport' } },
  ]);
});

it('switches itself off, so a second return raises no alert', async () => {
  const { phone, services, tag, tracker } = await startWithTracker(AWAITED_TRACKER);

  for (const moveTag of [moveTagIntoRange, moveTagOutOfRange, moveTagIntoRange]) {
    moveTag(phone, tag);
    await phone.clock.advanceTime(2 * MINUTE_MS);
  }

  expect(services.trackerCache.findById(tracker.id)?.isBackInRangeAlertOn).toBe(false);
  expect(listAlertKinds(services)).toEqual(['back_in_range']);
});

it('stays on when the alert write fails', async () => {
  const { phone, services, tag, tracker } = await startWithTracker(AWAITED_TRACKER);
  phone.sqlite.failingPattern = /insert into "alerts"/;

  moveTagIntoRange(phone, tag);
  await phone.clock.advanceTime(20 * SECOND_MS);

  expect(phone.logger.errorEntries).toHaveLength(1);
  expect(services.repositories.trackers.findTracker(tracker.id)?.isBackInRangeAlertOn).toBe(true);
});
