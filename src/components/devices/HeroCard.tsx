import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tracker } from '../../db/schema';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { gradients } from '../../theme/gradients';
import { applyOpacity } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const { colors, contentColor } = gradients.hero;
const LINE_COLOR = applyOpacity(contentColor, 0.16);

const LINKS = [
  { route: 'History', icon: 'clock-rotate-left', labelKey: 'devices.detail.history' },
  { route: 'Areas', icon: 'draw-polygon', labelKey: 'devices.detail.areas' },
  { route: 'EditDevice', icon: 'pen', labelKey: 'devices.detail.edit' },
] as const;

/** Find Nearby, with the links to History, Areas and Edit. */
export default function HeroCard({
  tracker,
  isInRange,
}: {
  tracker: Tracker;
  isInRange: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useCompactLayout();
  const { id: trackerId, name } = tracker;
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Touchable
        label={t('devices.detail.findNearby')}
        onPress={() => navigation.navigate('FindNearby', { trackerId })}
        style={styles.mainAction}
      >
        <View style={styles.iconDisc}>
          <Icon name="location-crosshairs" size={24} color={contentColor} />
        </View>
        <View style={styles.fill}>
          <AppText variant="heading" color={contentColor}>
            {t('devices.detail.findNearby')}
          </AppText>
          <AppText variant="small" color={contentColor} numberOfLines={2}>
            {isInRange
              ? t('devices.detail.findHint', { name })
              : t('devices.detail.findHintOutOfRange')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={14} color={contentColor} />
      </Touchable>
      <View style={!hasLargeText && styles.linkRow}>
        {LINKS.map(({ route, icon, labelKey }, index) => (
          <Touchable
            key={route}
            label={t(labelKey)}
            onPress={() => navigation.navigate(route, { trackerId })}
            style={[
              styles.link,
              !hasLargeText && styles.fill,
              !hasLargeText && index > 0 && styles.dividedLink,
            ]}
          >
            <Icon name={icon} size={14} color={contentColor} />
            <AppText variant="small" weight="bold" color={contentColor}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  mainAction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  iconDisc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LINE_COLOR,
    borderRadius: radii.full,
  },
  fill: { flex: 1 },
  linkRow: { flexDirection: 'row' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderColor: LINE_COLOR,
    borderTopWidth: 1,
  },
  dividedLink: { borderLeftWidth: 1 },
});
