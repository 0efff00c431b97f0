import { seedTracker, seedTrackers } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  enterForeground,
  getPositionNorth,
  type TestPhone,
} from '../../../../test/support/testPhone';
import {
  advanceUntilSettled,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';

function listSubscriptions(phone: TestPhone) {
  return [...phone.location.subscriptions].map(([profile, { scope }]) => `${profile} ${scope}`);
}

it('requests no updates while no tracker is paired', async () => {
  const phone = await createTestPhone();

  await startServices(phone);

  expect(phone.location.startedProfiles).toEqual([]);
});

it('stops updates when the last tracker is removed', async () => {
  const { phone, services, tracker } = await startWithTracker();

  await advanceUntilSettled(phone, services.trackers.removeTracker(tracker.id));

  expect(listSubscriptions(phone)).toEqual([]);
});

describe('five stationary tags over 8 h in the background', () => {
  async function runInBackground() {
    const phone = await createTestPhone();
    const seeds = await seedTrackers(phone, 5);
    await startServices(phone);
    enterBackground(phone);
    await phone.clock.advanceTime(8 * HOUR_MS);
    return { phone, seeds };
  }

  it('share one location subscription', async () => {
    const { phone } = await runInBackground();

    expect(listSubscriptions(phone)).toEqual(['balanced background']);
    expect(phone.location.startedProfiles).toEqual(['balanced']);
  });

  it('cause no RSSI polling', async () => {
    const { seeds } = await runInBackground();

    expect(seeds.flatMap(({ tag }) => tag.operations)).not.toContain('readRssiDbm');
  });
});

it('starts the subscription again on resume', async () => {
  const { phone } = await startWithTracker();

  enterBackground(phone);
  enterForeground(phone);
  await phone.clock.advanceTime(0);

  expect(phone.location.startedProfiles).toEqual(['balanced', 'balanced']);
});

it('retries a start that failed in the foreground', async () => {
  const phone = await createTestPhone();
  await seedTracker(phone);
  const startUpdates = jest.spyOn(phone.location, 'startUpdates');
  startUpdates.mockRejectedValue(new Error('Service is busy'));
  await startServices(phone);

  startUpdates.mockRestore();
  await phone.clock.advanceTime(30_000);

  expect(listSubscriptions(phone)).toEqual(['balanced background']);
});

it.each([{ location: 'blocked' }, { isLocationServiceOn: false }])(
  'stops updates when a resume finds %j',
  async (changes) => {
    const { phone } = await startWithTracker();

    Object.assign(phone.permissions.current, changes);
    enterForeground(phone);
    await phone.clock.advanceTime(0);

    expect(listSubscriptions(phone)).toEqual([]);
  },
);

describe('a burst after a link loss without a fresh fix', () => {
  async function startWithOldFix() {
    const setup = await startWithTracker();
    setup.phone.location.isDeliveringFixes = false;
    await setup.phone.clock.advanceTime(MINUTE_MS);
    return setup;
  }

  it.each([
    [89_999, true],
    [90_000, false],
  ])('is active after %i ms: %s', async (elapsedMs, expected) => {
    const { phone, tag } = await startWithOldFix();

    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(elapsedMs);

    expect(phone.location.subscriptions.has('burst')).toBe(expected);
  });

  it('runs at most 8 times an hour', async () => {
    const { phone, tag } = await startWithOldFix();

    for (let lossCount = 0; lossCount < 10; lossCount += 1) {
      phone.ble.dropLink(tag.hardwareId);
      await phone.clock.advanceTime(2 * MINUTE_MS);
    }

    expect(phone.location.startedProfiles.filter((profile) => profile === 'burst')).toHaveLength(8);
  });
});

describe('without the "always" permission', () => {
  async function startInBackground() {
    const phone = await createTestPhone();
    phone.permissions.current.backgroundLocation = 'blocked';
    const { tag, tracker } = await seedTracker(phone);
    const services = await startServices(phone);
    enterBackground(phone);
    await phone.clock.advanceTime(1000);
    return { phone, services, tag, tracker };
  }

  it('records a move only once the app is in the foreground again', async () => {
    const { phone, services, tracker } = await startInBackground();
    phone.location.position = getPositionNorth(80);
    await phone.clock.advanceTime(HOUR_MS);
    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);

    enterForeground(phone);
    await phone.clock.advanceTime(15_000);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'periodic 80 m']);
  });

  it.each([0, HOUR_MS])(
    'records no link loss that happens %i ms after a last fix in the background',
    async (delayMs) => {
      const { phone, services, tag, tracker } = await startInBackground();
      await services.backgroundTask.processFixes([phone.location.buildFix()]);
      await phone.clock.advanceTime(delayMs);

      phone.ble.updateTag(tag.hardwareId, { isInRange: false });
      await phone.clock.advanceTime(HOUR_MS);
      enterForeground(phone);
      await phone.clock.advanceTime(MINUTE_MS);

      expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
    },
  );
});
