import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { StoreApi } from 'zustand';

import { useServices } from './useServices';
import { useSettings } from './useSettings';
import type { ProximityState } from '../services/proximity/ProximitySession';

export type ProximityStore = StoreApi<ProximityState>;

/**
 * Measures the tracker's signal while the screen is focused. It returns the store instead of its
 * state, so that a reading re-renders only the components that select the changed value.
 */
export function useProximity(trackerId: string): ProximityStore {
  const services = useServices();
  const { units } = useSettings();
  const isFocused = useIsFocused();
  const session = useMemo(
    () => services.createProximitySession(trackerId, units),
    [services, trackerId, units],
  );
  useEffect(() => (isFocused ? session.startMeasuring() : undefined), [session, isFocused]);
  return session.store;
}
