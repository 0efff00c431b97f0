import { ConnectBackoff } from './ConnectBackoff';
import { GracePeriods } from './GracePeriods';
import {
  hasLinkPriority,
  hasPermanentSlot,
  MAX_LINK_COUNT,
  planLinks,
  type LinkCandidate,
} from './linkPlan';
import { LinkPool } from './LinkPool';
import type { BleLink, ConnectMode } from '../../adapters/BleAdapter';
import { SECOND_MS } from '../../constants/time';
import type { Tracker } from '../../db/schema';
import { isBluetoothReady } from '../../store/phoneStore';
import { selectStatus } from '../../store/trackerStore';
import type { LinkCloseReason, StatusChange } from '../runtime/EventBus';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { Task } from '../runtime/TaskRunner';
import type { TrackerCache } from '../trackers/TrackerCache';

/** How long one adoption may delay the other trackers. It can still complete afterwards. */
const ADOPTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Keeps paired trackers connected, within `MAX_LINK_COUNT`. */
export class ConnectionManager {
  private readonly pool: LinkPool;
  private readonly backoff: ConnectBackoff;
  private readonly enqueueTask: (task: Task) => Promise<void>;
  private readonly gracePeriods: GracePeriods;
  private hasAdoptedLinks = false;
  private pairingHardwareId: string | null = null;
  private requestedTrackerId: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly trackerCache: TrackerCache,
  ) {
    this.enqueueTask = context.tasks.createSerialQueue('Link update');
    this.backoff = new ConnectBackoff(context.scheduler, () => this.queueUpdate());
    this.gracePeriods = new GracePeriods(context.scheduler, () => this.queueUpdate());
    this.pool = new LinkPool(context, {
      onLinkClosed: (hardwareId, reason) => this.handleLinkClosed(hardwareId, reason),
      onSlotFreed: () => this.queueUpdate(),
      onButtonPress: (hardwareId) => {
        const tracker = trackerCache.findByHardwareId(hardwareId);
        if (tracker) context.events.emitEvent('buttonPressed', tracker.id);
      },
    });
  }

  subscribeToEvents(): void {
    const { events } = this.context;
    events.addListener('phoneStateChanged', () => this.handlePhoneState());
    events.addListener('trackerAlertsChanged', () => this.queueUpdate());
    events.addListener('trackerRemoved', ({ hardwareId }) => this.releaseTag(hardwareId));
    events.addListener('linkOpened', (trackerId) => this.backoff.recordLinkOpened(trackerId));
    events.addListener('statusChanged', (change) => this.handleStatusChange(change));
  }

  getLink(trackerId: string): BleLink | undefined {
    const tracker = this.trackerCache.findById(trackerId);
    return tracker && this.pool.getLink(tracker.hardwareId);
  }

  /** Connects a Nearby tracker so that it can ring, releasing another link if none is free. */
  async requestLink(trackerId: string): Promise<void> {
    if (selectStatus(this.context.trackerStore.getState(), trackerId) !== 'nearby') return;
    this.requestedTrackerId = trackerId;
    this.backoff.clearFailures(trackerId);
    // Android's pending connect is slow, so a direct one replaces it.
    const hardwareId = this.trackerCache.findById(trackerId)?.hardwareId;
    if (hardwareId && this.pool.getSlotState(hardwareId) === 'pending')
      await this.pool.closeLink(hardwareId, 'released');
    this.queueUpdate();
  }

  /** Connects an unpaired tag. The caller must call `endPairing` afterwards, whatever the result. */
  async beginPairing(hardwareId: string): Promise<BleLink | null> {
    if (!isBluetoothReady(this.context.phoneStore.getState())) return null;
    this.pairingHardwareId = hardwareId;
    // Links that the system kept count toward the limit only after the queued adoption.
    await this.enqueueTask(() => undefined);
    await this.pool.closeLink(hardwareId, 'released');
    await this.ensureFreeSlot();
    const hasEnded = this.pairingHardwareId !== hardwareId;
    return hasEnded ? null : this.pool.openLink(hardwareId, 'direct');
  }

  isTagConnected(hardwareId: string): boolean {
    return this.pool.getLink(hardwareId) !== undefined;
  }

  /** Keeps the link to `hardwareId` if a tracker was stored for it, and closes it otherwise. */
  async endPairing(hardwareId: string): Promise<void> {
    this.pairingHardwareId = null;
    const tracker = this.trackerCache.findByHardwareId(hardwareId);
    if (tracker && this.isTagConnected(hardwareId)) {
      this.context.events.emitEvent('linkOpened', tracker.id, false);
    } else {
      await this.pool.closeLink(hardwareId, 'released');
    }
    this.queueUpdate();
  }

  /** A tag without a slot can still have a link that the system kept from an earlier run. */
  private async releaseTag(hardwareId: string): Promise<void> {
    const { adapters, phoneStore } = this.context;
    if (this.pool.getSlotState(hardwareId)) return this.pool.closeLink(hardwareId, 'released');
    if (phoneStore.getState().permissions.bluetooth !== 'granted') return;
    await adapters.ble.disconnectTag(hardwareId);
  }

  private handleStatusChange({ trackerId, status }: StatusChange): void {
    // A tag that is heard just after its link dropped has not been absent.
    const hasReturned = status === 'nearby' && !this.gracePeriods.isActive(trackerId);
    if (hasReturned) this.backoff.clearFailures(trackerId);
    this.clearRequest(trackerId);
    this.queueUpdate();
  }

  private clearRequest(trackerId: string): void {
    if (this.requestedTrackerId === trackerId) this.requestedTrackerId = null;
  }

  private handlePhoneState(): void {
    if (!isBluetoothReady(this.context.phoneStore.getState())) {
      this.hasAdoptedLinks = false;
      for (const hardwareId of this.pool.listHardwareIds()) {
        void this.pool.closeLink(hardwareId, 'bluetooth_off');
      }
    }
    this.queueUpdate();
  }

  private handleLinkClosed(hardwareId: string, reason: LinkCloseReason): void {
    const tracker = this.trackerCache.findByHardwareId(hardwareId);
    if (!tracker) return;
    if (reason === 'lost') {
      this.backoff.recordLinkLost(tracker.id);
      this.gracePeriods.startPeriod(tracker.id, { wasRinging: this.isRinging(tracker.id) });
    }
    this.context.events.emitEvent('linkClosed', tracker.id, reason);
  }

  private isRinging(trackerId: string): boolean {
    return this.context.trackerStore.getState().ringingIds.includes(trackerId);
  }

  /** When all slots are occupied, closes the one whose loss matters least. */
  private async ensureFreeSlot(): Promise<void> {
    const getReleaseCost = (hardwareId: string): number => {
      const tracker = this.trackerCache.findByHardwareId(hardwareId);
      if (!tracker) return 0;
      if (this.isRinging(tracker.id)) return 4;
      return (hasLinkPriority(tracker) ? 2 : 0) + (this.isTagConnected(hardwareId) ? 1 : 0);
    };
    const hardwareIds = this.pool.listHardwareIds();
    const [lowestPriorityId] = hardwareIds.sort(
      (first, second) => getReleaseCost(first) - getReleaseCost(second),
    );
    if (lowestPriorityId && hardwareIds.length >= MAX_LINK_COUNT)
      await this.pool.closeLink(lowestPriorityId, 'released');
  }

  private queueUpdate(): void {
    void this.enqueueTask(async () => {
      const { phoneStore } = this.context;
      if (isBluetoothReady(phoneStore.getState()) && !this.hasAdoptedLinks) await this.adoptLinks();
      // A link opened in a headless run would outlive its JavaScript runtime, or make the tag beep.
      const state = phoneStore.getState();
      if (isBluetoothReady(state) && state.appState !== 'headless') this.applyLinkPlan();
    });
  }

  private async adoptLinks(): Promise<void> {
    const { events, scheduler, tasks } = this.context;
    this.hasAdoptedLinks = true;
    for (const { id, hardwareId } of this.trackerCache.listTrackers()) {
      this.backoff.clearFailures(id);
      this.gracePeriods.startPeriod(id, { wasRinging: false });
      if (this.pool.getSlotState(hardwareId) || !this.trackerCache.findById(id)) continue;
      const adoption = tasks.runTask('Link adoption', async () => {
        if (await this.pool.adoptLink(hardwareId)) events.emitEvent('linkOpened', id, true);
      });
      await scheduler.applyTimeout(adoption, ADOPTION_TIMEOUT_MS, undefined);
    }
  }

  private applyLinkPlan(): void {
    const reservedIds = this.pairingHardwareId ? [this.pairingHardwareId] : [];
    const occupiedIds = new Set([...this.pool.listHardwareIds(), ...reservedIds]);
    const fixedIds = [...occupiedIds].filter(
      (hardwareId) => this.pool.getSlotState(hardwareId) !== 'pending',
    );
    const candidates = this.trackerCache
      .listTrackers()
      .filter(({ id, hardwareId }) => !fixedIds.includes(hardwareId) && !this.backoff.isWaiting(id))
      .map((tracker) => this.buildCandidate(tracker));
    const plan = planLinks(candidates, Math.max(0, MAX_LINK_COUNT - fixedIds.length));

    // A cancelled connect frees its slot asynchronously, which queues the next update.
    for (const hardwareId of plan.cancelledHardwareIds)
      void this.pool.closeLink(hardwareId, 'released');
    const freeSlotCount = Math.max(0, MAX_LINK_COUNT - occupiedIds.size);
    for (const { hardwareId, mode } of plan.connects.slice(0, freeSlotCount)) {
      void this.connectTracker(hardwareId, mode);
    }
    // A request waits for connects in progress, because one that fails frees a slot.
    const linkCount = fixedIds.filter((hardwareId) => this.isTagConnected(hardwareId)).length;
    const hasRequest = !this.pairingHardwareId && candidates.some(({ isRequested }) => isRequested);
    if (hasRequest && linkCount >= MAX_LINK_COUNT) void this.ensureFreeSlot();
  }

  private buildCandidate(tracker: Tracker): LinkCandidate {
    return {
      hardwareId: tracker.hardwareId,
      hasPendingConnect: this.pool.getSlotState(tracker.hardwareId) === 'pending',
      hasPriority:
        hasLinkPriority(tracker) ||
        tracker.isBackInRangeAlertOn ||
        this.gracePeriods.wasRinging(tracker.id),
      isHeard: selectStatus(this.context.trackerStore.getState(), tracker.id) === 'nearby',
      isSlotReserved:
        this.gracePeriods.isActive(tracker.id) ||
        hasPermanentSlot(tracker, this.trackerCache.listTrackers()),
      isRequested: this.requestedTrackerId === tracker.id,
      lastSeenAt: tracker.lastSeenAt ?? 0,
    };
  }

  private async connectTracker(hardwareId: string, mode: ConnectMode): Promise<void> {
    const { adapters, events } = this.context;
    const tracker = this.trackerCache.findByHardwareId(hardwareId);
    if (!tracker) return;
    try {
      const link = await this.pool.openLink(hardwareId, mode);
      if (link === this.getLink(tracker.id)) events.emitEvent('linkOpened', tracker.id, false);
    } catch (error) {
      adapters.logger.logInfo(`Connect failed in mode ${mode}`, error);
      this.backoff.recordFailure(tracker.id);
      this.clearRequest(tracker.id);
      this.queueUpdate();
    }
  }
}
