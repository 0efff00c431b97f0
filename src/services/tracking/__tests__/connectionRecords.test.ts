import { seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  getPositionNorth,
  HOME,
  movePhone,
  START_TIME_MS,
} from '../../../../test/support/testPhone';
import {
  listRecords,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';

/** Returns a connected tracker whose phone has delivered no fix for 10 minutes. */
async function startWithOldFix() {
  const setup = await startWithTracker();
  const { phone, tag } = setup;
  phone.location.isDeliveringFixes = false;
  await phone.clock.advanceTime(10 * MINUTE_MS);
  return { ...setup, loseLink: () => phone.ble.updateTag(tag.hardwareId, { isInRange: false }) };
}

describe('a connect', () => {
  it.each([
    [200, ['connect 0 m']],
    [200.1, []],
  ])('with an accuracy of %f m writes %j', async (accuracyM, expectedRecords) => {
    const phone = await createTestPhone();
    phone.location.accuracyM = accuracyM;
    const { tracker } = await seedTracker(phone);

    const services = await startServices(phone);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(expectedRecords);
  });

  it('ignores a cached fix and is recorded with the first usable one', async () => {
    const phone = await createTestPhone();
    phone.location.isDeliveringFixes = false;
    const { tracker } = await seedTracker(phone);
    const services = await startServices(phone);

    phone.location.emitFix({ ...getPositionNorth(9000), timestampMs: START_TIME_MS - 3 * DAY_MS });
    await phone.clock.advanceTime(90_000);
    phone.location.emitFix();

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
  });

  it('that fails while the phone travels does not move the last location of an absent tag', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    phone.clock.startHardwareInterval(30_000, () => phone.ble.dropLink(tag.hardwareId));

    await movePhone(phone, { northM: 500 });

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 0 m']);
  });
});

describe('a disconnect record', () => {
  it('holds the position at the time of the loss', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.location.position = getPositionNorth(20);
    await phone.clock.advanceTime(15_000);

    phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false });
    await movePhone(phone, { northM: 100 });

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 20 m']);
  });

  it('is written once when Bluetooth is turned off', async () => {
    const { phone, services, tracker } = await startWithTracker();

    phone.ble.setState('off');
    await phone.clock.advanceTime(MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 0 m']);
  });

  it('is written, with the time of the loss, for a stationary phone that delivers no fix', async () => {
    const { phone, services, tracker, loseLink } = await startWithOldFix();
    const lossTimeMs = phone.clock.getNowMs();

    loseLink();
    await phone.clock.advanceTime(20_000);

    expect(listRecords(services, tracker.id).at(-1)).toMatchObject({
      ...HOME,
      source: 'disconnect',
      recordedAt: lossTimeMs,
    });
  });

  it('does not take the position of a fix that arrives an hour later with timers frozen', async () => {
    const { phone, services, tracker, loseLink } = await startWithOldFix();
    enterBackground(phone);

    loseLink();
    await phone.clock.advanceTime(HOUR_MS);
    phone.location.emitFix(getPositionNorth(90));

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 0 m']);
  });

  it('uses the fresh fix of a batch that is delivered late', async () => {
    const { phone, services, tracker, loseLink } = await startWithOldFix();

    loseLink();
    await services.backgroundTask.processFixes([
      phone.location.buildFix({ timestampMs: phone.clock.getNowMs() - 90_000 }),
      phone.location.buildFix(getPositionNorth(110)),
    ]);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 110 m']);
  });

  it.each([
    { kind: 'a stale', ageMs: 3 * MINUTE_MS, accuracyM: 10 },
    { kind: 'an inaccurate', ageMs: 0, accuracyM: 800 },
  ])(
    'does not use the last fix once $kind fix shows that the phone has left',
    async ({ ageMs, accuracyM }) => {
      const { phone, services, tracker, loseLink } = await startWithOldFix();
      phone.location.position = getPositionNorth(5000);
      phone.location.emitFix({ accuracyM, timestampMs: phone.clock.getNowMs() - ageMs });
      phone.location.emitFix({ accuracyM: 9000 });

      loseLink();
      await phone.clock.advanceTime(MINUTE_MS);

      expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
    },
  );

  it('does not use the last fix when location has been switched off', async () => {
    const { phone, services, tracker, loseLink } = await startWithOldFix();
    phone.permissions.current.isLocationServiceOn = false;

    loseLink();
    await phone.clock.advanceTime(MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
  });

  it('precedes the record of a reconnect that waits for the same fix', async () => {
    const { phone, services, tag, tracker } = await startWithOldFix();

    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(5000);
    phone.location.emitFix();

    expect(summarizeRecords(services, tracker.id)).toEqual([
      'connect 0 m',
      'disconnect 0 m',
      'connect 0 m',
    ]);
  });
});
