import { getPositionNorth, HOME } from '../../../../test/support/testPhone';
import { computeDistanceM } from '../../../utils/geo';
import { computeAreaState, getAreaAlertKind } from '../areaState';

it.each([
  ['outside', 0, 'inside'],
  ['outside', 0.01, 'outside'],
  ['inside', 30, 'inside'],
  ['inside', 30.01, 'outside'],
  ['unknown', 0, 'inside'],
  ['unknown', 15, 'unknown'],
  ['unknown', 30.01, 'outside'],
] as const)(
  'from %s, a position %f m beyond the radius is %s',
  (lastState, excessM, expectedState) => {
    const position = getPositionNorth(120);
    const radiusM = computeDistanceM(HOME, position) - excessM;

    expect(computeAreaState({ ...HOME, radiusM, lastState }, position)).toBe(expectedState);
  },
);

it.each([
  ['leave', 'inside', 'outside', 'left'],
  ['both', 'inside', 'outside', 'left'],
  ['enter', 'inside', 'outside', null],
  ['enter', 'outside', 'inside', 'entered'],
  ['both', 'outside', 'inside', 'entered'],
  ['leave', 'outside', 'inside', null],
  ['both', 'unknown', 'inside', null],
  ['both', 'unknown', 'outside', null],
] as const)(
  'with the trigger %s, a change from %s to %s raises %s',
  (trigger, lastState, nextState, expectedKind) => {
    expect(getAreaAlertKind({ trigger, lastState }, nextState)).toBe(expectedKind);
  },
);
