import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { spacing } from '../theme/tokens';

/** The heading of a list, with a short summary beside it. */
export default function SummaryHeading({
  title,
  summary,
}: {
  title: string;
  summary: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" weight="extrabold">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
