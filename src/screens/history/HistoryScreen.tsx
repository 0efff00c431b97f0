import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import DayHistory from '../../components/history/DayHistory';
import MonthCalendar from '../../components/history/MonthCalendar';
import MonthToggle from '../../components/history/MonthToggle';
import WeekStrip from '../../components/history/WeekStrip';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import Separator from '../../components/Separator';
import { useAction } from '../../hooks/useAction';
import { useTodayDate } from '../../hooks/useNow';
import { useDayRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { TrackerScreenProps } from '../../navigation/routes';
import { buildGpxFile } from '../../services/history/gpxFile';
import { spacing } from '../../theme/tokens';

export default function HistoryScreen({ tracker }: TrackerScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(useTodayDate());
  const [isMonthOpen, setMonthOpen] = useState(false);
  const query = useDayRecords(tracker.id, date);
  const { runAction: shareDay } = useAction(() =>
    systemUi.shareFile(buildGpxFile(tracker.name, date, query.data ?? [])),
  );

  const selectDate = (newDate: string): void => {
    setDate(newDate);
    setMonthOpen(false);
  };
  const DatePicker = isMonthOpen ? MonthCalendar : WeekStrip;
  const lastSeenDate = tracker.lastLocation?.localDate;

  return (
    <Screen
      title={t('history.title')}
      subtitle={tracker.name}
      headerAction={
        <View style={styles.actions}>
          {!!query.data?.length && (
            <IconButton icon="share-nodes" label={t('history.share')} onPress={shareDay} />
          )}
          <MonthToggle
            date={date}
            isOpen={isMonthOpen}
            onPress={() => setMonthOpen(!isMonthOpen)}
          />
        </View>
      }
    >
      <DatePicker trackerId={tracker.id} selectedDate={date} onSelect={selectDate} />
      <View style={styles.day}>
        <QueryView query={query}>
          {(records) =>
            records.length > 0 ? (
              <DayHistory
                key={date}
                tracker={tracker}
                date={date}
                records={records}
                showsMap={!isMonthOpen}
              />
            ) : (
              <ScreenBody>
                <EmptyState
                  icon="clock-rotate-left"
                  title={t('history.emptyTitle')}
                  message={t('history.emptyMessage')}
                  action={
                    lastSeenDate
                      ? { label: t('history.showLastDay'), onPress: () => selectDate(lastSeenDate) }
                      : undefined
                  }
                />
              </ScreenBody>
            )
          }
        </QueryView>
      </View>
      <Separator />
      <View style={[styles.disclaimer, { marginBottom: insets.bottom }]}>
        <Footnote text={t('history.disclaimer')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  day: { flex: 1, overflow: 'hidden' },
  disclaimer: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
