import { useMemo } from 'react';

import { useServices } from './useServices';
import { formatClockTime, formatUtcOffset } from '../utils/formatTime';
import { getLocalTime } from '../utils/localTime';

type ClockTimeFormatter = (atMs: number, utcOffsetMinutes?: number) => string;

/** The formatter adds a zone label when `utcOffsetMinutes` differs from the phone's. */
export function useClockTimeFormatter(): ClockTimeFormatter {
  const { clock, systemUi } = useServices().adapters;
  const { uses24HourClock } = systemUi.getCalendarPreferences();
  return useMemo(
    () =>
      (atMs, utcOffsetMinutes = clock.getUtcOffsetMinutes(atMs)) => {
        const time = formatClockTime(getLocalTime(atMs, utcOffsetMinutes), uses24HourClock);
        const isPhoneZone = utcOffsetMinutes === clock.getUtcOffsetMinutes(atMs);
        return isPhoneZone ? time : `${time} ${formatUtcOffset(utcOffsetMinutes)}`;
      },
    [clock, uses24HourClock],
  );
}
