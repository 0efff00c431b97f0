import { createStore, type StoreApi } from 'zustand/vanilla';

export type TrackerStatus = 'connected' | 'nearby' | 'out_of_range';

/** Live values. They are not stored, so each launch starts out of range and silent. */
export interface TrackerState {
  statusById: Record<string, TrackerStatus>;
  ringingIds: string[];
}

export function createTrackerStore(): StoreApi<TrackerState> {
  return createStore<TrackerState>(() => ({ statusById: {}, ringingIds: [] }));
}

export function selectStatus(state: TrackerState, trackerId: string): TrackerStatus {
  return state.statusById[trackerId] ?? 'out_of_range';
}
