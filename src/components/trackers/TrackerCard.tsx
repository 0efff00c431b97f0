import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useLastSeen } from '../../hooks/useLastSeen';
import { useTrackerStatus } from '../../hooks/useTrackers';
import { getProfile } from '../../services/trackers/trackerProfile';
import { spacing } from '../../theme/tokens';
import { formatShortLocation } from '../../utils/formatLocation';
import AppText from '../AppText';
import ItemCard from '../ItemCard';
import Avatar from './Avatar';
import BatteryLevel from './BatteryLevel';
import QuickAction from './QuickAction';
import StatusPill from './StatusPill';

function TrackerCard({ tracker }: { tracker: TrackerWithLocation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useCompactLayout();
  const status = useTrackerStatus(tracker.id);
  const { relativeTime, locationAgeNote } = useLastSeen(tracker);
  const { id: trackerId, name, batteryPct, lastLocation } = tracker;

  const locationText = lastLocation ? formatShortLocation(lastLocation) : t('devices.noLocation');
  const batteryText = batteryPct === null ? null : t('devices.list.battery', { batteryPct });
  const label = [
    name,
    t(`common.status.${status}`),
    locationText,
    locationAgeNote,
    relativeTime,
    batteryText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ItemCard
      title={name}
      label={label}
      leading={<Avatar profile={getProfile(tracker)} size={isNarrow ? 44 : 52} />}
      badge={<StatusPill status={status} />}
      control={<QuickAction tracker={tracker} status={status} />}
      onPress={() => navigation.navigate('DeviceDetail', { trackerId })}
    >
      <AppText variant="small" tone={lastLocation ? 'text' : 'secondary'} numberOfLines={2}>
        {locationText}
      </AppText>
      {locationAgeNote && (
        <AppText variant="caption" tone="accent">
          {locationAgeNote}
        </AppText>
      )}
      <View style={styles.details}>
        <AppText variant="caption" tone="secondary">
          {relativeTime}
        </AppText>
        {batteryPct !== null && <BatteryLevel batteryPct={batteryPct} />}
      </View>
    </ItemCard>
  );
}

export default memo(TrackerCard);

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
