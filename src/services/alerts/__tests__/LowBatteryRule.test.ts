import type { FakeTag } from '../../../../test/fakes/FakeTag';
import type { TestPhone } from '../../../../test/support/testPhone';
import {
  listAlerts,
  restartServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

/** Holds each level for one refresh interval of the connected tag. */
async function reportLevels(phone: TestPhone, tag: FakeTag, levelsPct: number[]) {
  for (const batteryPct of levelsPct) {
    phone.ble.updateTag(tag.hardwareId, { batteryPct });
    await phone.clock.advanceTime(30 * MINUTE_MS);
  }
}

it.each([
  { batteryPct: null, expectedCount: 0 },
  { batteryPct: 16, expectedCount: 0 },
  { batteryPct: 15, expectedCount: 1 },
  { batteryPct: 0, expectedCount: 1 },
])(
  'raises $expectedCount alerts for a batteryPct of $batteryPct',
  async ({ batteryPct, expectedCount }) => {
    const { services } = await startWithTracker({ tag: { batteryPct } });

    expect(listAlerts(services)).toHaveLength(expectedCount);
  },
);

it('warns once for the readings 22, 14, 21, 13, 14, 12 and 100', async () => {
  const { phone, tag } = await startWithTracker();

  await reportLevels(phone, tag, [22, 14, 21, 13, 14, 12, 100]);

  expect(phone.notifier.shownNotifications).toMatchObject([
    { title: 'Keys battery is low', body: '14% left' },
  ]);
});

it.each([
  { recoveredPct: 49, expectedLevelsPct: [14] },
  { recoveredPct: 50, expectedLevelsPct: [9, 14] },
  { recoveredPct: 100, expectedLevelsPct: [9, 14] },
])(
  'is re-armed only by a new cell: a reading of $recoveredPct gives $expectedLevelsPct',
  async ({ recoveredPct, expectedLevelsPct }) => {
    const { phone, services, tag } = await startWithTracker();

    await reportLevels(phone, tag, [14, recoveredPct, 9]);

    expect(listAlerts(services).map(({ batteryPct }) => batteryPct)).toEqual(expectedLevelsPct);
  },
);

it('does not repeat the alert after a restart', async () => {
  const { phone } = await startWithTracker({ tag: { batteryPct: 12 } });

  const services = await restartServices(phone);

  expect(listAlerts(services)).toHaveLength(1);
});

it('stays armed when the alert write fails', async () => {
  const { phone, services, tag } = await startWithTracker();
  phone.sqlite.failingPattern = /insert into "alerts"/;
  await reportLevels(phone, tag, [14]);

  phone.sqlite.failingPattern = null;
  await reportLevels(phone, tag, [13]);

  expect(listAlerts(services)).toMatchObject([{ kind: 'low_battery', batteryPct: 13 }]);
});
