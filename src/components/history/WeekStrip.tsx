import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import CalendarGrid, { type DatePickerProps } from './CalendarGrid';
import { useTodayDate } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { SWIPE_BACK_EDGE_WIDTH } from '../../theme/tokens';
import { listWeekDates, shiftDate } from '../../utils/calendar';

const MIN_SWIPE_DISTANCE = 32;

/** The week of the selected date. A horizontal swipe moves the selection by a week. */
export default function WeekStrip(pickerProps: DatePickerProps): ReactElement {
  const { selectedDate, onSelect } = pickerProps;
  const { firstWeekdayIndex } = useServices().adapters.systemUi.getCalendarPreferences();
  const todayDate = useTodayDate();

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -SWIPE_BACK_EDGE_WIDTH })
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const date = shiftDate(selectedDate, translationX > 0 ? -1 : 1, 'week');
      onSelect(date > todayDate ? todayDate : date);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <CalendarGrid {...pickerProps} weeks={[listWeekDates(selectedDate, firstWeekdayIndex)]} />
      </View>
    </GestureDetector>
  );
}
