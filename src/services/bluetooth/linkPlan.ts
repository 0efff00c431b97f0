import type { ConnectMode } from '../../adapters/BleAdapter';
import type { Tracker } from '../../db/schema';

/** Phones hold about 7 links, shared with headphones and watches. Pending connects count too. */
export const MAX_LINK_COUNT = 5;

export function hasLinkPriority({ separationMode }: Tracker): boolean {
  return separationMode === 'left_behind' || separationMode === 'out_of_range';
}

/**
 * A tracker with a separation alert keeps a slot while it is absent, because no live link is
 * released on its return. That holds only while such trackers leave a slot for the others.
 */
export function hasPermanentSlot(tracker: Tracker, allTrackers: Tracker[]): boolean {
  return hasLinkPriority(tracker) && allTrackers.filter(hasLinkPriority).length < MAX_LINK_COUNT;
}

/** A tracker that has no link and no direct connect in progress. */
export interface LinkCandidate {
  hardwareId: string;
  hasPendingConnect: boolean;
  /** The tracker has an alert that needs a link. */
  hasPriority: boolean;
  isHeard: boolean;
  /** With `hasPriority`, the tracker keeps its pending connect although it is unheard. */
  isSlotReserved: boolean;
  /** The user asked to connect this tracker. */
  isRequested: boolean;
  lastSeenAt: number;
}

interface LinkPlan {
  connects: { hardwareId: string; mode: ConnectMode }[];
  cancelledHardwareIds: string[];
}

/** Returns the rank of `candidate`. Lower ranks get slots first. */
function getRank({ isRequested, hasPriority, isHeard, isSlotReserved }: LinkCandidate): number {
  if (isRequested && isHeard) return 0;
  if (hasPriority && (isHeard || isSlotReserved)) return 1;
  if (isHeard) return 2;
  return hasPriority ? 3 : 4;
}

/** Assigns `slotCount` slots to `candidates`. A heard tag displaces a pending connect. */
export function planLinks(candidates: LinkCandidate[], slotCount: number): LinkPlan {
  const ranked = [...candidates].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Number(second.hasPendingConnect) - Number(first.hasPendingConnect) ||
      second.lastSeenAt - first.lastSeenAt,
  );
  return {
    connects: ranked
      .slice(0, slotCount)
      .filter((candidate) => !candidate.hasPendingConnect)
      .map(({ hardwareId, isHeard }) => ({ hardwareId, mode: isHeard ? 'direct' : 'pending' })),
    cancelledHardwareIds: ranked
      .slice(slotCount)
      .filter((candidate) => candidate.hasPendingConnect)
      .map((candidate) => candidate.hardwareId),
  };
}
