import type { BleManager, Characteristic } from 'react-native-ble-plx';

import { CHARACTERISTICS, USER_DESCRIPTION_UUID, type CharacteristicPath } from './gattUuids';
import { decodeBatteryPct, decodeText, encodeByte } from './gattValues';
import type { AlertLevel, BleLink } from '../../BleAdapter';

const LINK_LOSS_DESCRIPTION_PATTERN = /link[\s_-]?los[st]/i;

async function clearSetting(characteristic: Characteristic): Promise<void> {
  const value = encodeByte(0);
  if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(value);
  else await characteristic.writeWithoutResponse(value);
}

/** `characteristics` are valid for one connection only. */
export class NativeBleLink implements BleLink {
  constructor(
    private readonly manager: BleManager,
    private readonly hardwareId: string,
    private readonly characteristics: Characteristic[],
  ) {}

  get hasImmediateAlert(): boolean {
    return this.findCharacteristic(CHARACTERISTICS.immediateAlertLevel) !== undefined;
  }

  get hasButton(): boolean {
    return this.findButtonCharacteristic() !== undefined;
  }

  findButtonCharacteristic(): Characteristic | undefined {
    const characteristic = this.findCharacteristic(CHARACTERISTICS.button);
    return characteristic?.isNotifiable ? characteristic : undefined;
  }

  async readBatteryPct(): Promise<number | null> {
    return decodeBatteryPct(await this.readValue(CHARACTERISTICS.batteryLevel));
  }

  async readSerial(): Promise<string | null> {
    return decodeText(await this.readValue(CHARACTERISTICS.serialNumber));
  }

  async readFirmware(): Promise<string | null> {
    return decodeText(await this.readValue(CHARACTERISTICS.firmwareRevision));
  }

  async readRssiDbm(): Promise<number | null> {
    return (await this.manager.readRSSIForDevice(this.hardwareId)).rssi;
  }

  async writeAlertLevel(level: AlertLevel): Promise<void> {
    const characteristic = this.findCharacteristic(CHARACTERISTICS.immediateAlertLevel);
    if (!characteristic) throw new Error(`Alert level ${level} needs the Immediate Alert service`);
    // The standard specifies a write without response, which some tags do not offer.
    const value = encodeByte(level);
    if (characteristic.isWritableWithoutResponse) await characteristic.writeWithoutResponse(value);
    else await characteristic.writeWithResponse(value);
  }

  async disableLinkLossAlert(): Promise<void> {
    await Promise.all([this.disableStandardLinkLossAlert(), this.disableVendorLinkLossAlert()]);
  }

  private async disableStandardLinkLossAlert(): Promise<void> {
    const characteristic = this.findCharacteristic(CHARACTERISTICS.linkLossAlertLevel);
    if (characteristic) await clearSetting(characteristic);
  }

  /** On some tags the vendor setting mutes ringing, so its description must name link loss. */
  private async disableVendorLinkLossAlert(): Promise<void> {
    const characteristic = this.findCharacteristic(CHARACTERISTICS.vendorSetting);
    if (!characteristic) return;
    const descriptors = await characteristic.descriptors();
    const descriptor = descriptors.find(({ uuid }) => uuid === USER_DESCRIPTION_UUID);
    if (!descriptor) return;
    const description = decodeText((await descriptor.read()).value) ?? '';
    if (LINK_LOSS_DESCRIPTION_PATTERN.test(description)) await clearSetting(characteristic);
  }

  private async readValue(path: CharacteristicPath): Promise<string | null> {
    const characteristic = this.findCharacteristic(path);
    return characteristic?.isReadable ? (await characteristic.read()).value : null;
  }

  private findCharacteristic(path: CharacteristicPath): Characteristic | undefined {
    return this.characteristics.find(
      ({ serviceUUID, uuid }) =>
        serviceUUID === path.serviceUuid && uuid === path.characteristicUuid,
    );
  }
}
