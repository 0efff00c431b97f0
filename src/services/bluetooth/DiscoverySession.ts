import { createStore } from 'zustand/vanilla';

import type { ScanCoordinator } from './ScanCoordinator';
import type { Advertisement } from '../../adapters/BleAdapter';
import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import { countSignalBars, isValidRssi, MIN_RSSI_DBM } from '../proximity/signal';
import type { ServiceContext } from '../runtime/ServiceContext';

const SCAN_DURATION_S = 30;

export interface DiscoveredTag {
  hardwareId: string;
  name: string | null;
  signalBarCount: number;
}

export interface DiscoveryState {
  /** 0 when the scan has ended. */
  remainingSeconds: number;
  hasScanFailed: boolean;
  tags: DiscoveredTag[];
}

const INITIAL_STATE: DiscoveryState = {
  remainingSeconds: SCAN_DURATION_S,
  hasScanFailed: false,
  tags: [],
};

/** The 30 s scan of Add Device. It publishes once a second, however many tags advertise. */
export class DiscoverySession {
  readonly store = createStore<DiscoveryState>(() => INITIAL_STATE);
  private readonly heardTags = new Map<string, { name: string | null; rssiDbm: number }>();
  private isOrderLocked = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanCoordinator,
  ) {}

  /** Clears earlier results and scans until the time is up or the returned function is called. */
  startScan(): Unsubscribe {
    const { events, scheduler } = this.context;
    this.heardTags.clear();
    this.isOrderLocked = false;
    this.store.setState(INITIAL_STATE);

    const endMs = scheduler.getMonotonicMs() + SCAN_DURATION_S * SECOND_MS;
    const stopScan = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
    const subscriptions = [
      this.scans.requestScan('low_latency'),
      events.addListener('advertisementReceived', (advertisement) =>
        this.recordAdvertisement(advertisement),
      ),
      events.addListener('scanFailed', () => this.store.setState({ hasScanFailed: true })),
      scheduler.scheduleRepeatingTask(SECOND_MS, () => {
        const remainingSeconds = Math.max(
          0,
          Math.ceil((endMs - scheduler.getMonotonicMs()) / SECOND_MS),
        );
        this.store.setState({ remainingSeconds, tags: this.listTags() });
        if (remainingSeconds === 0) stopScan();
      }),
    ];
    return stopScan;
  }

  /** Stops rows from moving once the user touches the list. Later tags are appended. */
  lockOrder(): void {
    this.isOrderLocked = true;
  }

  private recordAdvertisement({ hardwareId, name, rssiDbm }: Advertisement): void {
    if (this.store.getState().hasScanFailed) this.store.setState({ hasScanFailed: false });
    // Some tags send their name in a separate packet.
    const previous = this.heardTags.get(hardwareId);
    this.heardTags.set(hardwareId, {
      name: name ?? previous?.name ?? null,
      rssiDbm: isValidRssi(rssiDbm) ? rssiDbm : (previous?.rssiDbm ?? MIN_RSSI_DBM),
    });
  }

  /** Listed tags keep their order. A new tag goes above those that have fewer signal bars. */
  private listTags(): DiscoveredTag[] {
    const currentTags = new Map(
      [...this.heardTags]
        .sort(([, first], [, second]) => second.rssiDbm - first.rssiDbm)
        .map(([hardwareId, { name, rssiDbm }]) => [
          hardwareId,
          { hardwareId, name, signalBarCount: countSignalBars(rssiDbm) },
        ]),
    );
    const tags = this.store.getState().tags.map((tag) => currentTags.get(tag.hardwareId) ?? tag);
    const newTags = [...currentTags.values()].filter((tag) => !tags.includes(tag));
    for (const newTag of newTags) {
      const weakerIndex = tags.findIndex((tag) => tag.signalBarCount < newTag.signalBarCount);
      tags.splice(this.isOrderLocked || weakerIndex < 0 ? tags.length : weakerIndex, 0, newTag);
    }
    return tags;
  }
}
