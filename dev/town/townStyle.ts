import type { Feature } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { COLUMN_STREETS, convertToPosition, GRID_RADIUS, ROW_STREETS } from './townLayout';
import { fontFamilies } from '../../src/theme/tokens';
import { convertToCoordinates } from '../../src/utils/geo';

type GridPair = [column: number, row: number];
type SurfaceKind = 'building' | 'park' | 'river';

const COLORS = {
  dark: {
    land: '#111C33',
    building: '#1A2847',
    park: '#143B33',
    river: '#15406B',
    street: '#2D416B',
    label: '#9FB0CC',
  },
  light: {
    land: '#EFECE6',
    building: '#E1DDD3',
    park: '#C9E5C0',
    river: '#AED3EE',
    street: '#FFFFFF',
    label: '#5B6472',
  },
};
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

function buildStreet(name: string, index: number, line: GridPair[]): Feature {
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
  return BUILDING_OFFSETS.flatMap((columnOffset) =>
    BUILDING_OFFSETS.map((rowOffset): GridPair => [column + columnOffset, row + rowOffset]),
  )
    .filter((corner) => hashPosition(...corner) > 0.14)
    .map((corner) =>
      buildRectangle('building', corner, 0.16 + 0.08 * hashPosition(...corner), 0.22),
    );
}

function buildTownFeatures(): Feature[] {
  const blockIndexes = Array.from({ length: 2 * GRID_RADIUS }, (_, index) => index - GRID_RADIUS);
  const westBank = Array.from({ length: 8 * GRID_RADIUS + 1 }, (_, index): GridPair => [
    3.5 + 0.3 * Math.sin(index / 4),
    index / 4 - GRID_RADIUS,
  ]);
  const eastBank = westBank.map(([column, row]): GridPair => [column + 0.9, row]).reverse();
  return [
    ...blockIndexes.flatMap((column) => blockIndexes.flatMap((row) => buildBlock(column, row))),
    buildSurface('river', [...westBank, ...eastBank]),
    ...ROW_STREETS.map((name, index) =>
      buildStreet(name, index, [
        [-GRID_RADIUS, index - GRID_RADIUS],
        [GRID_RADIUS, index - GRID_RADIUS],
      ]),
    ),
    ...COLUMN_STREETS.map((name, index) =>
      buildStreet(name, index, [
        [index - GRID_RADIUS, -GRID_RADIUS],
        [index - GRID_RADIUS, GRID_RADIUS],
      ]),
    ),
  ];
}

/** Returns a map style that draws the town with no network request. */
export function buildTownStyle(colorScheme: 'dark' | 'light'): StyleSpecification {
  const colors = COLORS[colorScheme];
  const surfaceLayers = (['building', 'park', 'river'] as const).map(
    (kind): LayerSpecification => ({
      id: kind,
      type: 'fill',
      source: 'town',
      filter: ['==', 'kind', kind],
      paint: { 'fill-color': colors[kind] },
    }),
  );
  return {
    version: 8,
    sources: {
      town: { type: 'geojson', data: { type: 'FeatureCollection', features: buildTownFeatures() } },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...surfaceLayers,
      {
        id: 'street',
        type: 'line',
        source: 'town',
        filter: ['==', 'kind', 'street'],
        paint: {
          'line-color': colors.street,
          'line-width': [
            'interpolate',
            ['exponential', 1.7],
            ['zoom'],
            12,
            ['*', 0.5, ['get', 'width']],
            18,
            ['*', 18, ['get', 'width']],
          ],
        },
      },
      {
        id: 'street-name',
        type: 'symbol',
        source: 'town',
        minzoom: 13,
        filter: ['==', 'kind', 'street'],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-padding': 22,
          'text-field': ['get', 'name'],
          'text-font': [fontFamilies.semibold],
          'text-size': 11,
        },
        paint: {
          'text-color': colors.label,
          'text-halo-color': colors.land,
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
