import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import type { TimelineRow } from '../../services/history/dayTimeline';
import { brandColors } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { formatShortLocation } from '../../utils/formatLocation';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TimelineEntry, { type TimelineEnds } from './TimelineEntry';

interface Props extends TimelineEnds {
  run: Extract<TimelineRow, { kind: 'run' }>;
  onToggle(): void;
}

/** Stands for repeated reconnects at one position, and expands to list them. */
export default function RunRow({ run, onToggle, ...ends }: Props): ReactElement {
  const { t } = useTranslation();
  const { record, recordCount, isExpanded } = run;
  const time = useClockTimeFormatter()(record.recordedAt, record.utcOffsetMinutes);
  const location = formatShortLocation(record);
  const details = t('history.run', { count: recordCount });
  return (
    <Touchable
      label={`${time}, ${location}, ${details}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      <TimelineEntry time={time} dotColor={brandColors.amber} {...ends}>
        <AppText weight="bold">{location}</AppText>
        <AppText variant="caption" tone="secondary">
          {details}
        </AppText>
      </TimelineEntry>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
