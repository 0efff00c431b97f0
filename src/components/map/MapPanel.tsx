import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../theme/tokens';

export const MAP_PANEL_OVERLAP = radii.xl;

/** The rounded panel that overlaps the bottom of a full-width map. */
export default function MapPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().panel, style]} />;
}

const useStyles = makeStyles(({ palette }) => ({
  panel: {
    marginTop: -MAP_PANEL_OVERLAP,
    paddingTop: spacing.lg,
    backgroundColor: palette.background,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
}));
