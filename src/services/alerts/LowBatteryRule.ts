import type { AlertService } from './AlertService';
import { isBatteryLow, isNewCellLevel } from './batteryLevel';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Raises one low-battery alert per cell. */
export class LowBatteryRule {
  constructor(
    private readonly context: ServiceContext,
    private readonly alerts: AlertService,
  ) {}

  subscribeToEvents(): void {
    this.context.events.addListener('batteryRead', (trackerId, batteryPct) =>
      this.handleReading(trackerId, batteryPct),
    );
  }

  private handleReading(trackerId: string, batteryPct: number): void {
    const { events, repositories } = this.context;
    const tracker = repositories.trackers.findTracker(trackerId);
    if (!tracker) return;
    if (!tracker.isLowBatteryAlerted && isBatteryLow(batteryPct)) {
      this.raiseAlert(trackerId, batteryPct);
    } else if (tracker.isLowBatteryAlerted && isNewCellLevel(batteryPct)) {
      repositories.trackers.updateTracker(trackerId, { isLowBatteryAlerted: false });
      events.emitEvent('dataChanged', ['trackers']);
    }
  }

  private raiseAlert(trackerId: string, batteryPct: number): void {
    const { adapters, events, repositories } = this.context;
    const at = adapters.clock.getNowMs();
    const alert = repositories.runTransaction(() => {
      repositories.trackers.updateTracker(trackerId, { isLowBatteryAlerted: true });
      return this.alerts.insertAlert({ kind: 'low_battery', trackerId, batteryPct, at });
    });
    events.emitEvent('dataChanged', ['trackers']);
    this.alerts.announceAlert(alert.id);
  }
}
