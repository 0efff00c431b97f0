import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';

export interface TimelineEnds {
  isFirst: boolean;
  isLast: boolean;
}

interface Props extends TimelineEnds {
  /** Both are absent for a gap. */
  time?: string;
  dotColor?: string;
  children: ReactNode;
}

/** The layout of a History row: the time, the rail with its dot, and `children`. */
export default function TimelineEntry({
  time,
  dotColor,
  isFirst,
  isLast,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useCompactLayout();
  const { uses24HourClock } = useServices().adapters.systemUi.getCalendarPreferences();
  const timeText = time ? (
    <AppText variant="small" weight="extrabold">
      {time}
    </AppText>
  ) : null;
  return (
    <View style={styles.entry}>
      {!hasLargeText && <View style={{ width: uses24HourClock ? 54 : 64 }}>{timeText}</View>}
      {dotColor ? (
        <View style={styles.rail}>
          <View style={[styles.line, isFirst && styles.hiddenLine]} />
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
          <View style={[styles.line, isLast && styles.hiddenLine]} />
        </View>
      ) : (
        <View style={styles.rail}>
          {[0, 1, 2, 3].map((index) => (
            <View key={index} style={styles.dash} />
          ))}
        </View>
      )}
      <View style={styles.content}>
        {hasLargeText && timeText}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  rail: {
    width: 12,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginLeft: spacing.xs,
    marginRight: spacing.md,
  },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
  hiddenLine: { opacity: 0 },
  dash: { width: 2, height: 3, backgroundColor: palette.track },
  dot: { width: 12, height: 12, borderRadius: radii.full },
  content: { flex: 1, paddingVertical: 10 },
}));
