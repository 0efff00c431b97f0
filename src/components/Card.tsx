import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '../theme/tokens';

interface Props extends ViewProps {
  /** Both are false for the middle rows of a card that a virtualized list draws row by row. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
}

export default function Card({
  hasTopEdge = true,
  hasBottomEdge = true,
  style,
  ...viewProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, hasTopEdge && styles.topEdge, hasBottomEdge && styles.bottomEdge, style]}
    />
  );
}

const useStyles = makeStyles(({ palette }) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  topEdge: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  bottomEdge: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
}));
