import { seedAlert, seedRecord, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';
import { listAlerts, listRecords, startServices } from '../../../../test/support/testServices';

async function startWithTwoRecords() {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isInRange: false } });
  const older = await seedRecord(phone, tracker.id);
  const newer = await seedRecord(phone, tracker.id);
  await seedAlert(phone, tracker.id, { recordId: newer.id });
  const services = await startServices(phone);
  const getLastLocationId = () => services.trackerCache.findById(tracker.id)?.lastLocationId;
  return { services, tracker, older, newer, getLastLocationId };
}

it('moves lastLocationId to the previous record when the newest is deleted', async () => {
  const { services, older, newer, getLastLocationId } = await startWithTwoRecords();

  services.history.deleteRecord(newer.id);

  expect(getLastLocationId()).toBe(older.id);
});

it('clears lastLocationId when every record is deleted', async () => {
  const { services, older, newer, getLastLocationId } = await startWithTwoRecords();

  services.history.deleteRecord(older.id);
  services.history.deleteRecord(newer.id);

  expect(getLastLocationId()).toBeNull();
});

it('returns null for a record that is already deleted', async () => {
  const { services, newer } = await startWithTwoRecords();
  services.history.deleteRecord(newer.id);

  expect(services.history.deleteRecord(newer.id)).toBeNull();
});

it.each(['older', 'newer'] as const)(
  'restores the %s record at its original index',
  async (key) => {
    const setup = await startWithTwoRecords();
    const { services, tracker, older, newer, getLastLocationId } = setup;

    services.history.restoreRecord(services.history.deleteRecord(setup[key].id)!);

    expect(listRecords(services, tracker.id)).toEqual([older, newer]);
    expect(getLastLocationId()).toBe(newer.id);
  },
);

it("restores an alert's reference to the record", async () => {
  const { services, newer } = await startWithTwoRecords();

  services.history.restoreRecord(services.history.deleteRecord(newer.id)!);

  expect(listAlerts(services)).toMatchObject([{ recordId: newer.id }]);
});

it('restores nothing after the tracker was removed', async () => {
  const { services, tracker, newer } = await startWithTwoRecords();
  const deleted = services.history.deleteRecord(newer.id)!;
  await services.trackers.removeTracker(tracker.id);

  services.history.restoreRecord(deleted);

  expect(listRecords(services, tracker.id)).toEqual([]);
});
