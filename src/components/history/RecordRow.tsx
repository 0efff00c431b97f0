import { makeStyles } from '@rneui/themed';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { LocationRecord } from '../../db/schema';
import { useClockTimeFormatter } from '../../hooks/useClockTimeFormatter';
import { brandColors, getTint } from '../../theme/palette';
import { SWIPE_BACK_EDGE_WIDTH } from '../../theme/tokens';
import { formatLength } from '../../utils/formatLength';
import { formatShortLocation } from '../../utils/formatLocation';
import type { DistanceUnits } from '../../utils/units';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TimelineEntry, { type TimelineEnds } from './TimelineEntry';

const DOT_COLORS = {
  connect: brandColors.green,
  periodic: brandColors.blue,
  disconnect: brandColors.slate,
};

interface Props extends TimelineEnds {
  record: LocationRecord;
  units: DistanceUnits;
  isSelected: boolean;
  onSelect(recordId: string | null): void;
  onDelete(recordId: string): void;
}

function RecordRow({
  record,
  units,
  isSelected,
  onSelect,
  onDelete,
  ...ends
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useClockTimeFormatter()(record.recordedAt, record.utcOffsetMinutes);
  const location = formatShortLocation(record);
  const details = `${t(`history.sources.${record.source}`)} · ±${formatLength(record.accuracyM, units)}`;

  // Screen readers use the row's own delete action instead.
  const renderDeleteAction = (): ReactElement => (
    <Touchable
      aria-hidden
      label={t('history.deleteRecord')}
      onPress={() => onDelete(record.id)}
      style={styles.deleteAction}
    >
      <Icon name="trash" size={16} color={brandColors.white} />
      <AppText variant="caption" weight="bold" color={brandColors.white}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      hitSlop={{ left: -SWIPE_BACK_EDGE_WIDTH }}
    >
      <View style={styles.opaqueRow}>
        <Touchable
          label={`${time}, ${location}, ${details}`}
          aria-selected={isSelected}
          accessibilityActions={[{ name: 'delete', label: t('history.deleteRecord') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') onDelete(record.id);
          }}
          onPress={() => onSelect(isSelected ? null : record.id)}
          style={[styles.row, isSelected && styles.selectedRow]}
        >
          <TimelineEntry time={time} dotColor={DOT_COLORS[record.source]} {...ends}>
            <AppText weight="bold">{location}</AppText>
            <AppText variant="caption" tone={isSelected ? 'text' : 'secondary'}>
              {details}
            </AppText>
          </TimelineEntry>
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}

export default memo(RecordRow);

const useStyles = makeStyles(({ palette }) => ({
  opaqueRow: { backgroundColor: palette.surface },
  row: { flexDirection: 'row' },
  selectedRow: { backgroundColor: getTint(palette, 'info').fill },
  deleteAction: { width: 88, alignItems: 'center', gap: 2, backgroundColor: brandColors.red },
}));
