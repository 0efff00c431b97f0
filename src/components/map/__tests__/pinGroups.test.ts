import { groupPins } from '../pinGroups';

function listGroupSizes(xValues: number[]) {
  return groupPins(xValues.map((x) => ({ x, y: 100 }))).map((group) => group.length);
}

it('groups pins at one position', () => {
  expect(listGroupSizes([100, 100, 100])).toEqual([3]);
});

it('keeps pins that do not touch apart', () => {
  expect(listGroupSizes([100, 148])).toEqual([1, 1]);
});

it('merges a pin that a widened group would hide', () => {
  expect(listGroupSizes([160, 100, 100])).toEqual([3]);
});
