import type { FixFilterState } from './FixFilter';
import type { ServiceContext } from '../runtime/ServiceContext';

// A headless run usually gets one fix, so it needs earlier runs' state to recognize an outlier.
const STORAGE_KEY = 'fixFilterState';

/** Returns the saved state, or else a state at the most recently confirmed last location. */
export async function loadFilterState({
  adapters,
  repositories,
}: ServiceContext): Promise<FixFilterState | null> {
  const savedJson = await adapters.keyValueStorage.getItem(STORAGE_KEY);
  if (savedJson) return JSON.parse(savedJson) as FixFilterState;

  const [record] = repositories.trackers
    .listTrackers()
    .flatMap(({ lastLocation }) => lastLocation ?? [])
    .sort((first, second) => second.confirmedAt - first.confirmedAt);
  if (!record) return null;
  const { lat, lon, accuracyM } = record;
  // The time of the record's fix is not stored, and 0 leaves every new fix in order.
  const lastAccepted = { lat, lon, accuracyM, timestampMs: 0 };
  return { lastAccepted, unconfirmedJump: null, speedMPerMs: 0 };
}

export function saveFilterState(
  { adapters }: ServiceContext,
  state: FixFilterState,
): Promise<void> {
  return adapters.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Erases the saved coordinates, so that none remain outside the database once the app is open. */
export async function clearFilterState({ adapters }: ServiceContext): Promise<void> {
  const { keyValueStorage } = adapters;
  if (await keyValueStorage.getItem(STORAGE_KEY)) await keyValueStorage.setItem(STORAGE_KEY, '');
}
