import './support/mockDeviceLibraries';

import { openDatabaseSync } from 'expo-sqlite';

import { createNativeAdapters } from '../createNativeAdapters';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

beforeEach(() => openDatabaseSync.mockReset());

it('opens one database connection across retries', async () => {
  const adapters = createNativeAdapters();

  await Promise.all([adapters.openSqliteConnection(), adapters.openSqliteConnection()]);

  expect(openDatabaseSync.mock.calls).toEqual([['tagfinch.db']]);
});

it('opens the database again after a failed attempt', async () => {
  const adapters = createNativeAdapters();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(adapters.openSqliteConnection()).rejects.toThrow('unable to open database file');

  await adapters.openSqliteConnection();

  expect(openDatabaseSync).toHaveBeenCalledTimes(2);
});
