import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from './Icon';
import RowContent, { type RowContentProps } from './RowContent';
import Touchable from './Touchable';
import { radii } from '../theme/tokens';

const MARK_SIZE = 22;

interface Props extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onSelect(): void;
}

export default function RadioRow({ isSelected, onSelect, ...content }: Props): ReactElement {
  const styles = useStyles();
  const mark = isSelected ? (
    <Icon name="circle-check" size={MARK_SIZE} tone="accent" />
  ) : (
    <View style={styles.emptyMark} />
  );
  return (
    <Touchable
      role="radio"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <RowContent {...content} trailing={mark} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.secondary,
  },
}));
