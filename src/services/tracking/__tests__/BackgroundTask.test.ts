import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { seedArea, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  enterForeground,
  getPositionNorth,
  HOME,
  START_TIME_MS,
  type TestPhone,
} from '../../../../test/support/testPhone';
import {
  advanceUntilSettled,
  getStatus,
  runHeadlessTask,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';

it('records and notifies with no component mounted and timers frozen', async () => {
  const { phone, services, tracker } = await startWithTracker();
  await seedArea(phone, tracker.id);
  enterBackground(phone);
  phone.location.isDeliveringFixes = false;
  await phone.clock.advanceTime(5 * MINUTE_MS);

  await services.backgroundTask.processFixes([
    phone.location.buildFix(getPositionNorth(200)),
    phone.location.buildFix({
      ...getPositionNorth(180),
      timestampMs: phone.clock.getNowMs() - 15_000,
    }),
  ]);

  expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'periodic 200 m']);
  expect(phone.notifier.shownNotifications).toHaveLength(1);
});

/** Ends the app after a first record at `HOME`. An established link outlives it. */
async function terminateAfterFirstRecord(tagOverrides: Partial<FakeTag> = {}) {
  const setup = await startWithTracker({ tag: tagOverrides });
  await seedArea(setup.phone, setup.tracker.id);
  await setup.phone.clock.advanceTime(5000);
  setup.phone.terminateApp({ keepsLinks: true });
  setup.tag.operations = [];
  return setup;
}

/** Delivers each position of `trackM` to a headless run of its own. */
async function runHeadlessTrack(phone: TestPhone, trackM: number[], intervalMs: number) {
  for (const northM of trackM) {
    await phone.clock.advanceTime(intervalMs);
    await runHeadlessTask(phone, getPositionNorth(northM));
  }
}

describe.each([
  { contact: 'a link that the system kept', dropsLinkOn: null },
  { contact: 'a tag that only advertises', dropsLinkOn: 'connect' },
] as const)('separate headless runs with $contact', ({ dropsLinkOn }) => {
  it('neither connect, ring nor disconnect the tag', async () => {
    const { phone, tag } = await terminateAfterFirstRecord({ dropsLinkOn });
    const disconnectTag = jest.spyOn(phone.ble, 'disconnectTag');

    await runHeadlessTrack(phone, [0, 0], MINUTE_MS);

    expect(tag.operations.filter((operation) => operation !== 'readBatteryPct')).toEqual([]);
    expect(disconnectTag).not.toHaveBeenCalled();
  });

  it('repeat no record while the phone is stationary', async () => {
    const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });

    await runHeadlessTrack(phone, [0, 0, 0], 3 * MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
  });

  it('follow the periodic rule', async () => {
    const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });

    await runHeadlessTrack(phone, [50, 100, 150, 200, 250, 300], 2 * MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual([
      'connect 0 m',
      'periodic 150 m',
      'periodic 300 m',
    ]);
  });

  it('follow the periodic rule after the clock was set back', async () => {
    const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });
    await runHeadlessTrack(phone, [0], MINUTE_MS);

    phone.clock.setWallClock(START_TIME_MS - DAY_MS);
    await runHeadlessTrack(phone, [80], 5 * MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'periodic 80 m']);
  });

  it('use a fix that the system delivered a minute late', async () => {
    const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });
    await phone.clock.advanceTime(6 * MINUTE_MS);

    await runHeadlessTask(phone, {
      ...getPositionNorth(80),
      timestampMs: phone.clock.getNowMs() - MINUTE_MS,
    });

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'periodic 80 m']);
  });

  it('store lastSeenAt before the runtime ends', async () => {
    const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });

    await runHeadlessTrack(phone, [0], HOUR_MS);

    expect(services.repositories.trackers.findTracker(tracker.id)?.lastSeenAt).toBeGreaterThan(
      START_TIME_MS + HOUR_MS,
    );
  });

  it.each([{ trackM: [900, 0] }, { trackM: [0, 900, 0] }])(
    'drop the outlier in $trackM',
    async ({ trackM }) => {
      const { phone, services, tracker } = await terminateAfterFirstRecord({ dropsLinkOn });

      await runHeadlessTrack(phone, trackM, 5 * MINUTE_MS);

      expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
    },
  );

  it('notify once of a jump that the next run confirms', async () => {
    const { phone } = await terminateAfterFirstRecord({ dropsLinkOn });

    await runHeadlessTrack(phone, [900, 905, 910], 5 * MINUTE_MS);

    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });
});

describe('a headless run', () => {
  it('changes neither the location nor lastSeenAt of an absent tag', async () => {
    const { phone, services, tag } = await terminateAfterFirstRecord();
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    const trackersBefore = services.repositories.trackers.listTrackers();

    await runHeadlessTrack(phone, [80, 160], 5 * MINUTE_MS);

    expect(services.repositories.trackers.listTrackers()).toEqual(trackersBefore);
  });

  it('stops its scan when the task ends', async () => {
    const { phone } = await terminateAfterFirstRecord({ isInRange: false });
    phone.lifecycle.setAppState('headless');
    const services = await startServices(phone);

    await advanceUntilSettled(phone, services.backgroundTask.processFixes([]));

    expect(phone.ble.activeScans).toEqual([]);
  });

  it('stops location updates, and does not scan, when no tracker is paired', async () => {
    const phone = await createTestPhone();
    const stopUpdates = jest.spyOn(phone.location, 'stopUpdates');

    await runHeadlessTask(phone);

    expect(stopUpdates).toHaveBeenCalledWith('balanced');
    expect(phone.ble.scanStartTimesMs).toEqual([]);
  });

  it('connects once the user opens the app in the same runtime', async () => {
    const phone = await createTestPhone();
    const { tracker } = await seedTracker(phone);
    phone.lifecycle.setAppState('headless');
    const services = await startServices(phone);

    enterForeground(phone);
    await phone.clock.advanceTime(1000);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it('leaves no coordinates in key-value storage once the app is opened', async () => {
    const { phone } = await terminateAfterFirstRecord();
    await runHeadlessTrack(phone, [0], MINUTE_MS);

    enterForeground(phone);
    await startServices(phone);

    expect(JSON.stringify(phone.keyValueStorage.values)).not.toContain(String(HOME.lat));
  });
});
