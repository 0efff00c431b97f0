import type { Area } from '../../db/schema';
import { computeDistanceM, type Position } from '../../utils/geo';

const HYSTERESIS_M = 30;

type AreaState = Area['lastState'];

/** Between the radius and the radius plus `HYSTERESIS_M`, the area keeps its `lastState`. */
export function computeAreaState(
  area: Pick<Area, 'lat' | 'lon' | 'radiusM' | 'lastState'>,
  position: Position,
): AreaState {
  const distanceM = computeDistanceM(area, position);
  if (distanceM <= area.radiusM) return 'inside';
  return distanceM > area.radiusM + HYSTERESIS_M ? 'outside' : area.lastState;
}

/** Returns the alert that a change to `nextState` raises. A change from `unknown` raises none. */
export function getAreaAlertKind(
  { lastState, trigger }: Pick<Area, 'lastState' | 'trigger'>,
  nextState: AreaState,
): 'entered' | 'left' | null {
  if (lastState === 'outside' && nextState === 'inside' && trigger !== 'leave') return 'entered';
  if (lastState === 'inside' && nextState === 'outside' && trigger !== 'enter') return 'left';
  return null;
}
