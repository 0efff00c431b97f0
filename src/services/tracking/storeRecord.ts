import type { Repositories } from '../../db/createRepositories';
import type { LocationRecord, NewLocationRecord } from '../../db/schema';
import { getLocalDate } from '../../utils/localTime';
import type { AlertDraft } from '../alerts/AlertService';
import { computeAreaState, getAreaAlertKind } from '../areas/areaState';

/**
 * Inserts a record as its tracker's last location, updates the state of each enabled area, and
 * returns the alerts that are due. The caller provides the transaction.
 */
export function storeRecord(
  { areas, records, trackers }: Repositories,
  columns: Omit<NewLocationRecord, 'confirmedAt' | 'localDate'>,
): { record: LocationRecord; alertDrafts: AlertDraft[] } {
  const { id: recordId, trackerId, recordedAt, utcOffsetMinutes } = columns;
  const record = records.insertRecord({
    ...columns,
    confirmedAt: recordedAt,
    localDate: getLocalDate(recordedAt, utcOffsetMinutes),
  });
  trackers.updateTracker(trackerId, { lastLocationId: recordId });

  const alertDrafts: AlertDraft[] = [];
  for (const area of areas.listAreas(trackerId)) {
    const nextState = computeAreaState(area, record);
    if (!area.enabled || nextState === area.lastState) continue;
    areas.updateArea(area.id, { lastState: nextState });
    const kind = getAreaAlertKind(area, nextState);
    if (kind)
      alertDrafts.push({
        kind,
        trackerId,
        recordId,
        areaId: area.id,
        areaName: area.name,
        at: recordedAt,
      });
  }
  return { record, alertDrafts };
}
