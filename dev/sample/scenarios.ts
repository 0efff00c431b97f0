import { AVATAR_PRESETS } from '../../src/constants/avatarPresets';
import { MAX_AREAS_PER_TRACKER, MAX_TRACKER_COUNT } from '../../src/constants/limits';
import type { Alert, Area, NewTracker } from '../../src/db/schema';
import type { TrackerStatus } from '../../src/store/trackerStore';
import { HOME, type GridPoint } from '../town/townLayout';

export interface SampleTrip {
  hoursAgo: number;
  /** One record per point, a period apart. Consecutive points share a street. */
  route: GridPoint[];
  /** Raised at the trip's last record. */
  alertKinds?: Alert['kind'][];
}

export interface SampleTracker {
  columns: Pick<NewTracker, 'name' | 'avatarPreset' | 'batteryPct' | 'separationMode'>;
  status: TrackerStatus;
  areas: (Pick<Area, 'name' | 'radiusM' | 'trigger' | 'isSafe'> & { center: GridPoint })[];
  /** Oldest first. */
  trips: SampleTrip[];
}

function buildRoute(...pairs: [column: number, row: number][]): GridPoint[] {
  return [HOME, ...pairs.map(([column, row]) => ({ column, row }))];
}

const TO_OFFICE = buildRoute([-2, 0], [-2, 2], [-4, 2], [-4, 3], [-5.6, 3]);
const FROM_OFFICE = buildRoute([-1, 0], [-1, -1], [-5, -1], [-5, 3], [-5.6, 3]).reverse();
const DOG_WALK = [...buildRoute([3, 0], [3, -2], [1, -2], [1, 0]), HOME];
const TO_CAFE = buildRoute([2, 0], [2, 2], [2.7, 2]);
const TO_MARKET = buildRoute([-1, 0], [-1, -1], [-3.4, -1]);

const HOME_AREA = {
  name: 'Home',
  center: HOME,
  radiusM: 150,
  trigger: 'both',
  isSafe: true,
} as const;
const OFFICE_AREA = {
  name: 'Office',
  center: { column: -5.6, row: 3 },
  radiusM: 120,
  trigger: 'enter',
  isSafe: false,
} as const;

const SAMPLE_TRACKERS: SampleTracker[] = [
  {
    columns: { name: 'Keys', avatarPreset: 'keys', batteryPct: 82, separationMode: 'left_behind' },
    status: 'connected',
    areas: [HOME_AREA, OFFICE_AREA],
    trips: [6, 4, 3, 1, 0].flatMap((daysAgo) => [
      { hoursAgo: daysAgo * 24 + 4.2, route: TO_OFFICE },
      { hoursAgo: daysAgo * 24 + 1.1, route: FROM_OFFICE },
    ]),
  },
  {
    columns: { name: 'Biscuit', avatarPreset: 'pet', batteryPct: 64 },
    status: 'nearby',
    areas: [],
    trips: [6, 5, 4, 3, 2, 1, 0].map((daysAgo) => ({
      hoursAgo: daysAgo * 24 + 5.3,
      route: DOG_WALK,
      alertKinds: daysAgo === 1 ? ['back_in_range'] : [],
    })),
  },
  {
    columns: {
      name: 'Suitcase',
      avatarPreset: 'suitcase',
      batteryPct: 12,
      separationMode: 'left_behind',
    },
    status: 'out_of_range',
    areas: [],
    trips: [{ hoursAgo: 4.8, route: TO_CAFE, alertKinds: ['low_battery', 'left_behind'] }],
  },
  {
    columns: { name: 'Wallet', avatarPreset: 'wallet', batteryPct: 91 },
    status: 'out_of_range',
    areas: [],
    trips: [{ hoursAgo: 24.5, route: TO_MARKET }],
  },
];

/** The most trackers and areas, with the longest names, that the app accepts. */
const LIMIT_TRACKERS = Array.from({ length: MAX_TRACKER_COUNT }, (_, index): SampleTracker => ({
  columns: {
    name: `Spare workshop and shed key ${10 + index}`,
    avatarPreset: AVATAR_PRESETS[index % AVATAR_PRESETS.length] ?? 'tag',
    batteryPct: 100 - 4 * index,
  },
  status: 'connected',
  areas: Array.from({ length: MAX_AREAS_PER_TRACKER }, (_, areaIndex) => ({
    ...OFFICE_AREA,
    name: `Community sports ground gate ${areaIndex}`,
    center: { column: areaIndex - 5, row: (areaIndex * 3) % 5 },
  })),
  trips: [{ hoursAgo: 1, route: FROM_OFFICE }],
}));

export const SCENARIOS = { fresh: [], sample: SAMPLE_TRACKERS, limits: LIMIT_TRACKERS };

export type ScenarioName = keyof typeof SCENARIOS;

export function parseScenarioName(name: string | null | undefined): ScenarioName | null {
  return name && Object.hasOwn(SCENARIOS, name) ? (name as ScenarioName) : null;
}
