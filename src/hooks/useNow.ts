import { createContext, useContext } from 'react';

import { useServices } from './useServices';
import { getLocalDate } from '../utils/localTime';

export const NowContext = createContext(0);

/** Returns the time of the last tick of the one timer that all relative times share. */
export function useNowMs(): number {
  return useContext(NowContext);
}

/** Returns today's local date as YYYY-MM-DD. */
export function useTodayDate(): string {
  const nowMs = useNowMs();
  return getLocalDate(nowMs, useServices().adapters.clock.getUtcOffsetMinutes(nowMs));
}
