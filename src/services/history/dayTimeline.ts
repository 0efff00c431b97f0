import { isGap } from './dayRoute';
import { MINUTE_MS } from '../../constants/time';
import type { LocationRecord } from '../../db/schema';
import { computeDistanceM } from '../../utils/geo';
import { getLastItem, groupConsecutive, type Group } from '../../utils/groups';
import { RECORD_PERIOD_MS } from '../tracking/recordPolicy';

const MIN_COLLAPSED_RUN_LENGTH = 4;
/** A longer absence is worth its own row. */
const MAX_GAP_WITHIN_RUN_MS = 15 * MINUTE_MS;
const SAME_POSITION_DISTANCE_M = 50;

/** A `run` stands for repeated reconnects at one position, and `record` is its newest record. */
export type TimelineRow =
  | { kind: 'record'; key: string; record: LocationRecord }
  | { kind: 'run'; key: string; record: LocationRecord; recordCount: number; isExpanded: boolean }
  | { kind: 'gap'; key: string; durationMs: number };

function continuesRun(record: LocationRecord, run: Group<LocationRecord>): boolean {
  const [first] = run;
  return (
    record.recordedAt - getLastItem(run).confirmedAt <= MAX_GAP_WITHIN_RUN_MS &&
    first.source !== 'periodic' &&
    record.source !== 'periodic' &&
    computeDistanceM(first, record) <= Math.max(SAME_POSITION_DISTANCE_M, record.accuracyM)
  );
}

function buildRecordRows(
  records: LocationRecord[],
  previous: LocationRecord | undefined,
): TimelineRow[] {
  return records.flatMap((record, index): TimelineRow[] => [
    ...buildGapRows(records[index - 1] ?? previous, record),
    { kind: 'record', key: record.id, record },
  ]);
}

/** Returns one row for a gap of at least a record period, and none otherwise. */
function buildGapRows(earlier: LocationRecord | undefined, later: LocationRecord): TimelineRow[] {
  if (!earlier || !isGap(earlier, later)) return [];
  const durationMs = later.recordedAt - earlier.confirmedAt;
  return durationMs < RECORD_PERIOD_MS ? [] : [{ kind: 'gap', key: `gap-${later.id}`, durationMs }];
}

/** Returns the rows of History, newest first, for a day's `records`, oldest first. */
export function buildTimeline(records: LocationRecord[], expandedRunKeys: string[]): TimelineRow[] {
  const runs = groupConsecutive(records, continuesRun);
  return runs
    .flatMap((run, index): TimelineRow[] => {
      const previous = runs[index - 1]?.at(-1);
      if (run.length < MIN_COLLAPSED_RUN_LENGTH) return buildRecordRows(run, previous);
      const key = `run-${run[0].id}`;
      const isExpanded = expandedRunKeys.includes(key);
      return [
        ...(isExpanded ? buildRecordRows(run, previous) : buildGapRows(previous, run[0])),
        { kind: 'run', key, record: getLastItem(run), recordCount: run.length, isExpanded },
      ];
    })
    .reverse();
}
