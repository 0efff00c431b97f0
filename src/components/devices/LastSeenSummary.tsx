import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import { useLastSeen } from '../../hooks/useLastSeen';
import { useSettings } from '../../hooks/useSettings';
import type { TrackerStatus } from '../../store/trackerStore';
import { spacing } from '../../theme/tokens';
import { formatLength } from '../../utils/formatLength';
import { formatLocation } from '../../utils/formatLocation';
import AppText from '../AppText';
import StatusPill from '../trackers/StatusPill';

const MAX_HEADLINE_LENGTH = 12;

interface Props {
  tracker: TrackerWithLocation;
  status: TrackerStatus;
}

/** The tracker's name and status, and where and when it was last seen. */
export default function LastSeenSummary({ tracker, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const formatTime = useClockTimeFormatter();
  const { relativeTime, locationAgeNote } = useLastSeen(tracker);
  const { name, lastLocation, lastSeenAt } = tracker;

  const time = relativeTime.toLowerCase();
  const details = [
    status === 'out_of_range' && lastSeenAt !== null
      ? t('devices.detail.seenAt', { time, clockTime: formatTime(lastSeenAt) })
      : t('devices.detail.seen', { time }),
    lastLocation &&
      t('devices.detail.accuracy', { length: formatLength(lastLocation.accuracyM, units) }),
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          style={styles.name}
        >
          {name}
        </AppText>
        <StatusPill status={status} />
      </View>
      <AppText weight="bold" selectable>
        {lastLocation ? formatLocation(lastLocation) : t('devices.noLocation')}
      </AppText>
      {locationAgeNote && (
        <AppText variant="small" tone="accent">
          {locationAgeNote}
        </AppText>
      )}
      <AppText variant="small" tone="secondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
