import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import type { ProximityStore } from '../../hooks/useProximity';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { i18n } from '../../i18n/i18n';
import { isWithinReach } from '../../services/proximity/distance';
import { formatSpokenDistance } from '../../utils/formatDistance';

const ANNOUNCEMENT_INTERVAL_MS = 4 * SECOND_MS;

/** Lets Find Nearby be followed without looking: haptics at once, and speech at a calm pace. */
export function useProximityFeedback(store: ProximityStore): void {
  const { adapters, scheduler } = useServices();
  const { units } = useSettings();

  useEffect(
    () =>
      store.subscribe(({ trend, distance }, previous) => {
        if (isWithinReach(distance, units) && !isWithinReach(previous.distance, units)) {
          adapters.systemUi.playHaptic('success');
        } else if (trend !== previous.trend && trend !== 'steady') {
          adapters.systemUi.playHaptic(trend);
        }
      }),
    [adapters, store, units],
  );

  useEffect(() => {
    let lastAnnouncement = '';
    return scheduler.scheduleRepeatingTask(ANNOUNCEMENT_INTERVAL_MS, () => {
      const { distance, trend } = store.getState();
      const spokenDistance = formatSpokenDistance(distance, units);
      const announcement =
        distance === null
          ? spokenDistance
          : `${i18n.t(`nearby.trends.${trend}`)}. ${spokenDistance}`;
      if (announcement !== lastAnnouncement)
        AccessibilityInfo.announceForAccessibility(announcement);
      lastAnnouncement = announcement;
    });
  }, [scheduler, store, units]);
}
