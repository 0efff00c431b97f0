import { useMemo, type ReactElement } from 'react';

import type { Area } from '../../db/schema';
import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { brandColors } from '../../theme/palette';
import MapCard from '../map/MapCard';
import { buildCircleShape } from '../map/mapShapes';

/** All of a tracker's areas, with its last location. `areas` must not be empty. */
export default function AreasMap({
  tracker,
  areas,
}: {
  tracker: TrackerWithLocation;
  areas: Area[];
}): ReactElement {
  const shapes = useMemo(
    () =>
      areas.map((area) =>
        buildCircleShape(area, area.radiusM, area.enabled ? brandColors.amber : brandColors.slate),
      ),
    [areas],
  );
  const position = tracker.lastLocation;
  return (
    <MapCard focus={areas} shapes={shapes} trackerPins={position ? [{ tracker, position }] : []} />
  );
}
