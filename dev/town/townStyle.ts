import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { buildTownFeatures } from './townFeatures';
import { fontFamilies } from '../../src/theme/tokens';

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
const TOWN_FEATURES = buildTownFeatures();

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
    transition: { duration: 0 },
    sources: {
      town: { type: 'geojson', data: { type: 'FeatureCollection', features: TOWN_FEATURES } },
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
