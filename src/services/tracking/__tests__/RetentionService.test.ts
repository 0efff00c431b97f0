import { seedAlert, seedRecord, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, START_TIME_MS, type TestPhone } from '../../../../test/support/testPhone';
import {
  listAlerts,
  listRecords,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import { type Services } from '../../createServices';

async function startWithRecordsOfAge(agesMs: number[]) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isInRange: false } });
  for (const ageMs of agesMs)
    await seedRecord(phone, tracker.id, { recordedAt: START_TIME_MS - ageMs });
  const services = await startServices(phone);
  const listAgesMs = () =>
    listRecords(services, tracker.id).map(({ recordedAt }) => START_TIME_MS - recordedAt);
  return { phone, services, tracker, listAgesMs };
}

async function runCleanup(phone: TestPhone, services: Services) {
  services.retention.startCleanup();
  await phone.clock.advanceTime(100);
}

it.each([30, 90, 365] as const)(
  'deletes only records older than %i days',
  async (retentionDays) => {
    const periodMs = retentionDays * DAY_MS;
    const { phone, services, listAgesMs } = await startWithRecordsOfAge([
      periodMs + 1000,
      periodMs - 1000,
    ]);
    services.settings.updateStoredSettings({ retentionDays });

    await runCleanup(phone, services);

    expect(listAgesMs()).toEqual([periodMs - 1000]);
  },
);

it('deletes only alerts older than the retention period', async () => {
  const { phone, services, tracker } = await startWithRecordsOfAge([]);
  await seedAlert(phone, tracker.id, { at: START_TIME_MS - 365 * DAY_MS - 1000 });
  const recent = await seedAlert(phone, tracker.id, { at: START_TIME_MS - 365 * DAY_MS + 1000 });

  await runCleanup(phone, services);

  expect(listAlerts(services)).toMatchObject([{ id: recent.id }]);
});

it('deletes 100 records a batch until none is expired', async () => {
  const { phone, services, listAgesMs } = await startWithRecordsOfAge(
    Array(110).fill(400 * DAY_MS),
  );

  services.retention.startCleanup();

  await phone.clock.advanceTime(16);
  expect(listAgesMs()).toHaveLength(10);
  await phone.clock.advanceTime(16);
  expect(listAgesMs()).toHaveLength(0);
});

it('moves lastLocationId in the batch that deletes a record written with a wrong clock', async () => {
  const { phone, services } = await startWithRecordsOfAge([DAY_MS, 400 * DAY_MS]);

  services.retention.startCleanup();
  await phone.clock.advanceTime(16);

  expect(services.repositories.trackers.listTrackers()).toMatchObject([
    { lastLocation: { recordedAt: START_TIME_MS - DAY_MS } },
  ]);
});

it.each([
  [30, ['Keys']],
  [90, []],
] as const)(
  'with a 45-day-old last location, a period of %i days names %j',
  async (retentionDays, expectedNames) => {
    const { services } = await startWithRecordsOfAge([45 * DAY_MS]);

    const trackers = services.retention.listTrackersLosingLocation(retentionDays);

    expect(trackers.map(({ name }) => name)).toEqual(expectedNames);
  },
);

it('keeps an old record that periodic checks still confirm', async () => {
  const { phone, services, tracker } = await startWithTracker();
  phone.clock.setWallClock(START_TIME_MS + 366 * DAY_MS);
  await phone.clock.advanceTime(MINUTE_MS);

  await runCleanup(phone, services);

  expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
});
