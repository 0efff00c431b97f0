import type { ConnectionManager } from './ConnectionManager';
import { OPERATION_TIMEOUT_MS } from './LinkPool';
import type { AlertLevel } from '../../adapters/BleAdapter';
import { SECOND_MS } from '../../constants/time';
import type { Result } from '../../utils/result';
import type { Unsubscribe } from '../../utils/subscription';
import type { ServiceContext } from '../runtime/ServiceContext';

const SOUND_DURATION_MS = 30 * SECOND_MS;
const STOP_RETRY_DELAY_MS = 2 * SECOND_MS;
const HIGH_ALERT: AlertLevel = 2;
const NO_ALERT: AlertLevel = 0;

type SoundResult = Result<null, 'sound_failed'>;

/** Rings tags, and makes sure that none is left ringing. */
export class SoundController {
  private readonly scheduledStops = new Map<string, Unsubscribe>();
  /** Trackers that may be ringing, until they accept `NO_ALERT`. */
  private readonly unsilencedIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly connections: ConnectionManager,
  ) {}

  subscribeToEvents(): void {
    const { events, phoneStore, repositories } = this.context;
    // An earlier run may have ended while a tag rang. A headless run writes to no tag.
    if (phoneStore.getState().appState !== 'headless') {
      for (const { id } of repositories.trackers.listTrackers()) this.unsilencedIds.add(id);
    }
    events.addListener('linkClosed', (trackerId) => this.setRinging(trackerId, false));
    events.addListener('linkOpened', (trackerId) => this.stopSound(trackerId));
    events.addListener('buttonPressed', (trackerId) => this.stopSound(trackerId));
    // The timer for SOUND_DURATION_MS cannot run in the background.
    events.addListener('appStateChanged', (appState) => {
      if (appState === 'foreground') return;
      for (const trackerId of [...this.unsilencedIds]) void this.stopSound(trackerId);
    });
  }

  async playSound(trackerId: string): Promise<SoundResult> {
    this.unsilencedIds.add(trackerId);
    this.setRinging(trackerId, true);
    this.scheduleStop(trackerId, SOUND_DURATION_MS);
    if (await this.writeAlertLevel(trackerId, HIGH_ALERT)) return { ok: true, value: null };
    this.setRinging(trackerId, false);
    return { ok: false, code: 'sound_failed' };
  }

  /** A failed write is retried while the link lasts, and again on the next connect. */
  async stopSound(trackerId: string): Promise<void> {
    if (!this.unsilencedIds.delete(trackerId)) return;
    this.scheduledStops.get(trackerId)?.();
    this.setRinging(trackerId, false);
    if (await this.writeAlertLevel(trackerId, NO_ALERT)) return;
    // A sound that started during the failed write has its own scheduled stop.
    if (this.unsilencedIds.has(trackerId)) return;
    this.unsilencedIds.add(trackerId);
    if (this.connections.getLink(trackerId)) this.scheduleStop(trackerId, STOP_RETRY_DELAY_MS);
  }

  /** Returns whether the write succeeded. */
  private async writeAlertLevel(trackerId: string, level: AlertLevel): Promise<boolean> {
    const link = this.connections.getLink(trackerId);
    if (!link) return false;
    try {
      const write = link.writeAlertLevel(level).then(() => true);
      return await this.context.scheduler.applyTimeout(write, OPERATION_TIMEOUT_MS, false);
    } catch (error) {
      this.context.adapters.logger.logInfo(`Write of alert level ${level} failed`, error);
      return false;
    }
  }

  private scheduleStop(trackerId: string, delayMs: number): void {
    this.scheduledStops.get(trackerId)?.();
    this.scheduledStops.set(
      trackerId,
      this.context.scheduler.scheduleTask(delayMs, () => this.stopSound(trackerId)),
    );
  }

  private setRinging(trackerId: string, isRinging: boolean): void {
    this.context.trackerStore.setState(({ ringingIds }) => {
      const otherIds = ringingIds.filter((id) => id !== trackerId);
      return { ringingIds: isRinging ? [...otherIds, trackerId] : otherIds };
    });
  }
}
