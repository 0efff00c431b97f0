import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { getTint } from '../../theme/palette';
import { radii, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
  date: string;
  isOpen: boolean;
  onPress(): void;
}

/** Opens the week strip into a month, and closes it again. */
export default function MonthToggle({ date, isOpen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const tint = getTint(usePalette(), 'accent');
  return (
    <Touchable
      label={t('history.showMonth', { month: dayjs(date).format('MMMM') })}
      aria-expanded={isOpen}
      onPress={onPress}
    >
      <View style={[styles.pill, { backgroundColor: tint.fill }]}>
        <Icon name="calendar" size={14} color={tint.content} />
        <AppText variant="small" weight="bold" color={tint.content} maxFontSizeMultiplier={1.3}>
          {dayjs(date).format(isNarrow ? 'MMM' : 'MMMM')}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={11} color={tint.content} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
