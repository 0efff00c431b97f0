import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { LocationRecord, Tracker } from '../../db/schema';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useDeleteRecord } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { buildTimeline, type TimelineRow } from '../../services/history/dayTimeline';
import { spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../AppText';
import Card from '../Card';
import DaySummary from './DaySummary';
import RecordRow from './RecordRow';
import RouteMap from './RouteMap';
import RunRow from './RunRow';
import TimelineEntry, { type TimelineEnds } from './TimelineEntry';

interface Props {
  tracker: Tracker;
  date: string;
  /** Oldest first, and not empty. */
  records: LocationRecord[];
  showsMap: boolean;
}

/**
 * One day's map and list. The map stays in view, so that choosing a row visibly marks its point,
 * except at large text sizes, where the list needs the room.
 */
export default function DayHistory({ tracker, date, records, showsMap }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { hasLargeText } = useCompactLayout();
  const deleteRecord = useDeleteRecord();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = useMemo(() => buildTimeline(records, expandedKeys), [records, expandedKeys]);

  const renderRow = (row: TimelineRow, ends: TimelineEnds): ReactElement => {
    switch (row.kind) {
      case 'record':
        return (
          <RecordRow
            {...ends}
            record={row.record}
            units={units}
            isSelected={row.key === selectedId}
            onSelect={setSelectedId}
            onDelete={deleteRecord}
          />
        );
      case 'run': {
        const otherKeys = expandedKeys.filter((key) => key !== row.key);
        return (
          <RunRow
            {...ends}
            run={row}
            onToggle={() => setExpandedKeys(row.isExpanded ? otherKeys : [...otherKeys, row.key])}
          />
        );
      }
      case 'gap':
        return (
          <View style={styles.gapRow}>
            <TimelineEntry {...ends}>
              <AppText variant="caption" tone="secondary">
                {t('history.gap', { duration: formatDuration(row.durationMs) })}
              </AppText>
            </TimelineEntry>
          </View>
        );
    }
  };

  const map = showsMap && (
    <View style={[styles.map, !hasLargeText && styles.sideMargins]}>
      <RouteMap
        tracker={tracker}
        records={records}
        selectedRecord={records.find(({ id }) => id === selectedId)}
        isInteractive={!hasLargeText}
      />
    </View>
  );

  return (
    <>
      {!hasLargeText && map}
      <FlatList
        data={rows}
        windowSize={5}
        contentContainerStyle={styles.sideMargins}
        ListHeaderComponent={
          <>
            {hasLargeText && map}
            <DaySummary date={date} records={records} />
          </>
        }
        ListHeaderComponentStyle={styles.summary}
        renderItem={({ item, index }) => {
          const ends = { isFirst: index === 0, isLast: index === rows.length - 1 };
          return (
            <Card hasTopEdge={ends.isFirst} hasBottomEdge={ends.isLast}>
              {renderRow(item, ends)}
            </Card>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { paddingBottom: spacing.sm },
  sideMargins: { paddingHorizontal: spacing.lg },
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  gapRow: { flexDirection: 'row' },
});
