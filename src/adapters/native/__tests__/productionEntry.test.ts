import './support/mockDeviceLibraries';

import { requireNativeModule } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { bleModule } from './support/bleSetup';
import { buildLocation } from './support/buildLocation';
import { HARDWARE_ID } from './support/FakeBleModule';
import { flushPromises } from './support/flushPromises';
import { SqlJsConnection } from '../../../../test/fakes/SqlJsConnection';
import { createRepositories } from '../../../db/createRepositories';
import { openDatabase } from '../../../db/openDatabase';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const sqliteModule = jest.requireActual('./support/createSqliteModule').createSqliteModule();
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'ExpoSQLite' ? sqliteModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function grantPermissions() {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
}

async function seedConnectedTracker() {
  const database = new (await initSqlJs()).Database();
  requireNativeModule('ExpoSQLite').database = database;
  const connection = new SqlJsConnection(database);
  const { trackers } = createRepositories(await openDatabase(connection));
  trackers.insertTracker({
    id: '1',
    hardwareId: HARDWARE_ID,
    name: 'Keys',
    avatarPreset: 'keys',
    createdAt: 0,
  });
  bleModule.isConnected = true;
  return connection;
}

it('records a link loss after a background launch, with no component mounted', async () => {
  grantPermissions();
  Location.reverseGeocodeAsync.mockResolvedValue([{ street: 'Mill Lane' }]);
  const connection = await seedConnectedTracker();
  AppState.currentState = 'background';

  jest.requireActual('../../../../index');
  const executeTask = new Map(defineTask.mock.calls).get('location-balanced');
  executeTask({ data: { locations: [buildLocation({ timestamp: Date.now() })] } });
  await flushPromises();
  bleModule.emitDisconnect();
  await flushPromises();

  expect(connection.queryRows('SELECT source, lat, lon FROM location_records')).toContainEqual([
    'disconnect',
    51.5,
    -0.12,
  ]);
});
