import { fullUUID } from 'react-native-ble-plx';

/** In the lowercase 128-bit form that the library returns. */
export interface CharacteristicPath {
  serviceUuid: string;
  characteristicUuid: string;
}

function buildPath(serviceUuid: string, characteristicUuid: string): CharacteristicPath {
  return { serviceUuid: fullUUID(serviceUuid), characteristicUuid: fullUUID(characteristicUuid) };
}

export const CHARACTERISTICS = {
  immediateAlertLevel: buildPath('1802', '2A06'),
  linkLossAlertLevel: buildPath('1803', '2A06'),
  batteryLevel: buildPath('180F', '2A19'),
  serialNumber: buildPath('180A', '2A25'),
  firmwareRevision: buildPath('180A', '2A26'),
  button: buildPath('FFE0', 'FFE1'),
  vendorSetting: buildPath('FFE0', 'FFE2'),
};

export const USER_DESCRIPTION_UUID = fullUUID('2901');

/** A tag advertises at least one of these. Some advertise only the vendor service. */
export const ADVERTISED_SERVICE_UUIDS = [
  CHARACTERISTICS.immediateAlertLevel.serviceUuid,
  CHARACTERISTICS.linkLossAlertLevel.serviceUuid,
  CHARACTERISTICS.button.serviceUuid,
];
