import { HOME, type TestPhone } from './testPhone';
import { createRepositories } from '../../src/db/createRepositories';
import { openDatabase } from '../../src/db/openDatabase';
import type { NewAlert, NewArea, NewLocationRecord, NewTracker } from '../../src/db/schema';
import { getLocalDate } from '../../src/utils/localTime';
import type { FakeTag } from '../fakes/FakeTag';

// These write rows directly and emit no event, so call them before the app starts.

export interface TrackerOverrides {
  tag?: Partial<FakeTag>;
  tracker?: Partial<NewTracker>;
}

export async function openRepositories(phone: TestPhone) {
  return createRepositories(await openDatabase(phone.sqlite));
}

/** Stores a tracker named "Keys", and puts its tag in range of the phone. */
export async function seedTracker(phone: TestPhone, overrides: TrackerOverrides = {}) {
  const tag = phone.ble.addTag({
    hardwareId: `FF:FF:00:00:00:${10 + phone.ble.tags.size}`,
    ...overrides.tag,
  });
  const { hardwareId, batteryPct, serial, firmware, hasButton } = tag;
  const { trackers } = await openRepositories(phone);
  const tracker = trackers.insertTracker({
    id: phone.createUuid(),
    name: 'Keys',
    avatarPreset: 'keys',
    createdAt: phone.clock.getNowMs(),
    hardwareId,
    batteryPct,
    serial,
    firmware,
    hasButton,
    ...overrides.tracker,
  });
  return { tag, tracker };
}

export async function seedTrackers(phone: TestPhone, count: number, overrides?: TrackerOverrides) {
  const seeds = [];
  for (let index = 0; index < count; index += 1) seeds.push(await seedTracker(phone, overrides));
  return seeds;
}

/** Stores a record at `HOME` as the tracker's last location. */
export async function seedRecord(
  phone: TestPhone,
  trackerId: string,
  overrides: Partial<NewLocationRecord> = {},
) {
  const { records, trackers } = await openRepositories(phone);
  const { recordedAt = phone.clock.getNowMs(), utcOffsetMinutes = 0 } = overrides;
  const record = records.insertRecord({
    ...HOME,
    id: phone.createUuid(),
    trackerId,
    accuracyM: 10,
    address: '14 Market Street, Alderport',
    source: 'periodic',
    recordedAt,
    confirmedAt: recordedAt,
    utcOffsetMinutes,
    localDate: getLocalDate(recordedAt, utcOffsetMinutes),
    ...overrides,
  });
  trackers.updateTracker(trackerId, { lastLocationId: record.id, lastSeenAt: recordedAt });
  return record;
}

/** Stores "Home": 100 m around `HOME`, trigger `leave`, last state `inside`. */
export async function seedArea(
  phone: TestPhone,
  trackerId: string,
  overrides: Partial<NewArea> = {},
) {
  const { areas } = await openRepositories(phone);
  return areas.insertArea({
    ...HOME,
    id: phone.createUuid(),
    trackerId,
    name: 'Home',
    radiusM: 100,
    trigger: 'leave',
    lastState: 'inside',
    ...overrides,
  });
}

/** Stores an unread "left Home" alert. */
export async function seedAlert(
  phone: TestPhone,
  trackerId: string,
  overrides: Partial<NewAlert> = {},
) {
  const { alerts } = await openRepositories(phone);
  return alerts.insertAlert({
    id: phone.createUuid(),
    trackerId,
    kind: 'left',
    areaName: 'Home',
    at: phone.clock.getNowMs(),
    ...overrides,
  });
}
