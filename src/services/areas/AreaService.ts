import { initializeAreaStates } from './initializeAreaStates';
import { MAX_AREAS_PER_TRACKER, MAX_RADIUS_M, MIN_RADIUS_M } from '../../constants/limits';
import type { Area } from '../../db/schema';
import { selectStatus } from '../../store/trackerStore';
import { parseName, type NameErrorCode } from '../../utils/name';
import type { Result } from '../../utils/result';
import type { PositionService } from '../location/PositionService';
import type { ServiceContext } from '../runtime/ServiceContext';

export type AreaDraft = Pick<Area, 'name' | 'lat' | 'lon' | 'radiusM' | 'trigger' | 'isSafe'>;
type AreaSaveResult = Result<null, NameErrorCode | 'limit_reached' | 'area_removed'>;

function parseDraft({
  name,
  lat,
  lon,
  radiusM,
  trigger,
  isSafe,
}: AreaDraft): Result<AreaDraft, NameErrorCode> {
  if (!Number.isInteger(radiusM) || radiusM < MIN_RADIUS_M || radiusM > MAX_RADIUS_M) {
    throw new RangeError(
      `radiusM must be an integer between ${MIN_RADIUS_M} and ${MAX_RADIUS_M}, got ${radiusM}`,
    );
  }
  const parsedName = parseName(name);
  return parsedName.ok
    ? { ok: true, value: { name: parsedName.value, lat, lon, radiusM, trigger, isSafe } }
    : parsedName;
}

/** Adds, edits and deletes areas. */
export class AreaService {
  constructor(
    private readonly context: ServiceContext,
    private readonly position: PositionService,
  ) {}

  createArea(trackerId: string, draft: AreaDraft): AreaSaveResult {
    const { adapters, repositories } = this.context;
    const parsed = parseDraft(draft);
    if (!parsed.ok) return parsed;
    if (repositories.areas.listAreas(trackerId).length >= MAX_AREAS_PER_TRACKER)
      return { ok: false, code: 'limit_reached' };
    const area = repositories.areas.insertArea({
      ...parsed.value,
      id: adapters.createUuid(),
      trackerId,
    });
    this.handleAreaSaved(area.id);
    return { ok: true, value: null };
  }

  updateArea(areaId: string, draft: AreaDraft): AreaSaveResult {
    const { areas } = this.context.repositories;
    const parsed = parseDraft(draft);
    if (!parsed.ok) return parsed;
    const area = areas.findArea(areaId);
    if (!area) return { ok: false, code: 'area_removed' };
    const hasSameGeometry =
      area.lat === draft.lat && area.lon === draft.lon && area.radiusM === draft.radiusM;
    areas.updateArea(areaId, {
      ...parsed.value,
      lastState: hasSameGeometry ? area.lastState : 'unknown',
    });
    this.handleAreaSaved(areaId);
    return { ok: true, value: null };
  }

  setAreaEnabled(areaId: string, enabled: boolean): void {
    this.context.repositories.areas.updateArea(areaId, { enabled, lastState: 'unknown' });
    this.handleAreaSaved(areaId);
  }

  deleteArea(areaId: string): void {
    this.context.repositories.areas.deleteArea(areaId);
    this.context.events.emitEvent('dataChanged', ['areas', 'alerts']);
  }

  /** Sets an `unknown` state from the current fix, if the tracker is in range. */
  private handleAreaSaved(areaId: string): void {
    const { events, repositories, trackerStore } = this.context;
    events.emitEvent('dataChanged', ['areas']);
    this.position.requestFix((fix) => {
      const area = repositories.areas.findArea(areaId);
      if (!fix || !area) return;
      if (selectStatus(trackerStore.getState(), area.trackerId) === 'out_of_range') return;
      initializeAreaStates(this.context, [area], fix);
    });
  }
}
