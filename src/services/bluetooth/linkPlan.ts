import type { ConnectMode } from '../../adapters/BleAdapter';

/** Phones hold about 7 links, shared with headphones and watches. Pending connects count too. */
export const MAX_LINK_COUNT = 5;

/** A tracker that has no link and no direct connect in progress. */
export interface LinkCandidate {
  hardwareId: string;
  hasPendingConnect: boolean;
  /** The tracker has an alert that needs a link. */
  hasPriority: boolean;
  isHeard: boolean;
  /** The tracker is probably in range although unheard: its link or Bluetooth just dropped. */
  isExpected: boolean;
  /** The user asked to connect this tracker. */
  isRequested: boolean;
  lastSeenAt: number;
}

export interface LinkPlan {
  connects: { hardwareId: string; mode: ConnectMode }[];
  cancelledHardwareIds: string[];
}

/** Returns the rank of `candidate`. Lower ranks get slots first. */
function getRank({ isRequested, hasPriority, isHeard, isExpected }: LinkCandidate): number {
  if (isRequested && isHeard) return 0;
  if (hasPriority && (isHeard || isExpected)) return 1;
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
