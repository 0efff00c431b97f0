import type { Feature } from 'geojson';

import { COLUMN_STREETS, convertToPosition, GRID_RADIUS, ROW_STREETS } from './townLayout';
import { convertToCoordinates } from '../../src/utils/geo';

type GridPair = [column: number, row: number];
type SurfaceKind = 'building' | 'park' | 'river';

/** Unnamed streets and parks continue past the town, so that its edge stays out of view. */
const DRAWN_RADIUS = 2 * GRID_RADIUS;
const BUILDING_OFFSETS = [0.11, 0.38, 0.65];

function convertLine(pairs: GridPair[]): number[][] {
  return pairs.map(([column, row]) => convertToCoordinates(convertToPosition({ column, row })));
}

function buildSurface(kind: SurfaceKind, outline: GridPair[]): Feature {
  const coordinates = [convertLine([...outline, ...outline.slice(0, 1)])];
  return { type: 'Feature', properties: { kind }, geometry: { type: 'Polygon', coordinates } };
}

function buildRectangle(
  kind: SurfaceKind,
  [column, row]: GridPair,
  width: number,
  height: number,
): Feature {
  return buildSurface(kind, [
    [column, row],
    [column + width, row],
    [column + width, row + height],
    [column, row + height],
  ]);
}

function buildStreet(name: string | undefined, index: number, line: GridPair[]): Feature {
  const properties = { kind: 'street', name, width: index % 4 === 0 ? 2 : 1 };
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: convertLine(line) },
  };
}

/** Returns a repeatable value in 0…1 for a grid position. */
function hashPosition(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + 5) * 9973) % 1;
}

function buildBlock(column: number, row: number): Feature[] {
  if (hashPosition(column, row) < 0.11)
    return [buildRectangle('park', [column + 0.09, row + 0.09], 0.82, 0.82)];
  if (Math.max(Math.abs(column), Math.abs(row)) > GRID_RADIUS) return [];
  return BUILDING_OFFSETS.flatMap((columnOffset) =>
    BUILDING_OFFSETS.map((rowOffset): GridPair => [column + columnOffset, row + rowOffset]),
  )
    .filter((corner) => hashPosition(...corner) > 0.14)
    .map((corner) =>
      buildRectangle('building', corner, 0.16 + 0.08 * hashPosition(...corner), 0.22),
    );
}

export function buildTownFeatures(): Feature[] {
  const indexes = Array.from({ length: 2 * DRAWN_RADIUS }, (_, index) => index - DRAWN_RADIUS);
  const westBank = Array.from({ length: 8 * DRAWN_RADIUS }, (_, index): GridPair => {
    const row = index / 4 - DRAWN_RADIUS;
    return [3.7 + 0.3 * Math.sin(row), row];
  });
  const eastBank = westBank.map(([column, row]): GridPair => [column + 0.9, row]).reverse();
  return [
    ...indexes.flatMap((column) => indexes.flatMap((row) => buildBlock(column, row))),
    buildSurface('river', [...westBank, ...eastBank]),
    ...indexes.flatMap((index) => [
      buildStreet(ROW_STREETS[index + GRID_RADIUS], index, [
        [-DRAWN_RADIUS, index],
        [DRAWN_RADIUS, index],
      ]),
      buildStreet(COLUMN_STREETS[index + GRID_RADIUS], index, [
        [index, -DRAWN_RADIUS],
        [index, DRAWN_RADIUS],
      ]),
    ]),
  ];
}
