import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const INTROSPECT_ARGUMENTS =
  '--env-file=dev/expo.env node_modules/expo/bin/cli config --type introspect --json'.split(' ');

const configJson = execFileSync(process.execPath, INTROSPECT_ARGUMENTS, {
  cwd: PROJECT_ROOT,
  encoding: 'utf8',
});
const { ios, android } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;

function findPermissionEntries(name, elementName = 'uses-permission') {
  return manifest[elementName]
    .map((element) => element.$)
    .filter((attributes) => attributes['android:name'] === `android.permission.${name}`);
}

it('refers only to assets that exist', () => {
  const assetPaths = configJson.match(/\.\/assets\/[^"]+/g);

  expect(assetPaths.filter((assetPath) => !existsSync(path.join(PROJECT_ROOT, assetPath)))).toEqual(
    [],
  );
});

describe('iOS', () => {
  it.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has its own text for %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/Tagfinch .*tracker/);
  });

  it.each(['NSMicrophoneUsageDescription', 'NSMotionUsageDescription'])('omits %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  it('runs in the background for Bluetooth and location only', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['bluetooth-central', 'location']);
  });

  it('has no push entitlement, nor any other', () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe('Android', () => {
  it.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'SCHEDULE_EXACT_ALARM',
  ])('declares %s once, for every system version', (name) => {
    expect(findPermissionEntries(name)).toEqual([{ 'android:name': `android.permission.${name}` }]);
  });

  it('scans without the location permission', () => {
    expect(findPermissionEntries('BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  it.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    'removes the duplicate %s',
    (name) => {
      expect(findPermissionEntries(name, 'uses-permission-sdk-23')).toMatchObject([
        { 'tools:node': 'remove' },
      ]);
    },
  );

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('blocks %s', (name) => {
    expect(findPermissionEntries(name)).toMatchObject([{ 'tools:node': 'remove' }]);
  });

  it.each(['CAMERA', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
    'does not block %s, which a library declares',
    (name) => {
      expect(findPermissionEntries(name)).not.toContainEqual(
        expect.objectContaining({ 'tools:node': 'remove' }),
      );
    },
  );

  it('omits ACTIVITY_RECOGNITION', () => {
    expect(findPermissionEntries('ACTIVITY_RECOGNITION')).toEqual([]);
  });

  it('turns backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
