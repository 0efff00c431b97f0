import { circle } from '@turf/circle';
import type { Feature, LineString, Point, Polygon } from 'geojson';

import { brandColors } from '../../theme/palette';
import { convertToCoordinates, type Position } from '../../utils/geo';

interface ShapeProperties {
  kind: 'circle' | 'route' | 'gap' | 'point';
  color: string;
  strokeColor?: string;
  /** The stroke width of a line, or the radius of a point, in points. */
  size: number;
}

export type MapShape = Feature<Polygon | LineString | Point, ShapeProperties>;

export function buildCircleShape(center: Position, radiusM: number, color: string): MapShape {
  const properties: ShapeProperties = { kind: 'circle', color, size: 2 };
  return circle(convertToCoordinates(center), radiusM, { units: 'meters', properties });
}

export function buildLineShape(kind: 'route' | 'gap', positions: Position[]): MapShape {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: positions.map(convertToCoordinates) },
    properties:
      kind === 'route'
        ? { kind, color: brandColors.blue, size: 5 }
        : { kind, color: brandColors.slate, size: 2 },
  };
}

export function buildPointShape(
  position: Position,
  style: Omit<ShapeProperties, 'kind'>,
): MapShape {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToCoordinates(position) },
    properties: { kind: 'point', ...style },
  };
}
