import { HOME, START_TIME_MS } from './testPhone';
import type { LocationRecord } from '../../src/db/schema';
import { offsetPosition } from '../../src/utils/geo';

/** Returns an unsaved record from `minute` minutes after the start, `northM` north of `HOME`. */
export function buildRecord({
  minute = 0,
  northM = 0,
  ...overrides
}: Partial<LocationRecord> & { minute?: number; northM?: number } = {}): LocationRecord {
  const recordedAt = START_TIME_MS + minute * 60_000;
  return {
    ...offsetPosition(HOME, { northM }),
    id: `record-${minute}`,
    sequence: minute,
    trackerId: 'tracker-1',
    accuracyM: 10,
    address: null,
    emptyLookupCount: 0,
    source: 'periodic',
    recordedAt,
    confirmedAt: recordedAt,
    localDate: '2027-05-12',
    utcOffsetMinutes: 0,
    ...overrides,
  };
}
