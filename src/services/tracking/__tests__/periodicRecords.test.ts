import { seedArea, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  getNorthM,
  getPositionNorth,
  HOME,
  movePhone,
  START_TIME_MS,
} from '../../../../test/support/testPhone';
import {
  getStatus,
  listAlerts,
  listRecords,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { isTrackedUntil } from '../recordPolicy';

/** Delivers one fix `elapsedMs` after the connect record, and returns the record count. */
async function countRecordsAfterFix({ northM = 80, accuracyM = 10, elapsedMs = 300_000 }) {
  const { phone, services, tracker } = await startWithTracker();
  phone.location.isDeliveringFixes = false;
  await phone.clock.advanceTime(elapsedMs);
  phone.location.emitFix({ ...getPositionNorth(northM), accuracyM });
  return listRecords(services, tracker.id).length;
}

describe('the periodic rule', () => {
  it.each([
    { elapsedMs: 300_000 },
    { northM: 25.01 },
    { northM: 26, accuracyM: 50 },
    { northM: 102.1, accuracyM: 51 },
  ])('writes a record for %j', async (conditions) => {
    expect(await countRecordsAfterFix(conditions)).toBe(2);
  });

  it.each([
    { elapsedMs: 299_999 },
    { northM: 24.99 },
    { northM: 26, accuracyM: 51 },
    { northM: 101.9, accuracyM: 51 },
  ])('writes no record for %j', async (conditions) => {
    expect(await countRecordsAfterFix(conditions)).toBe(1);
  });

  it.each([true, false])(
    'confirms the one record of a stationary tracker when isDeliveringFixes is %s',
    async (isDeliveringFixes) => {
      const { phone, services, tracker } = await startWithTracker();
      phone.location.isDeliveringFixes = isDeliveringFixes;

      await phone.clock.advanceTime(HOUR_MS);

      const records = listRecords(services, tracker.id);
      expect(records).toHaveLength(1);
      expect(isTrackedUntil(records[0], phone.clock.getNowMs())).toBe(true);
    },
  );

  it('stops confirming the last record while every fix is too inaccurate', async () => {
    const { phone, services, tracker } = await startWithTracker();
    phone.location.accuracyM = 3000;

    await phone.clock.advanceTime(20 * MINUTE_MS);

    expect(isTrackedUntil(listRecords(services, tracker.id)[0], phone.clock.getNowMs())).toBe(
      false,
    );
  });
});

it('leaves a gap between records when the app wakes elsewhere after 6 h without run time', async () => {
  const { phone, services, tracker } = await startWithTracker();
  enterBackground(phone);
  phone.location.isDeliveringFixes = false;
  await phone.clock.advanceTime(6 * HOUR_MS);

  phone.location.position = getPositionNorth(40_000);
  phone.location.isDeliveringFixes = true;
  await phone.clock.advanceTime(MINUTE_MS);

  const [before, after] = listRecords(services, tracker.id);
  expect(getNorthM(after)).toBe(40_000);
  expect(isTrackedUntil(before, after.recordedAt)).toBe(false);
});

it('leaves no gap between the records of a walk', async () => {
  const { phone, services, tracker } = await startWithTracker();

  await movePhone(phone, { northM: 450 });

  const [before, after] = listRecords(services, tracker.id);
  expect(isTrackedUntil(before, after.recordedAt)).toBe(true);
});

it('keeps a record from 01:00 on 1 June in UTC+13 on that date when viewed in UTC+8', async () => {
  const phone = await createTestPhone();
  phone.clock.setWallClock(Date.parse('2027-06-01T01:00:00+13:00'));
  phone.clock.utcOffsetMinutes = 780;
  const { tracker } = await seedTracker(phone);
  const services = await startServices(phone);

  phone.clock.utcOffsetMinutes = 480;
  await phone.clock.advanceTime(6 * MINUTE_MS);

  expect(listRecords(services, tracker.id)).toMatchObject([
    { localDate: '2027-06-01', utcOffsetMinutes: 780 },
  ]);
});

describe('a 900 m jump when a periodic record is due', () => {
  async function deliverTrack(trackM: number[]) {
    const { phone, services, tracker } = await startWithTracker();
    await seedArea(phone, tracker.id);
    phone.location.isDeliveringFixes = false;
    await phone.clock.advanceTime(5 * MINUTE_MS);
    for (const northM of trackM) {
      phone.location.emitFix(getPositionNorth(northM));
      await phone.clock.advanceTime(15_000);
    }
    return { records: summarizeRecords(services, tracker.id), alerts: listAlerts(services) };
  }

  it('enters neither History nor an area check when it is an outlier', async () => {
    expect(await deliverTrack([900, 0])).toEqual({ records: ['connect 0 m'], alerts: [] });
  });

  it('is accepted when the next fix confirms it', async () => {
    expect(await deliverTrack([900, 905])).toMatchObject({
      records: ['connect 0 m', 'periodic 905 m'],
      alerts: [{ kind: 'left' }],
    });
  });
});

describe('a Nearby tracker', () => {
  const NEARBY_TAG = { tag: { dropsLinkOn: 'connect' } } as const;

  it('gets a record at its first sighting and then follows the periodic rule', async () => {
    const { phone, services, tracker } = await startWithTracker(NEARBY_TAG);
    await phone.clock.advanceTime(MINUTE_MS);

    phone.location.position = getPositionNorth(80);
    await phone.clock.advanceTime(5 * MINUTE_MS);

    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m', 'periodic 80 m']);
  });

  it('gets a last record where and when it was last heard', async () => {
    const { phone, services, tag, tracker } = await startWithTracker(NEARBY_TAG);
    await phone.clock.advanceTime(20_000);

    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await movePhone(phone, { northM: 100 });

    expect(listRecords(services, tracker.id).at(-1)).toMatchObject({
      ...HOME,
      source: 'disconnect',
      recordedAt: START_TIME_MS + 20_000,
    });
  });

  it('shares one record between its first sighting and a prompt connect', async () => {
    const { phone, services, tag, tracker } = await startWithTracker(NEARBY_TAG);
    await phone.clock.advanceTime(5000);

    tag.dropsLinkOn = null;
    await phone.clock.advanceTime(5000);

    expect(getStatus(services, tracker.id)).toBe('connected');
    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
  });
});
