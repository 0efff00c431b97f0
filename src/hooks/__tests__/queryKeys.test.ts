import { partialMatchKey, type QueryKey } from '@tanstack/react-query';

import { buildRecord } from '../../../test/support/buildRecord';
import type { LocationRecord } from '../../db/schema';
import { listStaleKeys, queryKeys } from '../queryKeys';

const { getDayRecordsKey, getRecordDatesKey } = queryKeys;

function isStale(queryKey: QueryKey, record?: LocationRecord) {
  return listStaleKeys(['trackers', 'records'], record).some((prefix) =>
    partialMatchKey(queryKey, prefix),
  );
}

it.each([
  ['its day', true, getDayRecordsKey('keys', '2027-05-12')],
  ["its tracker's calendar", true, getRecordDatesKey('keys', '2027-05-01', '2027-05-31')],
  ['the tracker list', true, queryKeys.trackers],
  ['another day', false, getDayRecordsKey('keys', '2027-05-11')],
  ["another tracker's day", false, getDayRecordsKey('wallet', '2027-05-12')],
])('a change of one record makes %s stale: %s', (_, expected, queryKey) => {
  const record = buildRecord({ trackerId: 'keys', localDate: '2027-05-12' });

  expect(isStale(queryKey, record)).toBe(expected);
});

it('makes every day stale when the change names no record', () => {
  expect(isStale(getDayRecordsKey('wallet', '2027-05-11'))).toBe(true);
});
