import { METRES_PER_DEGREE, offsetPosition, type Position } from '../../src/utils/geo';
import { convertToRadians } from '../../src/utils/math';

/** A position on the street grid of Alderport, an invented town. Integers lie on streets. */
export interface GridPoint {
  column: number;
  row: number;
}

export const TOWN_NAME = 'Alderport';
export const BLOCK_SIZE_M = 110;
export const HOME: GridPoint = { column: 0.4, row: 0 };

// prettier-ignore
export const ROW_STREETS = [
  'Ferry Road', 'Tannery Row', 'Salt Street', 'Cooper Street', 'Willow Walk', 'Chapel Street',
  'Orchard Street', 'Garden Row', 'Market Street', 'Library Street', 'Mill Avenue', 'Bell Street',
  'Station Road', 'Foundry Street', 'Beacon Street', 'Heath Road', 'North Parade',
];

// prettier-ignore
export const COLUMN_STREETS = [
  'West Parade', 'Quarry Lane', 'Hazel Lane', 'School Lane', 'Linden Way', 'Baker Lane',
  'Finch Lane', 'Park Lane', 'High Street', 'Clock Lane', 'Rope Walk', 'Wharf Lane', 'River Walk',
  'Anchor Way', 'Meadow Way', 'Kiln Lane', 'East Parade',
];

/** Columns and rows run from -GRID_RADIUS to GRID_RADIUS. */
export const GRID_RADIUS = (ROW_STREETS.length - 1) / 2;

const ORIGIN: Position = { lat: 52.1, lon: 1.1 };
const SINE = Math.sin(convertToRadians(12));
const COSINE = Math.cos(convertToRadians(12));

export function convertToPosition({ column, row }: GridPoint): Position {
  return offsetPosition(ORIGIN, {
    eastM: (column * COSINE - row * SINE) * BLOCK_SIZE_M,
    northM: (column * SINE + row * COSINE) * BLOCK_SIZE_M,
  });
}

export function convertToGridPoint({ lat, lon }: Position): GridPoint {
  const north = ((lat - ORIGIN.lat) * METRES_PER_DEGREE) / BLOCK_SIZE_M;
  const east =
    ((lon - ORIGIN.lon) * METRES_PER_DEGREE * Math.cos(convertToRadians(ORIGIN.lat))) /
    BLOCK_SIZE_M;
  return { column: east * COSINE + north * SINE, row: north * COSINE - east * SINE };
}
