import { computeAreaState } from './areaState';
import type { Area } from '../../db/schema';
import type { Position } from '../../utils/geo';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Replaces each `unknown` state, without an alert, so that the first departure is not missed. */
export function initializeAreaStates(
  { events, repositories }: ServiceContext,
  areas: Area[],
  trackerPosition: Position,
): void {
  for (const area of areas) {
    if (!area.enabled || area.lastState !== 'unknown') continue;
    const lastState = computeAreaState(area, trackerPosition);
    if (lastState === 'unknown') continue;
    repositories.areas.updateArea(area.id, { lastState });
    events.emitEvent('dataChanged', ['areas']);
  }
}
