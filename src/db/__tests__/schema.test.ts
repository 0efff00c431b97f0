import {
  openRepositories,
  seedAlert,
  seedArea,
  seedRecord,
  seedTracker,
} from '../../../test/support/seedData';
import { createTestPhone, type TestPhone } from '../../../test/support/testPhone';

const CHILD_TABLE_NAMES = ['location_records', 'areas', 'alerts', 'separations'];

/** Stores a tracker with one row in each child table. */
async function seedAllTables(phone: TestPhone) {
  const repositories = await openRepositories(phone);
  const { tracker } = await seedTracker(phone);
  const record = await seedRecord(phone, tracker.id);
  const area = await seedArea(phone, tracker.id);
  const alert = await seedAlert(phone, tracker.id, { areaId: area.id, recordId: record.id });
  repositories.separations.insertSeparation({
    id: phone.createUuid(),
    kind: 'left_behind',
    trackerId: tracker.id,
    recordId: record.id,
    lastContactAt: record.recordedAt,
  });
  repositories.settings.updateSettings({ retentionDays: 90 });
  return { repositories, tracker, record, area, alert };
}

describe('foreign keys', () => {
  it.each(CHILD_TABLE_NAMES)(
    'reject a row in %s whose tracker does not exist',
    async (tableName) => {
      const phone = await createTestPhone();
      await seedAllTables(phone);

      const updateRow = () =>
        phone.sqlite.queryRows(`UPDATE ${tableName} SET tracker_id = 'unknown'`);

      expect(updateRow).toThrow('FOREIGN KEY constraint failed');
    },
  );

  it.each(CHILD_TABLE_NAMES)(
    "delete only the removed tracker's rows from %s",
    async (tableName) => {
      const phone = await createTestPhone();
      const { repositories, tracker } = await seedAllTables(phone);
      const other = await seedAllTables(phone);

      repositories.trackers.deleteTracker(tracker.id);

      expect(phone.sqlite.queryRows(`SELECT tracker_id FROM ${tableName}`)).toEqual([
        [other.tracker.id],
      ]);
    },
  );

  it('keep an alert and its areaName when the area is deleted', async () => {
    const { repositories, area, alert } = await seedAllTables(await createTestPhone());

    repositories.areas.deleteArea(area.id);

    expect(repositories.alerts.findAlert(alert.id)).toMatchObject({
      areaId: null,
      areaName: 'Home',
    });
  });

  it.each([
    ['alerts', 'record_id'],
    ['separations', 'record_id'],
    ['trackers', 'last_location_id'],
  ])('clear %s.%s when the record is deleted', async (tableName, columnName) => {
    const phone = await createTestPhone();
    const { repositories, record } = await seedAllTables(phone);

    repositories.records.deleteRecord(record.id);

    expect(phone.sqlite.queryRows(`SELECT ${columnName} FROM ${tableName}`)).toEqual([[null]]);
  });
});

describe('check constraints', () => {
  async function updateColumn(tableName: string, columnName: string, value: string | number) {
    const phone = await createTestPhone();
    await seedAllTables(phone);
    return phone.sqlite.executeStatement(`UPDATE ${tableName} SET "${columnName}" = ?`, [value]);
  }

  it.each([
    ['trackers', 'name', '  '],
    ['trackers', 'battery_pct', -1],
    ['trackers', 'battery_pct', 101],
    ['trackers', 'separation_mode', 'always'],
    ['location_records', 'lat', 90.1],
    ['location_records', 'lon', -180.1],
    ['location_records', 'accuracy_m', 0],
    ['location_records', 'accuracy_m', 200.1],
    ['location_records', 'source', 'manual'],
    ['areas', 'name', ''],
    ['areas', 'lat', -90.1],
    ['areas', 'lon', 180.1],
    ['areas', 'radius_m', 49],
    ['areas', 'radius_m', 5001],
    ['areas', 'trigger', 'dwell'],
    ['areas', 'last_state', 'near'],
    ['alerts', 'kind', 'moved'],
    ['separations', 'kind', 'never'],
    ['settings', 'retention_days', 7],
    ['settings', 'appearance', 'sepia'],
  ])('reject %s.%s = %j', async (tableName, columnName, value) => {
    await expect(updateColumn(tableName, columnName, value)).rejects.toThrow(
      `CHECK constraint failed: ${tableName}_${columnName}`,
    );
  });

  it.each([
    ['trackers', 'battery_pct', 0],
    ['trackers', 'battery_pct', 100],
    ['location_records', 'lat', -90],
    ['location_records', 'lon', 180],
    ['location_records', 'accuracy_m', 200],
    ['areas', 'radius_m', 50],
    ['areas', 'radius_m', 5000],
  ])('accept the limit %s.%s = %j', async (tableName, columnName, value) => {
    await expect(updateColumn(tableName, columnName, value)).resolves.toEqual({ changes: 1 });
  });

  it('allow only the settings row with id 1', async () => {
    await expect(updateColumn('settings', 'id', 2)).rejects.toThrow('settings_single_row');
  });
});

it.each([
  ['trackers', 'hardware_id'],
  ['separations', 'tracker_id'],
])('rejects a duplicate %s.%s', async (tableName, columnName) => {
  const phone = await createTestPhone();
  const { tracker } = await seedAllTables(phone);
  await seedAllTables(phone);

  const updateBothRows = () =>
    phone.sqlite.queryRows(`UPDATE ${tableName} SET ${columnName} = ?`, [tracker.id]);

  expect(updateBothRows).toThrow(`UNIQUE constraint failed: ${tableName}.${columnName}`);
});
