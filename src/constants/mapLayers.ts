export const CIRCLE_FILL_OPACITY = 0.16;
export const GAP_DASH_PATTERN = [2, 2];
export const POINT_STROKE_WIDTH = 2.5;

type PropertyExpression = ['get', string];

interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'circle';
  filter: ['==', PropertyExpression, string];
  layout: Record<string, string>;
  paint: Record<string, PropertyExpression | number | number[]>;
}

const KIND: PropertyExpression = ['get', 'kind'];
const COLOR: PropertyExpression = ['get', 'color'];
const SIZE: PropertyExpression = ['get', 'size'];
const LINE_PAINT = { 'line-color': COLOR, 'line-width': SIZE };

/** How every map renderer draws `shapes`, bottom layer first, in the Mapbox style specification. */
export const MAP_LAYERS: MapLayer[] = [
  {
    id: 'circle-fill',
    type: 'fill',
    filter: ['==', KIND, 'circle'],
    layout: {},
    paint: { 'fill-color': COLOR, 'fill-opacity': CIRCLE_FILL_OPACITY },
  },
  {
    id: 'circle-outline',
    type: 'line',
    filter: ['==', KIND, 'circle'],
    layout: {},
    paint: LINE_PAINT,
  },
  {
    id: 'gap',
    type: 'line',
    filter: ['==', KIND, 'gap'],
    layout: {},
    paint: { ...LINE_PAINT, 'line-dasharray': GAP_DASH_PATTERN },
  },
  {
    id: 'route',
    type: 'line',
    filter: ['==', KIND, 'route'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: LINE_PAINT,
  },
  {
    id: 'point',
    type: 'circle',
    filter: ['==', KIND, 'point'],
    layout: {},
    paint: {
      'circle-color': COLOR,
      'circle-radius': SIZE,
      'circle-stroke-color': ['get', 'strokeColor'],
      'circle-stroke-width': POINT_STROKE_WIDTH,
    },
  },
];
