import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import type { RetentionDays, Tracker } from '../db/schema';
import type { TrackerWithLocation } from '../db/TrackerRepository';
import { selectStatus, type TrackerStatus } from '../store/trackerStore';

function useTrackerQuery<Data>(
  select: (trackers: TrackerWithLocation[]) => Data,
): UseQueryResult<Data> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.trackers,
    queryFn: () => repositories.trackers.listTrackers(),
    select,
  });
}

export function useTrackers(): UseQueryResult<TrackerWithLocation[]> {
  return useTrackerQuery((trackers) => trackers);
}

/** The data is null when the tracker has been removed. */
export function useTracker(trackerId: string): UseQueryResult<TrackerWithLocation | null> {
  return useTrackerQuery((trackers) => trackers.find(({ id }) => id === trackerId) ?? null);
}

export function useTrackerStatus(trackerId: string): TrackerStatus {
  return useStore(useServices().trackerStore, (state) => selectStatus(state, trackerId));
}

export function useInRangeIds(): string[] {
  return useStore(
    useServices().trackerStore,
    useShallow(({ statusById }) =>
      Object.keys(statusById).filter((id) => statusById[id] !== 'out_of_range'),
    ),
  );
}

/** Returns the trackers whose last location is older than `retentionDays`. */
export function useTrackersLosingLocation(retentionDays: RetentionDays): Tracker[] {
  const { retention } = useServices();
  const query = useQuery({
    queryKey: queryKeys.getExpiringTrackersKey(retentionDays),
    queryFn: () => retention.listTrackersLosingLocation(retentionDays),
  });
  return query.data ?? [];
}
