import { enterBackground, START_TIME_MS } from '../../../../test/support/testPhone';
import {
  getStatus,
  restartServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

/** Returns at the moment of the last advertisement of a tag that never connects. */
async function startAtLastAdvertisement() {
  const setup = await startWithTracker({ tag: { dropsLinkOn: 'connect' } });
  await setup.phone.clock.advanceTime(9500);
  setup.phone.ble.updateTag(setup.tag.hardwareId, { isInRange: false });
  return setup;
}

describe('status', () => {
  it.each([
    [59_999, 'nearby'],
    [60_001, 'out_of_range'],
  ])('%i ms after the last advertisement is %s', async (elapsedMs, expectedStatus) => {
    const { phone, services, tracker } = await startAtLastAdvertisement();

    await phone.clock.advanceTime(elapsedMs);

    expect(getStatus(services, tracker.id)).toBe(expectedStatus);
  });

  it('leaves Nearby on the next fix while timers are frozen', async () => {
    const { phone, services, tracker } = await startAtLastAdvertisement();

    enterBackground(phone);
    await phone.clock.advanceTime(75_000);

    expect(getStatus(services, tracker.id)).toBe('out_of_range');
  });

  it('leaves Nearby when Bluetooth is turned off', async () => {
    const { phone, services, tracker } = await startAtLastAdvertisement();

    phone.ble.setState('off');

    expect(getStatus(services, tracker.id)).toBe('out_of_range');
  });

  it('ignores advertisements from before a disconnect', async () => {
    const { phone, services, tag, tracker } = await startAtLastAdvertisement();
    phone.ble.updateTag(tag.hardwareId, { isInRange: true, dropsLinkOn: null });
    await phone.clock.advanceTime(10_000);
    expect(getStatus(services, tracker.id)).toBe('connected');

    phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false });

    expect(getStatus(services, tracker.id)).toBe('out_of_range');
  });

  it('starts out of range and silent on each launch', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    await services.sound.playSound(tracker.id);
    tag.isInRange = false;

    const restarted = await restartServices(phone);

    expect(getStatus(restarted, tracker.id)).toBe('out_of_range');
    expect(restarted.trackerStore.getState().ringingIds).toEqual([]);
  });
});

describe('lastSeenAt', () => {
  it('is the time of the link loss', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    await phone.clock.advanceTime(12_000);

    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(services.trackerCache.findById(tracker.id)?.lastSeenAt).toBe(START_TIME_MS + 12_500);
  });

  it('is the time of the last advertisement', async () => {
    const { phone, services, tracker } = await startAtLastAdvertisement();

    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(services.trackerCache.findById(tracker.id)?.lastSeenAt).toBe(START_TIME_MS + 10_000);
  });

  it('advances while the link lasts', async () => {
    const { phone, services, tracker } = await startWithTracker();

    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(services.trackerCache.findById(tracker.id)?.lastSeenAt).toBe(START_TIME_MS + 120_000);
  });

  it('is written once a minute, however often the tag advertises', async () => {
    const { phone, services, tracker } = await startWithTracker({
      tag: { dropsLinkOn: 'connect' },
    });
    services.createProximitySession(tracker.id, 'm').startMeasuring();
    await phone.clock.advanceTime(10_000);
    const updateTracker = jest.spyOn(services.repositories.trackers, 'updateTracker');

    await phone.clock.advanceTime(MINUTE_MS);

    expect(updateTracker).toHaveBeenCalledTimes(1);
  });
});
