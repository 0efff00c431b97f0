import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTodayDate } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { listMonthWeeks, shiftDate } from '../../utils/calendar';
import AppText from '../AppText';
import IconButton from '../IconButton';
import CalendarGrid, { type DatePickerProps } from './CalendarGrid';

export default function MonthCalendar(pickerProps: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { firstWeekdayIndex } = useServices().adapters.systemUi.getCalendarPreferences();
  const todayDate = useTodayDate();
  const [monthDate, setMonthDate] = useState(pickerProps.selectedDate);
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="angle-left"
          label={t('history.previousMonth')}
          onPress={() => setMonthDate(shiftDate(monthDate, -1, 'month'))}
        />
        <AppText role="heading" weight="extrabold" isCentered style={styles.title}>
          {dayjs(monthDate).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="angle-right"
          label={t('history.nextMonth')}
          isDisabled={!dayjs(monthDate).isBefore(todayDate, 'month')}
          onPress={() => setMonthDate(shiftDate(monthDate, 1, 'month'))}
        />
      </View>
      <CalendarGrid
        {...pickerProps}
        monthDate={monthDate}
        weeks={listMonthWeeks(monthDate, firstWeekdayIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  title: { flex: 1 },
});
