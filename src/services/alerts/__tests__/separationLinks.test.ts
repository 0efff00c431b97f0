import {
  listAlertKinds,
  moveTagIntoRange,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
} from './alertTestSupport';
import { seedTracker, seedTrackers } from '../../../../test/support/seedData';
import { createTestPhone, movePhone } from '../../../../test/support/testPhone';
import { getStatus, startServices, startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';

it('reconnects a tracker with a separation alert although five others compete for links', async () => {
  const phone = await createTestPhone();
  const { tag, tracker } = await seedTracker(phone, {
    tracker: { separationMode: 'out_of_range' },
  });
  await seedTrackers(phone, 5);
  const services = await startServices(phone);
  moveTagOutOfRange(phone, tag);
  await phone.clock.advanceTime(10 * MINUTE_MS);

  moveTagIntoRange(phone, tag);
  await phone.clock.advanceTime(SECOND_MS);

  expect(getStatus(services, tracker.id)).toBe('connected');
});

it.each([
  ['out_of_range', ['out_of_range']],
  ['left_behind', []],
] as const)(
  'in mode %s, raises %j for a tag that leaves after 2 min at the edge of range',
  async (separationMode, expectedKinds) => {
    const { phone, tag, services } = await startWithTracker({ tracker: { separationMode } });
    moveTagToEdgeOfRange(phone, tag);
    await phone.clock.advanceTime(2 * MINUTE_MS);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 200 });

    expect(listAlertKinds(services)).toEqual(expectedKinds);
  },
);

it('shows the out-of-range notification itself where the system would be late', async () => {
  const { phone, tag, services } = await startWithTracker({
    tracker: { separationMode: 'out_of_range' },
  });
  phone.permissions.current.canScheduleExactAlarms = false;
  await services.phoneService.refreshPermissions();
  jest.spyOn(phone.notifier, 'scheduleNotification').mockResolvedValue();

  moveTagOutOfRange(phone, tag);
  await phone.clock.advanceTime(60 * SECOND_MS);

  expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys is out of range' }]);
});
