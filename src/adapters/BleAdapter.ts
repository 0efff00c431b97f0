import type { Unsubscribe } from '../utils/subscription';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';
export type ScanMode = 'low_power' | 'low_latency';

/** A `direct` connect times out natively. A `pending` connect waits until the tag appears. */
export type ConnectMode = 'direct' | 'pending';

/** Immediate Alert levels: 0 is silent and 2 is the high alert. */
export type AlertLevel = 0 | 2;

export interface Advertisement {
  hardwareId: string;
  name: string | null;
  /** As the platform reports it, which includes 127 for "unavailable". */
  rssiDbm: number | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended when this is called. */
  onError(error: unknown): void;
}

/** A connected tag after service discovery. Reads return null for an absent characteristic. */
export interface BleLink {
  readonly hasImmediateAlert: boolean;
  readonly hasButton: boolean;
  readBatteryPct(): Promise<number | null>;
  readSerial(): Promise<string | null>;
  readFirmware(): Promise<string | null>;
  /** As the platform reports it, which includes 127 for "unavailable". */
  readRssiDbm(): Promise<number | null>;
  writeAlertLevel(level: AlertLevel): Promise<void>;
  /** Turns off the tag's own beep on link loss. Has no effect where the tag lacks the setting. */
  disableLinkLossAlert(): Promise<void>;
}

export interface LinkListener {
  /**
   * Called at most once, and neither for a failed connect nor for `disconnectTag`. When Bluetooth
   * is switched off, only the state change is certain to be reported.
   */
  onLinkLoss(): void;
  onButtonPress(): void;
}

export interface BleAdapter {
  /** Reports the current state, then each change. On iOS the first call can show the prompt. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Scans for key finders. The previous scan must have been stopped. */
  startScan(mode: ScanMode, listener: ScanListener): Promise<void>;
  stopScan(): Promise<void>;
  /** Rejects, with no link left open, on failure and when `disconnectTag` cancels it. */
  connectTag(hardwareId: string, mode: ConnectMode, listener: LinkListener): Promise<BleLink>;
  /** Returns the link that the system kept from an earlier run, or null. Never connects. */
  adoptLink(hardwareId: string, listener: LinkListener): Promise<BleLink | null>;
  /** Closes the link or cancels the connect. Resolves when there is neither. */
  disconnectTag(hardwareId: string): Promise<void>;
}
