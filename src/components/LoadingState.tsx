import { makeStyles, Skeleton } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from './Card';
import { radii, spacing } from '../theme/tokens';

const ROW_OPACITIES = [1, 0.6, 0.3];

export default function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} aria-hidden style={[styles.row, { opacity }]}>
          <Skeleton animation="none" width={44} height={44} style={styles.shape} />
          <View style={styles.lines}>
            <Skeleton animation="none" width="55%" height={14} style={styles.shape} />
            <Skeleton animation="none" width="80%" height={10} style={styles.shape} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.full, backgroundColor: palette.border },
}));
