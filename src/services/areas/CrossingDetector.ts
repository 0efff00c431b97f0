import { computeAreaState } from './areaState';
import type { Fix } from '../../adapters/LocationProvider';
import { SECOND_MS } from '../../constants/time';
import type { Area } from '../../db/schema';
import { computeDistanceM } from '../../utils/geo';

const MAX_CONFIRMING_ACCURACY_M = 30;
const CONFIRMATION_DURATION_MS = 30 * SECOND_MS;
const CONFIRMATION_DISTANCE_M = 25;

/** `suspected` is reported once, for the first fix on the other side of a boundary. */
type CrossingProgress = 'none' | 'suspected' | 'confirmed';

interface PendingCrossing {
  fromState: Area['lastState'];
  firstAccurateFix: Fix | null;
}

/** Recognizes one tracker's area crossings between periodic records. */
export class CrossingDetector {
  private readonly pendingByAreaId = new Map<string, PendingCrossing>();

  evaluateFix(areas: Area[], fix: Fix): CrossingProgress {
    const results = areas.map((area) => this.evaluateArea(area, fix));
    if (results.includes('confirmed')) return 'confirmed';
    return results.includes('suspected') ? 'suspected' : 'none';
  }

  private evaluateArea(area: Area, fix: Fix): CrossingProgress {
    if (
      !area.enabled ||
      area.lastState === 'unknown' ||
      computeAreaState(area, fix) === area.lastState
    ) {
      this.pendingByAreaId.delete(area.id);
      return 'none';
    }
    const isAccurate = fix.accuracyM <= MAX_CONFIRMING_ACCURACY_M;
    const pending = this.pendingByAreaId.get(area.id);
    if (pending?.fromState !== area.lastState) {
      this.pendingByAreaId.set(area.id, {
        fromState: area.lastState,
        firstAccurateFix: isAccurate ? fix : null,
      });
      return 'suspected';
    }
    if (!isAccurate) return 'none';
    pending.firstAccurateFix ??= fix;
    return isCrossingConfirmed(area, pending.firstAccurateFix, fix) ? 'confirmed' : 'none';
  }
}

/**
 * A departure must keep moving outward, because position drift also holds still outside an area.
 * An arrival usually stops, so it only has to be well inside.
 */
function isCrossingConfirmed(area: Area, firstFix: Fix, fix: Fix): boolean {
  const distanceM = computeDistanceM(area, fix);
  const progressM =
    area.lastState === 'inside'
      ? distanceM - computeDistanceM(area, firstFix)
      : area.radiusM - distanceM;
  return (
    fix.timestampMs - firstFix.timestampMs >= CONFIRMATION_DURATION_MS &&
    progressM >= CONFIRMATION_DISTANCE_M
  );
}
