import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { Group } from '../../utils/groups';

/** A larger group shows one avatar fewer, and a count in the last slot. */
export const MAX_PIN_SLOT_COUNT = 4;

interface ScreenPoint {
  x: number;
  y: number;
}

function getGroupWidth(group: unknown[]): number {
  return Math.min(group.length, MAX_PIN_SLOT_COUNT) * MIN_TOUCH_SIZE;
}

function doGroupsOverlap(first: Group<ScreenPoint>, second: Group<ScreenPoint>): boolean {
  return (
    Math.abs(first[0].x - second[0].x) < (getGroupWidth(first) + getGroupWidth(second)) / 2 &&
    Math.abs(first[0].y - second[0].y) < MIN_TOUCH_SIZE
  );
}

/** Merging widens a group, which can make it overlap another, so the result is added again. */
function addGroup<Pin extends ScreenPoint>(groups: Group<Pin>[], group: Group<Pin>): Group<Pin>[] {
  const overlapping = groups.find((other) => doGroupsOverlap(other, group));
  if (!overlapping) return [...groups, group];
  return addGroup(
    groups.filter((other) => other !== overlapping),
    [...overlapping, ...group],
  );
}

/** Groups `pins` so that no pin hides another. A group stands at its first pin. */
export function groupPins<Pin extends ScreenPoint>(pins: Pin[]): Group<Pin>[] {
  return pins.reduce<Group<Pin>[]>((groups, pin) => addGroup(groups, [pin]), []);
}
