import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import { ALERT_PAGE_SIZE } from '../constants/limits';
import type { AlertCursor, AlertDetails } from '../db/AlertRepository';

function flattenPages({ pages }: InfiniteData<AlertDetails[]>): AlertDetails[] {
  return pages.flat();
}

export function useAlerts(): UseInfiniteQueryResult<AlertDetails[]> {
  const { repositories } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.alertPages,
    queryFn: ({ pageParam }) => repositories.alerts.listAlerts(pageParam, ALERT_PAGE_SIZE),
    initialPageParam: null as AlertCursor | null,
    getNextPageParam: (lastPage) => lastPage[ALERT_PAGE_SIZE - 1],
    select: flattenPages,
  });
}

export function useUnreadAlertCount(): number {
  const { repositories } = useServices();
  const query = useQuery({
    queryKey: queryKeys.unreadAlertCount,
    queryFn: () => repositories.alerts.countUnreadAlerts(),
  });
  return query.data ?? 0;
}
