import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useServices } from './useServices';

/** Whole degrees from magnetic north, or null without a compass reading. */
export type HeadingStore = StoreApi<number | null>;

/** Watches the compass while the screen is focused, without re-rendering the caller. */
export function useHeading(): HeadingStore {
  const { adapters, phoneStore } = useServices();
  const [store] = useState(() => createStore<number | null>(() => null));
  const hasPermission = useStore(
    phoneStore,
    ({ permissions }) => permissions.location === 'granted',
  );
  const isActive = useIsFocused() && hasPermission;

  useEffect(() => {
    if (!isActive) return undefined;
    return adapters.location.subscribeToHeading((degrees) =>
      store.setState(Math.round(degrees) % 360),
    );
  }, [adapters, store, isActive]);
  return store;
}
