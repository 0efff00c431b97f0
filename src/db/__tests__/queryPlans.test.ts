import { openRepositories } from '../../../test/support/seedData';
import { createTestPhone } from '../../../test/support/testPhone';
import type { Repositories } from '../createRepositories';

type Query = (repositories: Repositories) => unknown;

/** Returns the steps of SQLite's plan for each statement that `runQuery` executes. */
async function explainQuery(runQuery: Query) {
  const phone = await createTestPhone();
  const repositories = await openRepositories(phone);
  const queryRows = jest.spyOn(phone.sqlite, 'queryRows');
  runQuery(repositories);
  return [...queryRows.mock.calls]
    .flatMap(([sql, parameters]) => phone.sqlite.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map((row) => row.at(-1))
    .join('\n');
}

it.each<[string, Query]>([
  ['listTrackers', ({ trackers }) => trackers.listTrackers()],
  ['refreshLastLocation', ({ trackers }) => trackers.refreshLastLocation('id')],
  ['deleteTracker', ({ trackers }) => trackers.deleteTracker('id')],
  ['findNewestRecord', ({ records }) => records.findNewestRecord('id')],
  ['listRecordsOnDate', ({ records }) => records.listRecordsOnDate('id', '2027-05-12')],
  [
    'listDatesWithRecords',
    ({ records }) => records.listDatesWithRecords('id', '2027-05-01', '2027-05-31'),
  ],
  ['deleteRecordsBefore', ({ records }) => records.deleteRecordsBefore(0, 250)],
  ['deleteArea', ({ areas }) => areas.deleteArea('id')],
  ['listAlerts', ({ alerts }) => alerts.listAlerts({ at: 0, id: 'id' }, 50)],
  ['listAlertIdsOfRecord', ({ alerts }) => alerts.listAlertIdsOfRecord('id')],
  ['countUnreadAlerts', ({ alerts }) => alerts.countUnreadAlerts()],
  ['deleteAlertsBefore', ({ alerts }) => alerts.deleteAlertsBefore(0, 250)],
])('%s neither scans nor sorts the records or alerts', async (_, runQuery) => {
  const plan = await explainQuery(runQuery);

  expect(plan).toContain('SEARCH');
  expect(plan).not.toMatch(/SCAN (location_records|alerts)|TEMP B-TREE/);
});

it('reads the first page of alerts in index order', async () => {
  const plan = await explainQuery(({ alerts }) => alerts.listAlerts(null, 50));

  expect(plan).toContain('USING INDEX alerts_by_time');
});

it('finds a missing address through the partial index', async () => {
  const plan = await explainQuery(({ records }) => records.findRecordWithoutAddress(1000, 3));

  expect(plan).toContain('USING INDEX location_records_without_address');
});
