import { computeDistanceM, type Position } from '../../src/utils/geo';
import type { FakeTag } from '../../test/fakes/FakeTag';

const RSSI_AT_ONE_METRE_DBM = -59;
const MAX_RANGE_M = 75;
const WANDER_PERIOD_MS = 44_000;

/** A tag's hardware, and where it is relative to the phone. */
export interface SimulatedTag {
  hardware: Partial<FakeTag> & Pick<FakeTag, 'hardwareId'>;
  /** `wandering` imitates a user who walks toward the tag and away again. */
  distanceM: number | 'wandering';
  /** Null while the tag travels with the phone. */
  fixedPosition: Position | null;
}

export function buildSimulatedTag(
  hardware: SimulatedTag['hardware'],
  distanceM: SimulatedTag['distanceM'],
): SimulatedTag {
  return { hardware, distanceM, fixedPosition: null };
}

export function buildUnpairedTags(): SimulatedTag[] {
  return [
    buildSimulatedTag({ hardwareId: 'FF:FF:10:42:7F:2A', name: 'iTAG' }, 'wandering'),
    buildSimulatedTag(
      {
        hardwareId: 'FF:FF:20:18:01:C9',
        name: 'Key Finder',
        batteryPct: null,
        serial: null,
        hasButton: false,
      },
      14,
    ),
    buildSimulatedTag(
      { hardwareId: 'FF:FF:30:77:B3:5E', name: 'Smart Tag', batteryPct: 47, serial: 'ST-88120' },
      32,
    ),
  ];
}

export function computeSignal(
  tag: SimulatedTag,
  phonePosition: Position,
  elapsedMs: number,
): Pick<FakeTag, 'rssiDbm' | 'isInRange'> {
  const wanderProgress = 1 - Math.abs((((2 * elapsedMs) / WANDER_PERIOD_MS) % 2) - 1);
  // Between 1 m and 20 m, at a constant rate in dB, with a little noise.
  const ownDistanceM =
    tag.distanceM === 'wandering' ? 20 ** (wanderProgress + 0.02 * Math.random()) : tag.distanceM;
  const distanceM =
    ownDistanceM + (tag.fixedPosition ? computeDistanceM(tag.fixedPosition, phonePosition) : 0);
  return {
    rssiDbm: Math.round(RSSI_AT_ONE_METRE_DBM - 20 * Math.log10(distanceM)),
    isInRange: distanceM <= MAX_RANGE_M,
  };
}
