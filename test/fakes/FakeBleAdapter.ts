import type { FakeClock } from './FakeClock';
import { buildFakeTag, type FakeTag, type TagOperation } from './FakeTag';
import { ListenerSet } from './ListenerSet';
import type {
  BleAdapter,
  BleLink,
  BluetoothState,
  ConnectMode,
  LinkListener,
  ScanListener,
  ScanMode,
} from '../../src/adapters/BleAdapter';
import type { Unsubscribe } from '../../src/utils/subscription';

export const CONNECT_DURATION_MS = 500;
const DIRECT_CONNECT_TIMEOUT_MS = 15_000;
const ADVERTISING_INTERVALS_MS: Record<ScanMode, number> = { low_latency: 500, low_power: 5000 };

interface Connection {
  isEstablished: boolean;
  /** Null for a link that outlived the app's runtime. */
  listener: LinkListener | null;
  /** Starts completing the connect, once the tag is reachable. */
  startHandshake?: () => void;
  rejectConnect?: (error: Error) => void;
}

/** A phone's radio and the tags around it. A connected tag does not advertise. */
export class FakeBleAdapter implements BleAdapter {
  state: BluetoothState = 'on';
  /** Counts pending connects too. */
  linkLimit = 5;
  readonly tags = new Map<string, FakeTag>();
  /** Holds more than one scan only if the app leaked one, as it would on Android. */
  activeScans: { mode: ScanMode; listener: ScanListener; stopAdvertisements: Unsubscribe }[] = [];
  readonly scanStartTimesMs: number[] = [];
  /** The most links and connects that the app requested at once, including refused ones. */
  peakLinkCount = 0;
  private readonly connections = new Map<string, Connection>();
  private readonly stateListeners = new ListenerSet<BluetoothState>();

  constructor(private readonly clock: FakeClock) {}

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    void Promise.resolve().then(() => listener(this.state));
    return this.stateListeners.addListener(listener);
  }

  async startScan(mode: ScanMode, listener: ScanListener): Promise<void> {
    this.scanStartTimesMs.push(this.clock.getNowMs());
    if (this.state !== 'on') return listener.onError(new Error(`Bluetooth state is ${this.state}`));
    const stopAdvertisements = this.clock.startHardwareInterval(
      ADVERTISING_INTERVALS_MS[mode],
      () => {
        for (const { hardwareId, name, rssiDbm } of this.listAdvertisingTags()) {
          listener.onAdvertisement({ hardwareId, name, rssiDbm });
        }
      },
    );
    this.activeScans.push({ mode, listener, stopAdvertisements });
  }

  async stopScan(): Promise<void> {
    this.activeScans.pop()?.stopAdvertisements();
  }

  async connectTag(
    hardwareId: string,
    mode: ConnectMode,
    listener: LinkListener,
  ): Promise<BleLink> {
    const tag = this.getTag(hardwareId);
    if (this.connections.has(hardwareId)) throw new Error(`${hardwareId} already has a connection`);
    this.peakLinkCount = Math.max(this.peakLinkCount, this.connections.size + 1);
    if (this.state !== 'on') throw new Error(`Bluetooth state is ${this.state}`);
    if (this.connections.size >= this.linkLimit)
      throw new Error(`linkLimit of ${this.linkLimit} reached`);

    const connection: Connection = { isEstablished: false, listener };
    this.connections.set(hardwareId, connection);
    const isInProgress = (): boolean =>
      this.connections.get(hardwareId) === connection && !connection.isEstablished;
    tag.operations.push('connect');
    await new Promise<void>((resolve, reject) => {
      connection.rejectConnect = reject;
      connection.startHandshake = () => {
        this.clock.startHardwareTimer(CONNECT_DURATION_MS, () => {
          if (!isInProgress() || !this.isReachable(tag)) return;
          if (tag.dropsLinkOn === 'connect') return this.dropLink(hardwareId);
          connection.isEstablished = true;
          resolve();
        });
      };
      connection.startHandshake();
      if (mode === 'pending') return;
      this.clock.startHardwareTimer(DIRECT_CONNECT_TIMEOUT_MS, () => {
        if (isInProgress()) this.dropLink(hardwareId);
      });
    });
    return this.createLink(tag, connection);
  }

  async adoptLink(hardwareId: string, listener: LinkListener): Promise<BleLink | null> {
    const connection = this.connections.get(hardwareId);
    if (!connection?.isEstablished) return null;
    connection.listener = listener;
    await this.waitForResponse(hardwareId, 'adopt');
    return this.createLink(this.getTag(hardwareId), connection);
  }

  async disconnectTag(hardwareId: string): Promise<void> {
    this.endConnection(hardwareId);
    await this.waitForResponse(hardwareId, 'disconnect');
  }

  addTag(overrides: Parameters<typeof buildFakeTag>[0]): FakeTag {
    const tag = buildFakeTag(overrides);
    this.tags.set(tag.hardwareId, tag);
    return tag;
  }

  getTag(hardwareId: string): FakeTag {
    const tag = this.tags.get(hardwareId);
    if (!tag) throw new Error(`No fake tag has hardwareId ${hardwareId}`);
    return tag;
  }

  updateTag(hardwareId: string, changes: Partial<FakeTag>): void {
    const tag = Object.assign(this.getTag(hardwareId), changes);
    if (!tag.isPoweredOn) tag.alertLevel = 0;
    if (this.isReachable(tag)) this.connections.get(hardwareId)?.startHandshake?.();
    else if (this.isConnected(hardwareId)) this.dropLink(hardwareId);
  }

  isConnected(hardwareId: string): boolean {
    return this.connections.get(hardwareId)?.isEstablished ?? false;
  }

  /** Returns the tags that have a link or a connect in progress. */
  listOccupiedIds(): string[] {
    return [...this.connections.keys()];
  }

  /** Ends a link, or fails a connect, against the app's will. */
  dropLink(hardwareId: string): void {
    const connection = this.connections.get(hardwareId);
    this.endConnection(hardwareId);
    if (connection?.isEstablished) connection.listener?.onLinkLoss();
  }

  pressButton(hardwareId: string): void {
    const tag = this.getTag(hardwareId);
    if (tag.hasButton && this.isConnected(hardwareId))
      this.connections.get(hardwareId)?.listener?.onButtonPress();
  }

  failScan(): void {
    for (const scan of this.activeScans.splice(0)) {
      scan.stopAdvertisements();
      scan.listener.onError(new Error('Scan ended by the platform'));
    }
  }

  /** Reports the disconnects before the new state, which is the harder order for the app. */
  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'on') {
      this.failScan();
      for (const hardwareId of this.listOccupiedIds()) this.dropLink(hardwareId);
    }
    this.stateListeners.emitValue(state);
  }

  /** With `keepsLinks`, established links outlive the runtime, as with iOS state restoration. */
  detachApp({ keepsLinks }: { keepsLinks: boolean }): void {
    this.stateListeners.removeAllListeners();
    for (const scan of this.activeScans.splice(0)) scan.stopAdvertisements();
    for (const [hardwareId, connection] of this.connections) {
      connection.listener = null;
      if (!keepsLinks || !connection.isEstablished) this.connections.delete(hardwareId);
    }
  }

  private endConnection(hardwareId: string): void {
    this.connections.get(hardwareId)?.rejectConnect?.(new Error(`Connect to ${hardwareId} ended`));
    this.connections.delete(hardwareId);
  }

  private waitForResponse(hardwareId: string, operation: string): Promise<void> {
    return new Promise((resolve) => {
      if (this.tags.get(hardwareId)?.neverSettlesOn !== operation) resolve();
    });
  }

  private isReachable(tag: FakeTag): boolean {
    return tag.isPoweredOn && tag.isInRange;
  }

  private listAdvertisingTags(): FakeTag[] {
    return [...this.tags.values()].filter(
      (tag) => this.isReachable(tag) && !this.isConnected(tag.hardwareId),
    );
  }

  private createLink(tag: FakeTag, connection: Connection): BleLink {
    const runOperation = async <Value>(
      operation: TagOperation,
      getResult: () => Value,
    ): Promise<Value> => {
      tag.operations.push(operation);
      await this.waitForResponse(tag.hardwareId, operation);
      const isLinkOpen = (): boolean => this.connections.get(tag.hardwareId) === connection;
      if (tag.dropsLinkOn === operation && isLinkOpen()) this.dropLink(tag.hardwareId);
      if (!isLinkOpen() || tag.rejectsOn === operation)
        throw new Error(`${operation} failed on ${tag.hardwareId}`);
      return getResult();
    };
    return {
      hasImmediateAlert: tag.hasImmediateAlert,
      hasButton: tag.hasButton,
      readBatteryPct: () => runOperation('readBatteryPct', () => tag.batteryPct),
      readSerial: () => runOperation('readSerial', () => tag.serial),
      readFirmware: () => runOperation('readFirmware', () => tag.firmware),
      readRssiDbm: () => runOperation('readRssiDbm', () => tag.rssiDbm),
      disableLinkLossAlert: () => runOperation('disableLinkLossAlert', () => undefined),
      writeAlertLevel: (level) =>
        runOperation('writeAlertLevel', () => {
          tag.alertLevel = level;
        }),
    };
  }
}
