import { createStore } from 'zustand/vanilla';

import type { DisplayDistance } from './distance';
import { DistanceReadout } from './DistanceReadout';
import { computeSignalStrength, isValidRssi, type SignalReading } from './signal';
import { classifySignalTrend, computeWindowMeanDbm, type SignalTrend } from './trend';
import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { DistanceUnits } from '../../utils/units';
import type { ConnectionManager } from '../bluetooth/ConnectionManager';
import { OPERATION_TIMEOUT_MS } from '../bluetooth/LinkPool';
import type { ScanCoordinator } from '../bluetooth/ScanCoordinator';
import type { ServiceContext } from '../runtime/ServiceContext';

const POLL_INTERVAL_MS = 500;
const READING_TIMEOUT_MS = 6 * SECOND_MS;
export const CHART_DURATION_S = 30;

export interface ProximityState {
  /** Null before the first reading and after `READING_TIMEOUT_MS` without one. */
  distance: DisplayDistance | null;
  /** 0…1. */
  strength: number;
  trend: SignalTrend;
  /** The strength in each of the last `CHART_DURATION_S` seconds, oldest first. */
  strengthHistory: (number | null)[];
}

const NO_SIGNAL = { distance: null, strength: 0, trend: 'steady' } as const;

/** Measures one tracker's signal for Find Nearby: by polling its link, or from advertisements. */
export class ProximitySession {
  readonly store = createStore<ProximityState>(() => ({
    ...NO_SIGNAL,
    strengthHistory: Array<null>(CHART_DURATION_S).fill(null),
  }));
  private readout: DistanceReadout | null = null;
  private readings: SignalReading[] = [];
  private isMeasuring = false;
  private isReadInProgress = false;
  private releaseScan: Unsubscribe | null = null;
  private cancelReadingTimeout?: Unsubscribe;

  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanCoordinator,
    private readonly connections: ConnectionManager,
    private readonly trackerId: string,
    private readonly units: DistanceUnits,
  ) {}

  startMeasuring(): Unsubscribe {
    const { events, scheduler } = this.context;
    this.isMeasuring = true;
    const subscriptions = [
      events.addListener('trackerHeard', (trackerId, rssiDbm) => {
        if (trackerId === this.trackerId) this.addReading(rssiDbm);
      }),
      events.addListener('statusChanged', ({ trackerId, status }) => {
        if (trackerId === this.trackerId && status === 'out_of_range') this.clearSignal();
      }),
      events.addListener('appStateChanged', () => this.pollSignal()),
      scheduler.scheduleRepeatingTask(POLL_INTERVAL_MS, () => this.pollSignal()),
      scheduler.scheduleRepeatingTask(SECOND_MS, () => this.advanceChart()),
    ];
    void this.pollSignal();
    return () => {
      this.isMeasuring = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.setScanning(false);
      this.clearSignal();
    };
  }

  private async pollSignal(): Promise<void> {
    const isForeground = this.context.phoneStore.getState().appState === 'foreground';
    const link = this.connections.getLink(this.trackerId);
    this.setScanning(isForeground && !link);
    if (!isForeground || !link || this.isReadInProgress) return;
    this.isReadInProgress = true;
    try {
      const { scheduler } = this.context;
      this.addReading(await scheduler.applyTimeout(link.readRssiDbm(), OPERATION_TIMEOUT_MS, null));
    } catch (error) {
      this.context.adapters.logger.logInfo('RSSI read failed', error);
    } finally {
      this.isReadInProgress = false;
    }
  }

  private setScanning(isScanning: boolean): void {
    if (isScanning) {
      this.releaseScan ??= this.scans.requestScan('low_latency');
    } else {
      this.releaseScan?.();
      this.releaseScan = null;
    }
  }

  private addReading(rssiDbm: number | null): void {
    if (!this.isMeasuring || !isValidRssi(rssiDbm)) return;
    const { scheduler } = this.context;
    const reading = { atMs: scheduler.getMonotonicMs(), rssiDbm };
    const oldestMs = reading.atMs - CHART_DURATION_S * SECOND_MS;
    this.readings = [...this.readings.filter(({ atMs }) => atMs > oldestMs), reading];
    this.readout ??= new DistanceReadout(this.units);
    const { distance, averageRssiDbm } = this.readout.addReading(reading);
    this.store.setState({
      distance,
      strength: computeSignalStrength(averageRssiDbm),
      trend: classifySignalTrend(this.readings, reading.atMs),
    });
    this.cancelReadingTimeout?.();
    this.cancelReadingTimeout = scheduler.scheduleTask(READING_TIMEOUT_MS, () =>
      this.clearSignal(),
    );
  }

  private clearSignal(): void {
    this.cancelReadingTimeout?.();
    this.readout = null;
    this.readings = [];
    this.store.setState(NO_SIGNAL);
  }

  private advanceChart(): void {
    const meanDbm = computeWindowMeanDbm(
      this.readings,
      this.context.scheduler.getMonotonicMs(),
      SECOND_MS,
    );
    const strength = meanDbm === null ? null : computeSignalStrength(meanDbm);
    this.store.setState(({ strengthHistory }) => ({
      strengthHistory: [...strengthHistory.slice(1), strength],
    }));
  }
}
