import {
  BleAndroidErrorCode,
  BleError,
  type BleManager,
  type ConnectionOptions,
  type Subscription,
} from 'react-native-ble-plx';

import { cancelConnection } from './cancelConnection';
import { NativeBleLink } from './NativeBleLink';
import { SECOND_MS } from '../../../constants/time';
import type { BleLink, ConnectMode, LinkListener } from '../../BleAdapter';
import type { Logger } from '../../Logger';

/** `timeout` is native, so it also fires in the background. Without it, iOS waits indefinitely. */
const CONNECT_OPTIONS: Record<ConnectMode, ConnectionOptions> = {
  direct: { timeout: 12 * SECOND_MS },
  pending: { autoConnect: true },
};
const MAX_CONNECT_ATTEMPT_COUNT = 3;

/** Android's GATT status 133, after which another attempt often succeeds. */
function isTransientGattError(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error;
}

/** One connection to one tag, from its setup to its end. It is not reusable. */
export class TagConnection {
  private readonly subscriptions: Subscription[] = [];
  private state: 'opening' | 'open' | 'closed' = 'opening';
  private abortStep?: (error: Error) => void;

  constructor(
    private readonly manager: BleManager,
    private readonly logger: Logger,
    private readonly hardwareId: string,
    private readonly listener: LinkListener,
  ) {}

  /** Connects in `mode`, or takes over an `existing` link. A rejection leaves no link open. */
  async openLink(mode: ConnectMode | 'existing'): Promise<BleLink> {
    try {
      if (mode !== 'existing') await this.runStep(() => this.connectDevice(mode));
      const link = await this.runStep(() => {
        // The library also emits this event for a failed connect, so the subscription starts here.
        this.subscribeToDisconnect();
        return this.discoverLink();
      });
      this.assertOpening();
      this.subscribeToButton(link);
      this.state = 'open';
      return link;
    } catch (error) {
      if (this.state === 'opening') await this.closeLink();
      throw error;
    }
  }

  async closeLink(): Promise<void> {
    this.markClosed('The connect was cancelled');
    await cancelConnection(this.manager, this.hardwareId);
  }

  /** Rejects as soon as the connection closes, because the native call may then never settle. */
  private runStep<Value>(step: () => Promise<Value>): Promise<Value> {
    this.assertOpening();
    return new Promise((resolve, reject) => {
      this.abortStep = reject;
      step().then(resolve, reject);
    });
  }

  private assertOpening(): void {
    if (this.state !== 'opening') throw new Error('The connection closed during setup');
  }

  /** Retries without a delay, because timers freeze in the background. */
  private async connectDevice(mode: ConnectMode, attemptCount = 1): Promise<void> {
    try {
      await this.manager.connectToDevice(this.hardwareId, CONNECT_OPTIONS[mode]);
    } catch (error) {
      const canRetry = this.state === 'opening' && attemptCount < MAX_CONNECT_ATTEMPT_COUNT;
      if (!canRetry || !isTransientGattError(error)) throw error;
      await this.connectDevice(mode, attemptCount + 1);
    }
  }

  private async discoverLink(): Promise<NativeBleLink> {
    const { manager, hardwareId } = this;
    await manager.discoverAllServicesAndCharacteristicsForDevice(hardwareId);
    const services = await manager.servicesForDevice(hardwareId);
    const characteristics = await Promise.all(services.map((service) => service.characteristics()));
    return new NativeBleLink(manager, hardwareId, characteristics.flat());
  }

  private subscribeToButton(link: NativeBleLink): void {
    const subscription = link.findButtonCharacteristic()?.monitor((error) => {
      if (this.state !== 'open') return;
      if (error) this.logger.logInfo('Button subscription ended', error);
      else this.listener.onButtonPress();
    });
    if (subscription) this.subscriptions.push(subscription);
  }

  private subscribeToDisconnect(): void {
    const subscription = this.manager.onDeviceDisconnected(this.hardwareId, () => {
      this.handleDisconnect().catch((error: unknown) =>
        this.logger.logError('Disconnect handling failed', error),
      );
    });
    this.subscriptions.push(subscription);
  }

  private async handleDisconnect(): Promise<void> {
    if (this.state === 'opening') return this.markClosed('The link was lost during setup');
    // Switching Bluetooth off can emit the disconnect before the state change.
    const isBluetoothOn = (await this.manager.state()) === 'PoweredOn';
    const isLinkLoss = isBluetoothOn && this.state === 'open';
    this.markClosed('The link was lost');
    if (isLinkLoss) this.listener.onLinkLoss();
  }

  private markClosed(reason: string): void {
    this.state = 'closed';
    this.abortStep?.(new Error(reason));
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
  }
}
