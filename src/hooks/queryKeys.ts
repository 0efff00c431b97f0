import type { QueryKey } from '@tanstack/react-query';

import type { LocationRecord } from '../db/schema';
import type { DataResource } from '../services/runtime/EventBus';

/** Each key starts with the `DataResource` whose `dataChanged` event invalidates it. */
export const queryKeys = {
  settings: ['settings'],
  trackers: ['trackers'],
  alertPages: ['alerts', 'pages'],
  unreadAlertCount: ['alerts', 'unreadCount'],
  safeAreas: ['areas', 'safe'],
  getExpiringTrackersKey: (retentionDays: number) =>
    ['trackers', 'expiring', retentionDays] as const,
  getAreasKey: (trackerId: string) => ['areas', 'tracker', trackerId] as const,
  getDayRecordsKey: (trackerId: string, localDate: string) =>
    ['records', 'day', trackerId, localDate] as const,
  getRecordDatesKey: (trackerId: string, firstDate: string, lastDate: string) =>
    ['records', 'dates', trackerId, firstDate, lastDate] as const,
} as const;

/** Returns the key prefixes that a change makes stale. One `record` affects only its own day. */
export function listStaleKeys(resources: DataResource[], record?: LocationRecord): QueryKey[] {
  return resources.flatMap((resource): QueryKey[] =>
    resource === 'records' && record
      ? [
          queryKeys.getDayRecordsKey(record.trackerId, record.localDate),
          ['records', 'dates', record.trackerId],
        ]
      : [[resource]],
  );
}
