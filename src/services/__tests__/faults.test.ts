import { seedArea, seedTracker, seedTrackers } from '../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  getPositionNorth,
  MILL_AVENUE,
  movePhone,
  START_TIME_MS,
  type TestPhone,
} from '../../../test/support/testPhone';
import {
  getStatus,
  listAlerts,
  listRecords,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../test/support/testServices';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { type Services } from '../createServices';

/** Returns a connected tracker whose next record is 200 m outside its "Home" area. */
async function startOutsideArea() {
  const setup = await startWithTracker();
  const { phone, tag, tracker } = setup;
  const area = await seedArea(phone, tracker.id);
  phone.location.position = getPositionNorth(300);
  await phone.clock.advanceTime(30_000);
  return {
    ...setup,
    area,
    loseLink: () => phone.ble.updateTag(tag.hardwareId, { isInRange: false }),
  };
}

describe.each([
  /insert into "location_records"/,
  /update "trackers"/,
  /update "areas"/,
  /insert into "alerts"/,
  /^commit/,
])('a record transaction that fails on %s', (failingPattern) => {
  it('writes nothing', async () => {
    const { phone, services, tracker, area, loseLink } = await startOutsideArea();
    phone.sqlite.failingPattern = failingPattern;

    loseLink();
    await phone.clock.advanceTime(0);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
    expect(services.repositories.areas.findArea(area.id)?.lastState).toBe('inside');
    expect([...listAlerts(services), ...phone.notifier.shownNotifications]).toEqual([]);
  });

  it('is committed once when the database recovers after 10 minutes', async () => {
    const { phone, services, tracker, loseLink } = await startOutsideArea();
    phone.sqlite.failingPattern = failingPattern;
    loseLink();
    await phone.clock.advanceTime(10 * MINUTE_MS);

    phone.sqlite.failingPattern = null;
    await phone.clock.advanceTime(MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'disconnect 300 m']);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });
});

it('keeps every record, in order, when many writes fail together', async () => {
  const phone = await createTestPhone();
  const seeds = await seedTrackers(phone, 5);
  phone.sqlite.failingPattern = /insert into "location_records"/;
  const services = await startServices(phone);
  for (const { tag } of seeds) phone.ble.dropLink(tag.hardwareId);
  await phone.clock.advanceTime(1000);

  phone.sqlite.failingPattern = null;
  await phone.clock.advanceTime(10_000);

  expect(seeds.map(({ tracker }) => summarizeRecords(services, tracker.id))).toEqual(
    Array(5).fill(['connect 0 m', 'disconnect 0 m', 'connect 0 m']),
  );
});

describe('a notifier that throws', () => {
  it('leaves the alert in the Inbox', async () => {
    const { phone, services, loseLink } = await startOutsideArea();
    phone.notifier.isFailing = true;

    loseLink();
    await services.backgroundTask.processFixes([]);

    expect(listAlerts(services)).toMatchObject([{ kind: 'left' }]);
  });

  it('does not stop later notifications', async () => {
    const { phone, tag, tracker } = await startOutsideArea();
    await seedArea(phone, tracker.id, {
      ...MILL_AVENUE,
      name: 'Office',
      trigger: 'enter',
      lastState: 'outside',
    });
    phone.notifier.isFailing = true;
    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(1000);

    phone.notifier.isFailing = false;
    await movePhone(phone, { northM: 200 });

    expect(phone.notifier.shownNotifications.at(-1)?.title).toContain('Office');
  });
});

describe('a tracker that is removed leaves no row, link, status or error', () => {
  async function expectNoTrackerState(phone: TestPhone, services: Services) {
    await phone.clock.advanceTime(2 * MINUTE_MS);
    expect(phone.sqlite.queryRows('SELECT id FROM location_records')).toEqual([]);
    expect(phone.ble.listOccupiedIds()).toEqual([]);
    expect(services.trackerStore.getState()).toEqual({ statusById: {}, ringingIds: [] });
    expect(phone.logger.errorEntries).toEqual([]);
  }

  it('while its connect is in flight', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(250);

    await services.trackers.removeTracker(tracker.id);

    await expectNoTrackerState(phone, services);
  });

  it('while its link is being set up', async () => {
    const { phone, services, tracker } = await startWithTracker({
      tag: { neverSettlesOn: 'disableLinkLossAlert' },
    });

    await services.trackers.removeTracker(tracker.id);

    await expectNoTrackerState(phone, services);
  });

  it('while its record waits for a fix', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.location.isDeliveringFixes = false;
    await phone.clock.advanceTime(MINUTE_MS);
    phone.ble.dropLink(tag.hardwareId);

    await services.trackers.removeTracker(tracker.id);
    await services.backgroundTask.processFixes([phone.location.buildFix()]);

    await expectNoTrackerState(phone, services);
  });

  it('while its address lookup is in flight', async () => {
    const phone = await createTestPhone();
    phone.geocoder.findAddress = () =>
      new Promise((resolve) =>
        phone.clock.startHardwareTimer(5000, () => resolve({ status: 'found', value: 'Quay' })),
      );
    const { tracker } = await seedTracker(phone);
    const services = await startServices(phone);

    await services.trackers.removeTracker(tracker.id);

    await expectNoTrackerState(phone, services);
  });
});

describe('a clock that is set back by a day while timers are frozen', () => {
  it('still gives a periodic record, which becomes the last location', async () => {
    const { phone, services } = await startWithTracker();
    enterBackground(phone);

    phone.clock.setWallClock(START_TIME_MS - DAY_MS);
    phone.location.position = MILL_AVENUE;
    await phone.clock.advanceTime(6 * MINUTE_MS);

    expect(services.repositories.trackers.listTrackers()).toMatchObject([
      { lastLocation: MILL_AVENUE },
    ]);
  });

  it('still ends Nearby', async () => {
    const { phone, services, tag, tracker } = await startWithTracker({
      tag: { dropsLinkOn: 'connect' },
    });
    await phone.clock.advanceTime(10_000);
    enterBackground(phone);

    phone.clock.setWallClock(START_TIME_MS - DAY_MS);
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(90_000);

    expect(getStatus(services, tracker.id)).toBe('out_of_range');
  });

  it('never confirms a record at a time before it was recorded', async () => {
    const { phone, services, tracker } = await startWithTracker();
    enterBackground(phone);

    phone.clock.setWallClock(START_TIME_MS - DAY_MS);
    await phone.clock.advanceTime(6 * MINUTE_MS);

    const [{ confirmedAt, recordedAt }] = listRecords(services, tracker.id);
    expect(confirmedAt).toBe(recordedAt);
  });
});
