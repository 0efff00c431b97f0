import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';
import type { LocationRecord } from '../db/schema';
import type { DeletedRecord } from '../services/tracking/HistoryService';

export function useDayRecords(
  trackerId: string,
  localDate: string,
): UseQueryResult<LocationRecord[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.getDayRecordsKey(trackerId, localDate),
    queryFn: () => repositories.records.listRecordsOnDate(trackerId, localDate),
  });
}

/** Returns those of the ascending `dates` on which the tracker has a record. */
export function useDatesWithRecords(trackerId: string, dates: string[]): string[] {
  const { repositories } = useServices();
  const firstDate = dates[0] ?? '';
  const lastDate = dates.at(-1) ?? '';
  const query = useQuery({
    queryKey: queryKeys.getRecordDatesKey(trackerId, firstDate, lastDate),
    queryFn: () => repositories.records.listDatesWithRecords(trackerId, firstDate, lastDate),
  });
  return query.data ?? [];
}

/** Returns a function that deletes a record and offers Undo. */
export function useDeleteRecord(): (recordId: string) => void {
  const { t } = useTranslation();
  const { history } = useServices();
  const showToast = useToast();
  const { runAction: restoreRecord } = useAction((deleted: DeletedRecord) =>
    history.restoreRecord(deleted),
  );
  return useAction((recordId: string) => {
    const deleted = history.deleteRecord(recordId);
    if (!deleted) return;
    showToast({
      message: t('history.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreRecord(deleted) },
    });
  }).runAction;
}
