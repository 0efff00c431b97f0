import { seedAlert, seedRecord, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  enterForeground,
  getNorthM,
  getPositionNorth,
  type TestPhone,
} from '../../../../test/support/testPhone';
import {
  listRecords,
  restartServices,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { type Services } from '../../createServices';

const HOME_ADDRESS = '14 Market Street, Alderport';

function listAddresses(services: Services, trackerId: string) {
  return listRecords(services, trackerId).map(({ address }) => address);
}

/** Stores `recordCount` records without an address, 100 m apart, for an absent tag. */
async function seedBacklog(recordCount: number) {
  const phone = await createTestPhone();
  const { tag, tracker } = await seedTracker(phone, { tag: { isInRange: false } });
  for (let index = 1; index <= recordCount; index += 1) {
    await seedRecord(phone, tracker.id, { ...getPositionNorth(index * 100), address: null });
  }
  return { phone, tag, tracker };
}

it('looks up the address after the record is saved', async () => {
  const { services, tracker } = await startWithTracker();

  expect(listAddresses(services, tracker.id)).toEqual([HOME_ADDRESS]);
});

it.each([
  {
    occasion: 'when the network returns',
    trigger: (phone: TestPhone) => phone.network.setOnline(true),
  },
  { occasion: 'on resume', trigger: enterForeground },
  {
    occasion: 'at the next start',
    trigger: (phone: TestPhone) => restartServices(phone, { keepsLinks: true }),
  },
])('retries a lookup that failed offline $occasion', async ({ trigger }) => {
  const phone = await createTestPhone();
  phone.network.isOnline = false;
  const { tracker } = await seedTracker(phone);
  const services = await startServices(phone);
  expect(listAddresses(services, tracker.id)).toEqual([null]);

  phone.network.isOnline = true;
  await trigger(phone);
  await phone.clock.advanceTime(0);

  expect(listAddresses(services, tracker.id)).toEqual([HOME_ADDRESS]);
});

it('makes one lookup for 60 reconnects in an hour at one position', async () => {
  const { phone, services, tag, tracker } = await startWithTracker();

  for (let minute = 0; minute < 60; minute += 1) {
    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(MINUTE_MS);
  }

  expect(phone.geocoder.requestedPositions).toHaveLength(1);
  expect(listAddresses(services, tracker.id)).toEqual(Array(121).fill(HOME_ADDRESS));
});

it('resolves the backlog newest first', async () => {
  const { phone } = await seedBacklog(3);

  await startServices(phone);
  await phone.clock.advanceTime(10_000);

  expect(phone.geocoder.requestedPositions.map(getNorthM)).toEqual([300, 200, 100]);
});

it('resolves a new record ahead of the backlog', async () => {
  const { phone, tag, tracker } = await seedBacklog(20);
  const services = await startServices(phone);

  phone.ble.updateTag(tag.hardwareId, { isInRange: true });
  await phone.clock.advanceTime(500);

  expect(listAddresses(services, tracker.id).at(-1)).toBe(HOME_ADDRESS);
});

it('stops asking for a position after three answers without an address', async () => {
  const { phone } = await seedBacklog(1);
  phone.geocoder.addressIndex.findAddress = () => null;
  await startServices(phone);

  for (let resumeCount = 0; resumeCount < 5; resumeCount += 1) {
    enterForeground(phone);
    await phone.clock.advanceTime(5000);
  }

  expect(phone.geocoder.requestedPositions).toHaveLength(3);
});

describe('a geocoder that never answers', () => {
  it.each([
    [14_000, 1],
    [17_000, 2],
    [HOUR_MS, 3],
  ])(
    'is asked one lookup at a time, three times at most: after %i ms the count is %i',
    async (elapsedMs, expectedCount) => {
      const { phone } = await seedBacklog(5);
      phone.geocoder.isUnresponsive = true;
      await startServices(phone);

      await phone.clock.advanceTime(elapsedMs);

      expect(phone.geocoder.requestedPositions).toHaveLength(expectedCount);
    },
  );

  it('blocks neither later records nor their lookups, with timers frozen', async () => {
    const phone = await createTestPhone();
    phone.geocoder.isUnresponsive = true;
    const { tag, tracker } = await seedTracker(phone);
    const services = await startServices(phone);
    enterBackground(phone);

    phone.geocoder.isUnresponsive = false;
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(30_000);

    expect(listAddresses(services, tracker.id)).toEqual([null, HOME_ADDRESS]);
  });
});

it.each([
  {
    subject: 'a record with an alert',
    hasAlert: true,
    expected: ['trackers', 'records', 'alerts'],
  },
  { subject: 'any other record', hasAlert: false, expected: ['trackers', 'records'] },
])('reports the address of $subject as a change of $expected', async ({ hasAlert, expected }) => {
  const { phone, tracker } = await seedBacklog(0);
  const record = await seedRecord(phone, tracker.id, { address: null });
  await seedAlert(phone, tracker.id, { recordId: hasAlert ? record.id : null });
  phone.network.isOnline = false;
  const services = await startServices(phone);
  const changedResources: string[] = [];
  services.events.addListener('dataChanged', (resources) => changedResources.push(...resources));

  phone.network.setOnline(true);
  await phone.clock.advanceTime(0);

  expect(changedResources).toEqual(expected);
});
