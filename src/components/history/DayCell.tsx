import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { brandColors } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** Seven columns leave no room for more. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

interface Props {
  date: string;
  hasRecords: boolean;
  isSelected: boolean;
  isFuture: boolean;
  isOutsideMonth: boolean;
  showsWeekday: boolean;
  onPress(): void;
}

export default function DayCell({
  date,
  hasRecords,
  isSelected,
  isFuture,
  isOutsideMonth,
  showsWeekday,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const day = dayjs(date);
  const dateLabel = day.format('dddd D MMMM');
  const color = isSelected ? brandColors.onAmber : undefined;
  const textProps = { color, maxFontSizeMultiplier: CALENDAR_MAX_FONT_SCALE };
  return (
    <Touchable
      role="radio"
      label={hasRecords ? t('history.dayWithRecords', { date: dateLabel }) : dateLabel}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell, isFuture && styles.futureCell]}
    >
      {showsWeekday && (
        <AppText variant="caption" tone="secondary" {...textProps}>
          {day.format('ddd')}
        </AppText>
      )}
      <AppText
        weight={isOutsideMonth ? 'regular' : 'extrabold'}
        tone={isOutsideMonth ? 'secondary' : 'text'}
        {...textProps}
      >
        {day.date()}
      </AppText>
      <View style={[styles.dot, hasRecords && { backgroundColor: color ?? palette.accent }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selectedCell: { backgroundColor: brandColors.amber },
  futureCell: { opacity: 0.35 },
  dot: { width: 5, height: 5, borderRadius: radii.full },
});
