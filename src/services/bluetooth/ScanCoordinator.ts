import type { ScanMode } from '../../adapters/BleAdapter';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { isBluetoothReady } from '../../store/phoneStore';
import type { Unsubscribe } from '../../utils/subscription';
import { RateLimiter } from '../runtime/RateLimiter';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { Task } from '../runtime/TaskRunner';

/** Android silently ignores scans after 5 starts in 30 s. */
const MAX_STARTS_PER_WINDOW = 4;
const START_WINDOW_MS = 30 * SECOND_MS;
/** Android 14 downgrades a scan after 10 minutes. */
const RESTART_INTERVAL_MS = 9 * MINUTE_MS;
const ERROR_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Owns the single radio scan, and runs it in the fastest mode that any caller requests. */
export class ScanCoordinator {
  private readonly requests = new Set<{ mode: ScanMode }>();
  private readonly startLimiter = new RateLimiter(MAX_STARTS_PER_WINDOW, START_WINDOW_MS);
  private readonly enqueueTask: (task: Task) => Promise<void>;
  private activeScan: { mode: ScanMode; restartAtMs: number } | null = null;
  private retryAtMs = 0;
  private cancelNextUpdate?: Unsubscribe;

  constructor(private readonly context: ServiceContext) {
    this.enqueueTask = context.tasks.createSerialQueue('Scan update');
  }

  subscribeToEvents(): void {
    this.context.events.addListener('phoneStateChanged', () => this.queueUpdate());
  }

  /** Results arrive as `advertisementReceived` events until the returned function is called. */
  requestScan(mode: ScanMode): Unsubscribe {
    const request = { mode };
    this.requests.add(request);
    this.queueUpdate();
    return () => {
      this.requests.delete(request);
      this.queueUpdate();
    };
  }

  private getRequiredMode(): ScanMode | null {
    if (this.requests.size === 0 || !isBluetoothReady(this.context.phoneStore.getState()))
      return null;
    return [...this.requests].some(({ mode }) => mode === 'low_latency')
      ? 'low_latency'
      : 'low_power';
  }

  private queueUpdate(): void {
    void this.enqueueTask(() => this.updateScan());
  }

  private scheduleUpdate(delayMs: number): void {
    this.cancelNextUpdate?.();
    this.cancelNextUpdate = this.context.scheduler.scheduleTask(delayMs, () => this.queueUpdate());
  }

  private async updateScan(): Promise<void> {
    const mode = this.getRequiredMode();
    if (mode === null) return this.stopScan();

    const nowMs = this.context.scheduler.getMonotonicMs();
    const startAtMs = this.activeScan?.mode === mode ? this.activeScan.restartAtMs : this.retryAtMs;
    const waitMs = Math.max(startAtMs - nowMs, this.startLimiter.getWaitMs(nowMs));
    if (waitMs > 0) return this.scheduleUpdate(waitMs);

    try {
      await this.stopScan();
      await this.startScan(mode, nowMs);
    } catch (error) {
      this.handleScanError(error);
    }
  }

  private async startScan(mode: ScanMode, nowMs: number): Promise<void> {
    const { adapters, events, scheduler } = this.context;
    this.startLimiter.recordOperation(nowMs);
    const scan = { mode, restartAtMs: nowMs + RESTART_INTERVAL_MS };
    this.activeScan = scan;
    this.scheduleUpdate(RESTART_INTERVAL_MS);
    await adapters.ble.startScan(mode, {
      onAdvertisement: (advertisement) => {
        scheduler.runDueTasks();
        events.emitEvent('advertisementReceived', advertisement);
      },
      onError: (error) => {
        // A late error of a stopped scan must not start a second scan beside the active one.
        if (this.activeScan === scan) this.handleScanError(error);
      },
    });
  }

  private async stopScan(): Promise<void> {
    this.cancelNextUpdate?.();
    if (!this.activeScan) return;
    this.activeScan = null;
    await this.context.adapters.ble.stopScan();
  }

  private handleScanError(error: unknown): void {
    const { adapters, events, scheduler } = this.context;
    adapters.logger.logInfo('Scan failed', error);
    this.activeScan = null;
    this.retryAtMs = scheduler.getMonotonicMs() + ERROR_RETRY_DELAY_MS;
    this.scheduleUpdate(ERROR_RETRY_DELAY_MS);
    events.emitEvent('scanFailed');
  }
}
