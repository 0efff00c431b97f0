import { useMemo, type ReactElement } from 'react';

import type { LocationRecord, Tracker } from '../../db/schema';
import { splitIntoSegments } from '../../services/history/dayRoute';
import { brandColors } from '../../theme/palette';
import MapCard from '../map/MapCard';
import { buildCircleShape, buildLineShape, buildPointShape, type MapShape } from '../map/mapShapes';

/** More points than this would cover the line that they lie on. */
const MAX_MARKED_POINT_COUNT = 80;
const SELECTION_RADIUS_M = 80;
const RECORD_POINT = { color: brandColors.white, strokeColor: brandColors.blue, size: 3 };
const START_POINT = { color: brandColors.green, strokeColor: brandColors.white, size: 7 };

function buildRouteShapes(records: LocationRecord[]): MapShape[] {
  const segments = splitIntoSegments(records);
  const gaps = segments.flatMap(([start], index) => {
    const previousEnd = segments[index - 1]?.at(-1);
    return previousEnd ? [buildLineShape('gap', [previousEnd, start])] : [];
  });
  const markedRecords =
    records.length > MAX_MARKED_POINT_COUNT ? segments.map(([start]) => start) : records;
  return [
    ...gaps,
    ...segments
      .filter((segment) => segment.length > 1)
      .map((segment) => buildLineShape('route', segment)),
    ...markedRecords.slice(1).map((record) => buildPointShape(record, RECORD_POINT)),
    ...records.slice(0, 1).map((record) => buildPointShape(record, START_POINT)),
  ];
}

interface Props {
  tracker: Tracker;
  /** Oldest first, and not empty. */
  records: LocationRecord[];
  selectedRecord: LocationRecord | undefined;
  isInteractive: boolean;
}

/** A day's route. The pin marks `selectedRecord`, or else the newest record. */
export default function RouteMap({
  tracker,
  records,
  selectedRecord,
  isInteractive,
}: Props): ReactElement {
  const shapes = useMemo(() => {
    const accuracyCircles = selectedRecord
      ? [buildCircleShape(selectedRecord, selectedRecord.accuracyM, brandColors.blue)]
      : [];
    return [...accuracyCircles, ...buildRouteShapes(records)];
  }, [records, selectedRecord]);
  const position = selectedRecord ?? records.at(-1);
  return (
    <MapCard
      isInteractive={isInteractive}
      focus={
        selectedRecord
          ? [{ ...selectedRecord, radiusM: Math.max(SELECTION_RADIUS_M, selectedRecord.accuracyM) }]
          : records
      }
      shapes={shapes}
      trackerPins={position && [{ tracker, position }]}
    />
  );
}
