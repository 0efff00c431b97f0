import { enterBackground } from '../../../../test/support/testPhone';
import { startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

it('stores the battery level on connect', async () => {
  const { services, tracker } = await startWithTracker({
    tag: { batteryPct: 0 },
    tracker: { batteryPct: 90 },
  });

  expect(services.trackerCache.findById(tracker.id)?.batteryPct).toBe(0);
});

it('refreshes the level after 30 minutes while timers are frozen', async () => {
  const { phone, services, tag, tracker } = await startWithTracker();
  enterBackground(phone);

  tag.batteryPct = 41;
  await phone.clock.advanceTime(30 * MINUTE_MS);

  expect(services.trackerCache.findById(tracker.id)?.batteryPct).toBe(41);
});

it('keeps the last level when the read fails', async () => {
  const { services, tracker } = await startWithTracker({
    tag: { rejectsOn: 'readBatteryPct' },
    tracker: { batteryPct: 90 },
  });

  expect(services.trackerCache.findById(tracker.id)?.batteryPct).toBe(90);
});
