import { seedArea, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, enterBackground, HOME } from '../../../../test/support/testPhone';
import {
  listAlerts,
  listRecords,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { offsetPosition } from '../../../utils/geo';

it('raises no area alert when the link drops just after one coarse fix', async () => {
  const phone = await createTestPhone();
  const { tag, tracker } = await seedTracker(phone);
  await seedArea(phone, tracker.id);
  const services = await startServices(phone);
  await phone.clock.advanceTime(20 * SECOND_MS);
  phone.location.emitFix({ ...offsetPosition(HOME, { northM: 180 }), accuracyM: 150 });

  phone.ble.dropLink(tag.hardwareId);
  await phone.clock.advanceTime(MINUTE_MS);

  expect(listAlerts(services)).toEqual([]);
});

describe('a link loss 40 km away, after 6 h without run time and before any new fix', () => {
  async function loseLinkAfterSuspension() {
    const { phone, tag, tracker, services } = await startWithTracker({
      tracker: { separationMode: 'left_behind' },
    });
    enterBackground(phone);
    phone.location.isDeliveringFixes = false;
    await phone.clock.advanceTime(6 * HOUR_MS);
    phone.location.position = offsetPosition(HOME, { northM: 40_000 });
    phone.clock.areTimersFrozen = false;
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(25 * SECOND_MS);
    phone.location.isDeliveringFixes = true;
    await phone.clock.advanceTime(5 * MINUTE_MS);
    return { tracker, services };
  }

  it('stores the old position with its own time', async () => {
    const { tracker, services } = await loseLinkAfterSuspension();

    const [connectRecord, disconnectRecord] = listRecords(services, tracker.id);

    expect(disconnectRecord).toMatchObject({
      source: 'disconnect',
      recordedAt: connectRecord.recordedAt,
    });
  });

  it('raises no left-behind alert while the phone is stationary', async () => {
    const { services } = await loseLinkAfterSuspension();

    expect(listAlerts(services)).toEqual([]);
  });
});
