import type { BleLink, ConnectMode, LinkListener } from '../../adapters/BleAdapter';
import { SECOND_MS } from '../../constants/time';
import type { LinkCloseReason } from '../runtime/EventBus';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Bounds a read, a write or a disconnect, which the platform may never settle. */
export const OPERATION_TIMEOUT_MS = 5 * SECOND_MS;

type SlotState = ConnectMode | 'connected' | 'closing';

interface Slot {
  state: SlotState;
  link?: BleLink;
  closePromise?: Promise<void>;
}

interface LinkPoolListener {
  onLinkClosed(hardwareId: string, reason: LinkCloseReason): void;
  onSlotFreed(): void;
  onButtonPress(hardwareId: string): void;
}

/** Tracks each link from connect to disconnect. A slot is occupied for that whole time. */
export class LinkPool {
  private readonly slots = new Map<string, Slot>();

  constructor(
    private readonly context: ServiceContext,
    private readonly listener: LinkPoolListener,
  ) {}

  listHardwareIds(): string[] {
    return [...this.slots.keys()];
  }

  getSlotState(hardwareId: string): SlotState | undefined {
    return this.slots.get(hardwareId)?.state;
  }

  getLink(hardwareId: string): BleLink | undefined {
    const slot = this.slots.get(hardwareId);
    return slot?.state === 'connected' ? slot.link : undefined;
  }

  /** Resolves with null when `closeLink` cancelled the connect, and rejects when it failed. */
  openLink(hardwareId: string, mode: ConnectMode): Promise<BleLink | null> {
    const { ble } = this.context.adapters;
    return this.fillSlot(hardwareId, mode, async (linkListener) => {
      const link = await ble.connectTag(hardwareId, mode, linkListener);
      await this.waitForOperation('Link Loss write', link.disableLinkLossAlert());
      return link;
    });
  }

  /** Resolves with null when the system holds no link to `hardwareId`. */
  adoptLink(hardwareId: string): Promise<BleLink | null> {
    return this.fillSlot(hardwareId, 'direct', (linkListener) =>
      this.context.adapters.ble.adoptLink(hardwareId, linkListener),
    );
  }

  /** Closes the link or cancels the connect. Resolves when the slot is free, and never rejects. */
  async closeLink(hardwareId: string, reason: LinkCloseReason): Promise<void> {
    const slot = this.slots.get(hardwareId);
    if (!slot || slot.state === 'closing') return slot?.closePromise;

    const wasConnected = slot.state === 'connected';
    slot.state = 'closing';
    slot.closePromise = this.disconnectTag(
      hardwareId,
      reason === 'released' ? slot.link : undefined,
    ).then(() => {
      this.slots.delete(hardwareId);
      this.listener.onSlotFreed();
    });
    if (wasConnected) this.listener.onLinkClosed(hardwareId, reason);
    return slot.closePromise;
  }

  /** Silences `liveLink` first, because some tags keep ringing after a disconnect. */
  private async disconnectTag(hardwareId: string, liveLink: BleLink | undefined): Promise<void> {
    if (liveLink?.hasImmediateAlert) {
      await this.waitForOperation('Write of alert level 0', liveLink.writeAlertLevel(0));
    }
    await this.waitForOperation('Disconnect', this.context.adapters.ble.disconnectTag(hardwareId));
  }

  /** Resolves when `operation` settles or after `OPERATION_TIMEOUT_MS`, and logs a rejection. */
  private waitForOperation(operationName: string, operation: Promise<void>): Promise<void> {
    const { adapters, scheduler } = this.context;
    return scheduler
      .applyTimeout(operation, OPERATION_TIMEOUT_MS, undefined)
      .catch((error: unknown) => adapters.logger.logInfo(`${operationName} failed`, error));
  }

  private async fillSlot(
    hardwareId: string,
    mode: ConnectMode,
    createLink: (linkListener: LinkListener) => Promise<BleLink | null>,
  ): Promise<BleLink | null> {
    const slot: Slot = { state: mode };
    this.slots.set(hardwareId, slot);
    let isLost = false;
    try {
      const link = await createLink({
        onLinkLoss: () => {
          isLost = true;
          this.handleLinkLoss(hardwareId, slot);
        },
        onButtonPress: () => {
          this.context.scheduler.runDueTasks();
          this.listener.onButtonPress(hardwareId);
        },
      });
      this.context.scheduler.runDueTasks();
      if (!link || slot.state === 'closing') return null;
      if (isLost) throw new Error('The link was lost during setup');
      slot.state = 'connected';
      slot.link = link;
      return link;
    } catch (error) {
      if (slot.state === 'closing') return null;
      throw error;
    } finally {
      // A slot that is still in `mode` has no link. `closeLink` frees a closing slot itself.
      if (slot.state === mode) this.slots.delete(hardwareId);
    }
  }

  private handleLinkLoss(hardwareId: string, slot: Slot): void {
    this.context.scheduler.runDueTasks();
    if (slot.state !== 'connected') return;
    this.slots.delete(hardwareId);
    this.listener.onLinkClosed(hardwareId, 'lost');
    this.listener.onSlotFreed();
  }
}
