import { useTranslation } from 'react-i18next';

import { useNowMs } from './useNow';
import { useServices } from './useServices';
import { useTrackerStatus } from './useTrackers';
import type { TrackerWithLocation } from '../db/TrackerRepository';
import { isTrackedUntil } from '../services/tracking/recordPolicy';
import { formatRelativeTime } from '../utils/formatTime';

interface LastSeen {
  relativeTime: string;
  /** The location's own age, when the last record does not describe the last sighting. */
  locationAgeNote: string | null;
}

export function useLastSeen({
  id,
  lastSeenAt,
  createdAt,
  lastLocation,
}: TrackerWithLocation): LastSeen {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const status = useTrackerStatus(id);
  const utcOffsetMinutes = useServices().adapters.clock.getUtcOffsetMinutes(nowMs);
  const formatAge = (atMs: number): string => formatRelativeTime(atMs, nowMs, utcOffsetMinutes);

  const seenAtMs = status === 'out_of_range' ? (lastSeenAt ?? createdAt) : nowMs;
  return {
    relativeTime: status === 'connected' ? t('common.time.now') : formatAge(seenAtMs),
    locationAgeNote:
      lastLocation && !isTrackedUntil(lastLocation, seenAtMs)
        ? t('devices.locationAge', { time: formatAge(lastLocation.confirmedAt).toLowerCase() })
        : null,
  };
}
