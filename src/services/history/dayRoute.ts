import type { LocationRecord } from '../../db/schema';
import { computeDistanceM } from '../../utils/geo';
import { getLastItem, groupConsecutive, type Group } from '../../utils/groups';
import { isTrackedUntil } from '../tracking/recordPolicy';

/** Returns whether the tracker went unseen between two consecutive records. */
export function isGap(earlier: LocationRecord, later: LocationRecord): boolean {
  return earlier.source === 'disconnect' || !isTrackedUntil(earlier, later.recordedAt);
}

/** Splits `records`, oldest first, into the stretches in which the tracker was seen throughout. */
export function splitIntoSegments(records: LocationRecord[]): Group<LocationRecord>[] {
  return groupConsecutive(records, (record, segment) => !isGap(getLastItem(segment), record));
}

/** Returns the distance travelled through `records`, oldest first. Gaps do not count. */
export function computeRouteLengthM(records: LocationRecord[]): number {
  return records.reduce((lengthM, record, index) => {
    const previous = records[index - 1];
    return previous && !isGap(previous, record)
      ? lengthM + computeDistanceM(previous, record)
      : lengthM;
  }, 0);
}
