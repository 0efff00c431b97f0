import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertDetails } from '../../db/AlertRepository';
import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import { formatAlertText } from '../../services/alerts/alertText';
import { brandColors, type Tone } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import type { IconName } from '../Icon';
import ListRow from '../ListRow';
import TintedIcon from '../TintedIcon';

const KIND_ICONS: Record<AlertDetails['kind'], { name: IconName; tone: Tone }> = {
  entered: { name: 'right-to-bracket', tone: 'success' },
  left: { name: 'right-from-bracket', tone: 'accent' },
  left_behind: { name: 'person-walking', tone: 'danger' },
  out_of_range: { name: 'link-slash', tone: 'danger' },
  back_in_range: { name: 'link', tone: 'info' },
  low_battery: { name: 'battery-quarter', tone: 'danger' },
  ring_phone: { name: 'mobile-screen', tone: 'info' },
};

interface Props {
  alert: AlertDetails;
  onOpen(alert: AlertDetails): void;
}

function AlertRow({ alert, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useClockTimeFormatter()(alert.at);
  const { title, body } = formatAlertText(alert);
  return (
    <ListRow
      title={title}
      subtitle={body}
      isEmphasized={!alert.read}
      hasChevron={false}
      leading={<TintedIcon {...KIND_ICONS[alert.kind]} />}
      trailingLabel={alert.read ? time : `${time}, ${t('inbox.unread')}`}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="caption" tone="secondary">
            {time}
          </AppText>
          <View style={[styles.dot, !alert.read && styles.unreadDot]} />
        </View>
      }
      onPress={() => onOpen(alert)}
    />
  );
}

export default memo(AlertRow);

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.full },
  unreadDot: { backgroundColor: brandColors.amber },
});
