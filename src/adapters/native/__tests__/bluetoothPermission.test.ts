import './support/mockDeviceLibraries';

import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import {
  getBluetoothPermission,
  requestBluetoothPermission,
} from '../bluetooth/bluetoothPermission';

it.each([
  [['granted', 'granted'], 'granted'],
  [['granted', 'denied'], 'requestable'],
  [['blocked', 'denied'], 'blocked'],
  [['unavailable'], 'granted'],
])('combines the statuses %j into %s', async (statuses, expectedStatus) => {
  checkMultiple.mockResolvedValue({ ...statuses });

  expect(await getBluetoothPermission()).toBe(expectedStatus);
});

it.each(
  Platform.select({
    ios: [['18.0', ['ios.permission.BLUETOOTH']]],
    android: [
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ],
  }),
)('on system version %s requests %j', async (version, expectedPermissions) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await requestBluetoothPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});
