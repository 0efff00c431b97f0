import { BleManager, ScanMode as AndroidScanMode, type State } from 'react-native-ble-plx';

import { cancelConnection } from './cancelConnection';
import { ADVERTISED_SERVICE_UUIDS } from './gattUuids';
import { trimTagText } from './gattValues';
import { TagConnection } from './TagConnection';
import type { Unsubscribe } from '../../../utils/subscription';
import type {
  BleAdapter,
  BleLink,
  BluetoothState,
  ConnectMode,
  LinkListener,
  ScanListener,
  ScanMode,
} from '../../BleAdapter';
import type { Logger } from '../../Logger';

const RESTORE_STATE_IDENTIFIER = 'tagfinch-central';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const ANDROID_SCAN_MODES: Record<ScanMode, AndroidScanMode> = {
  low_power: AndroidScanMode.LowPower,
  low_latency: AndroidScanMode.LowLatency,
};

export class NativeBleAdapter implements BleAdapter {
  /** The latest connection of each tag, by `hardwareId`. */
  private readonly connections = new Map<string, TagConnection>();
  private manager?: BleManager;

  constructor(private readonly logger: Logger) {}

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    const emitsCurrentState = true;
    const subscription = this.getManager().onStateChange(
      (state) => listener(BLUETOOTH_STATES[state]),
      emitsCurrentState,
    );
    return () => subscription.remove();
  }

  async startScan(mode: ScanMode, listener: ScanListener): Promise<void> {
    // The library keeps the listener of a scan that ended with an error.
    await this.stopScan();
    await this.getManager().startDeviceScan(
      ADVERTISED_SERVICE_UUIDS,
      { scanMode: ANDROID_SCAN_MODES[mode], allowDuplicates: true },
      (error, device) => {
        if (!device) return listener.onError(error);
        listener.onAdvertisement({
          hardwareId: device.id,
          name: trimTagText(device.localName) ?? trimTagText(device.name),
          rssiDbm: device.rssi,
        });
      },
    );
  }

  stopScan(): Promise<void> {
    return this.getManager().stopDeviceScan();
  }

  connectTag(hardwareId: string, mode: ConnectMode, listener: LinkListener): Promise<BleLink> {
    return this.createConnection(hardwareId, listener).openLink(mode);
  }

  async adoptLink(hardwareId: string, listener: LinkListener): Promise<BleLink | null> {
    // The connection exists before the check, so that `disconnectTag` can cancel the adoption.
    const connection = this.createConnection(hardwareId, listener);
    const isConnected = await this.getManager().isDeviceConnected(hardwareId);
    return isConnected ? connection.openLink('existing') : null;
  }

  disconnectTag(hardwareId: string): Promise<void> {
    // A restored link has no connection until it is adopted.
    const connection = this.connections.get(hardwareId);
    return connection ? connection.closeLink() : cancelConnection(this.getManager(), hardwareId);
  }

  private createConnection(hardwareId: string, listener: LinkListener): TagConnection {
    const connection = new TagConnection(this.getManager(), this.logger, hardwareId, listener);
    this.connections.set(hardwareId, connection);
    return connection;
  }

  /** Construction shows the iOS permission prompt, so it waits for the first use. */
  private getManager(): BleManager {
    this.manager ??= new BleManager({
      restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
      // Restoration needs a callback. Its list includes pending connects, so `adoptLink` ignores it.
      restoreStateFunction: () => undefined,
    });
    return this.manager;
  }
}
