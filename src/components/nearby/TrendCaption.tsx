import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ProximityStore } from '../../hooks/useProximity';
import { useSettings } from '../../hooks/useSettings';
import { isWithinReach } from '../../services/proximity/distance';
import AppText from '../AppText';
import { TREND_STYLES } from './trendStyles';

/** "Warmer", "Colder" or "Steady", with what to do next. */
export default function TrendCaption({ store }: { store: ProximityStore }): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const trend = useStore(store, (state) => (state.distance === null ? 'unknown' : state.trend));
  const isReachable = useStore(store, (state) => isWithinReach(state.distance, units));
  return (
    <View accessible>
      <AppText
        variant="headline"
        tone={trend === 'unknown' ? 'text' : TREND_STYLES[trend].tone}
        isCentered
      >
        {t(`nearby.trends.${trend}`)}
      </AppText>
      <AppText tone="secondary" isCentered>
        {isReachable ? t('nearby.withinReach') : t(`nearby.trendHints.${trend}`)}
      </AppText>
    </View>
  );
}
