import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useTodayDate } from '../../hooks/useNow';
import { useDatesWithRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import DayCell, { CALENDAR_MAX_FONT_SCALE } from './DayCell';

export interface DatePickerProps {
  trackerId: string;
  selectedDate: string;
  onSelect(date: string): void;
}

interface Props extends DatePickerProps {
  weeks: string[][];
  /** A date in the month that `weeks` covers. Absent for a single week. */
  monthDate?: string;
}

export default function CalendarGrid({
  trackerId,
  selectedDate,
  weeks,
  monthDate,
  onSelect,
}: Props): ReactElement {
  const todayDate = useTodayDate();
  const { isNarrow } = useCompactLayout();
  const recordDates = useDatesWithRecords(trackerId, weeks.flat());
  return (
    <View style={[styles.grid, !isNarrow && styles.insetGrid]}>
      {monthDate && (
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="caption"
              tone="secondary"
              isCentered
              maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {dayjs(date).format('ddd')}
            </AppText>
          ))}
        </View>
      )}
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              hasRecords={recordDates.includes(date)}
              isSelected={date === selectedDate}
              // After a flight west, a record's own date can be later than today.
              isFuture={date > todayDate && !recordDates.includes(date)}
              isOutsideMonth={monthDate !== undefined && !dayjs(date).isSame(monthDate, 'month')}
              showsWeekday={!monthDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingBottom: spacing.md },
  insetGrid: { paddingHorizontal: spacing.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
