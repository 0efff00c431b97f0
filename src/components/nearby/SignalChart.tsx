import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { ProximityStore } from '../../hooks/useProximity';
import { CHART_DURATION_S } from '../../services/proximity/ProximitySession';
import { radii, spacing } from '../../theme/tokens';
import Card from '../Card';
import SummaryHeading from '../SummaryHeading';
import { TREND_STYLES } from './trendStyles';

/** The two windows of 3 s that the trend compares. */
const HIGHLIGHTED_BAR_COUNT = 6;
const MIN_BAR_HEIGHT = 4;

export default function SignalChart({ store }: { store: ProximityStore }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chartHeight = useCompactLayout().isShort ? 32 : 60;
  const strengthHistory = useStore(store, (state) => state.strengthHistory);
  const { color } = TREND_STYLES[useStore(store, (state) => state.trend)];
  return (
    <Card style={styles.card}>
      <SummaryHeading
        title={t('nearby.chartTitle')}
        summary={t('nearby.chartRange', { seconds: CHART_DURATION_S })}
      />
      <View style={[styles.bars, { height: chartHeight }]}>
        {strengthHistory.map((strength, index) => {
          const isHighlighted =
            strength !== null && index >= CHART_DURATION_S - HIGHLIGHTED_BAR_COUNT;
          const height = MIN_BAR_HEIGHT + (strength ?? 0) * (chartHeight - MIN_BAR_HEIGHT);
          return (
            <View
              key={index}
              style={[styles.bar, { height }, isHighlighted && { backgroundColor: color }]}
            />
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  bar: { flex: 1, borderRadius: radii.xs, backgroundColor: palette.track },
}));
