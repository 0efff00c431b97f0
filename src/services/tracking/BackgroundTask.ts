import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import type { AlertService } from '../alerts/AlertService';
import type { ScanCoordinator } from '../bluetooth/ScanCoordinator';
import type { PositionService } from '../location/PositionService';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Android ends the task's job after 15 s. Timers run while the task is pending. */
const HEADLESS_SCAN_DURATION_MS = 4 * SECOND_MS;

/** The body of the system's location task. It needs no mounted component. */
export class BackgroundTask {
  constructor(
    private readonly context: ServiceContext,
    private readonly position: PositionService,
    private readonly scans: ScanCoordinator,
    private readonly alerts: AlertService,
  ) {}

  /** Resolves when the work is complete, because a headless runtime ends soon afterwards. */
  async processFixes(fixes: Fix[]): Promise<void> {
    const { phoneStore, scheduler } = this.context;
    scheduler.runDueTasks();
    if (phoneStore.getState().appState === 'headless') await this.processHeadlessRun(fixes);
    else this.receiveFixes(fixes);
    await this.alerts.waitForNotifications();
  }

  private async processHeadlessRun(fixes: Fix[]): Promise<void> {
    const { repositories, tasks } = this.context;
    if (repositories.trackers.listTrackers().length === 0) return;
    await tasks.runTask('Fix filter restore', () => this.position.restoreFilter());
    this.receiveFixes(fixes);
    await tasks.runTask('Fix filter save', () => this.position.saveFilter());
    await this.runHeadlessScan();
  }

  private receiveFixes(fixes: Fix[]): void {
    const orderedFixes = [...fixes].sort((first, second) => first.timestampMs - second.timestampMs);
    for (const fix of orderedFixes) this.position.receiveFix(fix);
  }

  private async runHeadlessScan(): Promise<void> {
    const releaseScan = this.scans.requestScan('low_latency');
    await new Promise<void>((resolve) =>
      this.context.scheduler.scheduleTask(HEADLESS_SCAN_DURATION_MS, resolve),
    );
    releaseScan();
  }
}
