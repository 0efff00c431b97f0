import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import type { Area } from '../db/schema';

export function useAreas(trackerId: string): UseQueryResult<Area[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.getAreasKey(trackerId),
    queryFn: () => repositories.areas.listAreas(trackerId),
  });
}

export function useSafeAreas(): UseQueryResult<Area[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.safeAreas,
    queryFn: () => repositories.areas.listSafeAreas(),
  });
}
