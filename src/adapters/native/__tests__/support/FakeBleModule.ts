import { DeviceEventEmitter, Platform } from 'react-native';

export const HARDWARE_ID = 'FF:FF:00:00:00:01';

const OPERATION_CANCELLED = 2;
const CONNECTION_FAILED = 200;
const DEVICE_NOT_CONNECTED = 205;

function createNativeError(errorCode, androidErrorCode = null) {
  return new Error(JSON.stringify({ errorCode, androidErrorCode }));
}

export function expandUuid(shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** The native half of react-native-ble-plx with one tag. The library's JavaScript runs unchanged. */
export class FakeBleModule {
  DisconnectionEvent = 'DisconnectionEvent';
  ReadEvent = 'ReadEvent';
  RestoreStateEvent = 'RestoreStateEvent';
  ScanEvent = 'ScanEvent';
  StateChangeEvent = 'StateChangeEvent';

  bluetoothState = 'PoweredOn';
  /** By "service/characteristic", which also serves as the native identifier. */
  characteristics = { '1802/2a06': { isWritableWithoutResponse: true } };
  /** The GATT status of each upcoming connect failure. */
  connectFailures = [];
  connectOptions = [];
  isConnected = false;
  isDiscovered = false;
  isInRange = true;
  rejectPendingConnect = null;
  writes = [];

  addListener = jest.fn();
  cancelTransaction = jest.fn();
  createClient = jest.fn();
  destroyClient = jest.fn();
  onDiscovery = jest.fn();
  readRSSIForDevice = jest.fn();
  removeListeners = jest.fn();
  startDeviceScan = jest.fn();
  stopDeviceScan = jest.fn();

  async state() {
    return this.bluetoothState;
  }

  async isDeviceConnected() {
    return this.isConnected;
  }

  async connectToDevice(id, options) {
    this.connectOptions.push(options);
    if (this.connectFailures.length > 0) {
      this.emitDisconnect();
      throw createNativeError(CONNECTION_FAILED, this.connectFailures.shift());
    }
    if (!this.isInRange) await new Promise((_, reject) => (this.rejectPendingConnect = reject));
    this.isConnected = true;
    return { id };
  }

  async cancelDeviceConnection(id) {
    const { isConnected, rejectPendingConnect } = this;
    rejectPendingConnect?.(createNativeError(OPERATION_CANCELLED));
    this.rejectPendingConnect = null;
    if (!isConnected && Platform.OS === 'ios') throw createNativeError(OPERATION_CANCELLED);
    if (!isConnected && !rejectPendingConnect) throw createNativeError(DEVICE_NOT_CONNECTED);
    this.emitDisconnect();
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    await this.onDiscovery();
    this.isDiscovered = true;
    return { id };
  }

  async servicesForDevice() {
    if (!this.isDiscovered) throw createNativeError(DEVICE_NOT_CONNECTED);
    const serviceIds = new Set(Object.keys(this.characteristics).map((id) => id.split('/')[0]));
    return [...serviceIds].map((id) => ({ id, uuid: expandUuid(id) }));
  }

  async characteristicsForService(serviceId) {
    return Object.entries(this.characteristics)
      .filter(([id]) => id.startsWith(serviceId))
      .map(([id, properties]) => {
        const [serviceUUID, uuid] = id.split('/').map(expandUuid);
        return { ...properties, id, serviceUUID, uuid, value: null };
      });
  }

  async readCharacteristic(id) {
    return { value: Buffer.from(this.characteristics[id].value).toString('base64') };
  }

  async writeCharacteristic(id, value, hasResponse) {
    if (this.characteristics[id].rejectsWrites) throw new Error('Write not permitted');
    this.writes.push({ id, value, hasResponse });
    return { id };
  }

  async descriptorsForCharacteristic(id) {
    return this.characteristics[id].description ? [{ id, uuid: expandUuid('2901') }] : [];
  }

  async readDescriptor(id) {
    return { value: Buffer.from(this.characteristics[id].description).toString('base64') };
  }

  /** The promise stays pending while the subscription lasts. */
  monitorCharacteristic = jest.fn(() => new Promise(() => undefined));

  emitButtonPress() {
    const [, transactionId] = this.monitorCharacteristic.mock.lastCall;
    DeviceEventEmitter.emit(this.ReadEvent, [null, { value: 'AQ==' }, transactionId]);
  }

  /** The event never carries an error, whatever caused it. */
  emitDisconnect() {
    this.isConnected = false;
    this.isDiscovered = false;
    DeviceEventEmitter.emit(this.DisconnectionEvent, [null, { id: HARDWARE_ID }]);
  }

  emitAdvertisement(fields = {}) {
    const device = { id: HARDWARE_ID, name: null, localName: null, rssi: -60, ...fields };
    DeviceEventEmitter.emit(this.ScanEvent, [null, device]);
  }

  emitScanError(errorCode) {
    DeviceEventEmitter.emit(this.ScanEvent, [createNativeError(errorCode).message, null]);
  }

  emitState(state) {
    this.bluetoothState = state;
    DeviceEventEmitter.emit(this.StateChangeEvent, state);
  }
}
