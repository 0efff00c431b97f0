import { openSqlJsConnection, type SqlJsConnection } from '../../../test/fakes/SqlJsConnection';
import { seedTracker } from '../../../test/support/seedData';
import { createTestPhone } from '../../../test/support/testPhone';
import { createRepositories } from '../createRepositories';
import { openDatabase } from '../openDatabase';

const EXPECTED_TABLE_NAMES = [
  'alerts',
  'areas',
  'location_records',
  'separations',
  'settings',
  'trackers',
];

function listTableNames(connection: SqlJsConnection) {
  return connection
    .queryRows("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
    .flat()
    .filter((name) => name !== '__drizzle_migrations' && name !== 'sqlite_sequence');
}

it('creates every table in an empty database', async () => {
  const connection = await openSqlJsConnection();

  await openDatabase(connection);

  expect(listTableNames(connection)).toEqual(EXPECTED_TABLE_NAMES);
});

it('starts with the default settings', async () => {
  const { settings } = createRepositories(await openDatabase(await openSqlJsConnection()));

  expect(settings.getSettings()).toEqual({
    retentionDays: 365,
    notificationsOn: true,
    appearance: 'dark',
  });
});

it('keeps the data when the file is reopened', async () => {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);

  const database = await openDatabase(await openSqlJsConnection(phone.sqlite.exportBytes()));

  expect(createRepositories(database).trackers.findTracker(tracker.id)).toEqual(tracker);
});

it('enables foreign keys on a reopened file', async () => {
  const phone = await createTestPhone();
  await seedTracker(phone);
  const connection = await openSqlJsConnection(phone.sqlite.exportBytes());

  await openDatabase(connection);

  expect(connection.queryRows('PRAGMA foreign_keys')).toEqual([[1]]);
});

it('leaves the data intact when opening fails', async () => {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);
  phone.sqlite.failingPattern = /__drizzle_migrations/;

  await expect(openDatabase(phone.sqlite)).rejects.toThrow();

  phone.sqlite.failingPattern = null;
  const { trackers } = createRepositories(await openDatabase(phone.sqlite));
  expect(trackers.findTracker(tracker.id)).toEqual(tracker);
});

describe('a migration that fails partway', () => {
  async function failMigration() {
    const connection = await openSqlJsConnection();
    connection.failingPattern = /CREATE TABLE `trackers`/;
    await expect(openDatabase(connection)).rejects.toThrow();
    connection.failingPattern = null;
    return connection;
  }

  it('is rolled back', async () => {
    const connection = await failMigration();

    expect(listTableNames(connection)).toEqual([]);
  });

  it('is applied by the next open', async () => {
    const connection = await failMigration();

    await openDatabase(connection);

    expect(listTableNames(connection)).toEqual(EXPECTED_TABLE_NAMES);
  });
});
