import type { ConnectionManager } from './ConnectionManager';
import { MINUTE_MS } from '../../constants/time';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { TrackerCache } from '../trackers/TrackerCache';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Reads the battery level on each connect, and again while the link lasts. */
export class BatteryMonitor {
  constructor(
    private readonly context: ServiceContext,
    private readonly trackerCache: TrackerCache,
    private readonly connections: ConnectionManager,
  ) {}

  subscribeToEvents(): void {
    const { events, scheduler } = this.context;
    events.addListener('linkOpened', (trackerId) => this.refreshBattery(trackerId));
    scheduler.scheduleRepeatingTask(REFRESH_INTERVAL_MS, () =>
      Promise.all(this.trackerCache.listTrackers().map(({ id }) => this.refreshBattery(id))),
    );
  }

  private async refreshBattery(trackerId: string): Promise<void> {
    const { events, repositories } = this.context;
    const batteryPct = await this.readBatteryPct(trackerId);
    const tracker = this.trackerCache.findById(trackerId);
    if (batteryPct === null || !tracker) return;
    if (batteryPct !== tracker.batteryPct) {
      repositories.trackers.updateTracker(trackerId, { batteryPct });
      events.emitEvent('dataChanged', ['trackers']);
    }
    events.emitEvent('batteryRead', trackerId, batteryPct);
  }

  private async readBatteryPct(trackerId: string): Promise<number | null> {
    try {
      return (await this.connections.getLink(trackerId)?.readBatteryPct()) ?? null;
    } catch (error) {
      this.context.adapters.logger.logInfo('Battery read failed', error);
      return null;
    }
  }
}
