import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadAlertCount } from '../../hooks/useAlerts';
import { brandColors } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import BrandMark from '../BrandMark';
import IconButton from '../IconButton';
import Wordmark from '../Wordmark';

const MAX_BADGE_COUNT = 99;

export default function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  const alertsLabel =
    unreadCount > 0
      ? t('devices.list.unreadAlerts', { count: unreadCount })
      : t('devices.list.alerts');
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <BrandMark size={32} />
        <Wordmark />
      </View>
      <View>
        <IconButton icon="bell" label={alertsLabel} onPress={() => navigation.navigate('Alerts')} />
        {unreadCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <AppText
              variant="caption"
              weight="extrabold"
              color={brandColors.white}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <IconButton
        icon="gear"
        label={t('devices.list.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: 6,
    right: spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: brandColors.red,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
