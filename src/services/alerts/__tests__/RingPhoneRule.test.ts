import { listAlertKinds } from './alertTestSupport';
import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, type TestPhone } from '../../../../test/support/testPhone';
import { startServices, startWithTracker } from '../../../../test/support/testServices';

const RING_PHONE_ON = { tracker: { isRingPhoneOn: true } };

async function pressButton(phone: TestPhone, tag: FakeTag, pressCount: number, intervalMs = 300) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    phone.ble.pressButton(tag.hardwareId);
    await phone.clock.advanceTime(intervalMs);
  }
}

it('notifies on the ring_phone channel for a double press', async () => {
  const { phone, tag } = await startWithTracker(RING_PHONE_ON);

  await pressButton(phone, tag, 2);

  expect(phone.notifier.shownNotifications).toMatchObject([
    { channel: 'ring_phone', title: 'Keys is ringing your phone' },
  ]);
});

it.each([
  { pressCount: 1, intervalMs: 300, expectedCount: 0 },
  { pressCount: 2, intervalMs: 1000, expectedCount: 1 },
  { pressCount: 2, intervalMs: 1001, expectedCount: 0 },
  { pressCount: 3, intervalMs: 300, expectedCount: 1 },
  { pressCount: 4, intervalMs: 300, expectedCount: 2 },
])(
  'raises $expectedCount alerts for $pressCount presses, $intervalMs ms apart',
  async ({ pressCount, intervalMs, expectedCount }) => {
    const { phone, services, tag } = await startWithTracker(RING_PHONE_ON);

    await pressButton(phone, tag, pressCount, intervalMs);

    expect(listAlertKinds(services)).toHaveLength(expectedCount);
  },
);

it("ignores a double press while the tracker's switch is off", async () => {
  const { phone, services, tag } = await startWithTracker();

  await pressButton(phone, tag, 2);

  expect(listAlertKinds(services)).toEqual([]);
});

it('does not combine single presses on two tags', async () => {
  const phone = await createTestPhone();
  const first = await seedTracker(phone, RING_PHONE_ON);
  const second = await seedTracker(phone, RING_PHONE_ON);
  const services = await startServices(phone);

  await pressButton(phone, first.tag, 1);
  await pressButton(phone, second.tag, 1);

  expect(listAlertKinds(services)).toEqual([]);
});
