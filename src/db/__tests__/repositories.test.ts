import {
  openRepositories,
  seedAlert,
  seedArea,
  seedRecord,
  seedTracker,
} from '../../../test/support/seedData';
import { createTestPhone } from '../../../test/support/testPhone';
import type { AlertDetails } from '../AlertRepository';

async function openWithTracker() {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);
  return { phone, trackerId: tracker.id, repositories: await openRepositories(phone) };
}

describe('alert paging', () => {
  async function openWithAlerts() {
    const { phone, trackerId, repositories } = await openWithTracker();
    for (const [id, at] of Object.entries({ c: 200, e: 100, b: 200, a: 300, d: 200 })) {
      await seedAlert(phone, trackerId, { id, at });
    }
    const listNextPage = (page: AlertDetails[]) =>
      repositories.alerts.listAlerts(page.at(-1) ?? null, 2);
    return { phone, trackerId, listNextPage };
  }

  it('returns each alert once, newest first, when equal timestamps span pages', async () => {
    const { listNextPage } = await openWithAlerts();

    const firstPage = listNextPage([]);
    const secondPage = listNextPage(firstPage);
    const thirdPage = listNextPage(secondPage);

    const idsByPage = [firstPage, secondPage, thirdPage].map((page) => page.map(({ id }) => id));
    expect(idsByPage).toEqual([['a', 'd'], ['c', 'b'], ['e']]);
  });

  it('is not shifted by an alert that arrives between two pages', async () => {
    const { phone, trackerId, listNextPage } = await openWithAlerts();
    const firstPage = listNextPage([]);

    await seedAlert(phone, trackerId, { at: 400 });

    expect(listNextPage(firstPage)).toMatchObject([{ id: 'c' }, { id: 'b' }]);
  });
});

it('rolls back every write of a transaction that fails', async () => {
  const { trackerId, repositories } = await openWithTracker();

  const runFailingTransaction = () =>
    repositories.runTransaction(() => {
      repositories.trackers.updateTracker(trackerId, { name: 'Backpack' });
      repositories.alerts.insertAlert({ id: 'a', kind: 'left', trackerId: 'unknown', at: 100 });
    });

  expect(runFailingTransaction).toThrow('FOREIGN KEY constraint failed');
  expect(repositories.trackers.findTracker(trackerId)?.name).toBe('Keys');
});

it.each([
  "'); DROP TABLE alerts; --",
  '"name" ? :id %_\\',
  '007',
  '1e3',
  'NULL',
  '<b>Tom & Jo</b>',
  'مفاتيح 鍵 👨‍👩‍👧',
])('stores %s as text in names and addresses', async (text) => {
  const { phone, trackerId, repositories } = await openWithTracker();

  repositories.trackers.updateTracker(trackerId, { name: text });
  const area = await seedArea(phone, trackerId, { name: text });
  const record = await seedRecord(phone, trackerId, { address: text });
  const alert = await seedAlert(phone, trackerId, { areaName: area.name, recordId: record.id });

  expect(repositories.alerts.findAlert(alert.id)).toMatchObject({
    trackerName: text,
    areaName: text,
    location: { address: text },
  });
});
