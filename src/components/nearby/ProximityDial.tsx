import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useHeading, type HeadingStore } from '../../hooks/useHeading';
import type { ProximityStore } from '../../hooks/useProximity';
import { useSettings } from '../../hooks/useSettings';
import { formatDistance, formatSpokenDistance } from '../../utils/formatDistance';
import { getCompassPoint } from '../../utils/heading';
import AppText from '../AppText';
import Icon from '../Icon';
import CompassDial from './CompassDial';
import ProximityRing from './ProximityRing';
import TrendGlow from './TrendGlow';
import { TREND_STYLES } from './trendStyles';

const REGULAR_SIZE = 328;
const COMPACT_SIZE = 232;
/** Longer text, such as "≈ 120 ft", needs a smaller font to fit inside the ring. */
const MAX_FULL_SIZE_LENGTH = 6;

interface ReadoutProps {
  store: ProximityStore;
  dialSize: number;
}

/** The compass, the proximity ring and the readout inside it. */
export default function ProximityDial({ store }: { store: ProximityStore }): ReactElement {
  const headingStore = useHeading();
  const { isShort, isNarrow } = useCompactLayout();
  const size = isShort || isNarrow ? COMPACT_SIZE : REGULAR_SIZE;
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <TrendGlow store={store} trend="warmer" />
      <TrendGlow store={store} trend="colder" />
      <CompassDial store={headingStore} />
      <ProximityRing store={store} />
      <TrendArrow store={store} dialSize={size} />
      <DistanceText store={store} dialSize={size} />
      <HeadingText store={headingStore} />
    </View>
  );
}

function TrendArrow({ store, dialSize }: ReadoutProps): ReactElement {
  const trend = useStore(store, (state) => (state.distance === null ? null : state.trend));
  const size = dialSize * 0.15;
  if (trend === null) return <Icon name="tower-broadcast" tone="secondary" size={size} />;
  const { icon, tone } = TREND_STYLES[trend];
  return <Icon name={icon} tone={trend === 'steady' ? 'secondary' : tone} size={size} />;
}

function DistanceText({ store, dialSize }: ReadoutProps): ReactElement {
  const { units } = useSettings();
  const distance = useStore(store, (state) => state.distance);
  const text = formatDistance(distance, units);
  const fontSize = dialSize * 0.17 * Math.min(1, MAX_FULL_SIZE_LENGTH / text.length);
  return (
    <AppText
      variant="display"
      aria-label={formatSpokenDistance(distance, units)}
      style={{ fontSize, lineHeight: dialSize * 0.24 }}
    >
      {text}
    </AppText>
  );
}

function HeadingText({ store }: { store: HeadingStore }): ReactElement | null {
  const { t } = useTranslation();
  const degrees = useStore(store);
  if (degrees === null) return null;
  return (
    <AppText variant="small" tone="secondary" maxFontSizeMultiplier={1.1}>
      {t('nearby.facing', { direction: getCompassPoint(degrees), degrees })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
