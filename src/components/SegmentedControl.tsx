import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { brandColors } from '../theme/palette';
import { radii, spacing } from '../theme/tokens';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="small"
                weight="bold"
                tone="secondary"
                color={isSelected ? brandColors.onAmber : undefined}
                maxFontSizeMultiplier={1.5}
              >
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  control: {
    flexDirection: 'row',
    backgroundColor: palette.inset,
    borderColor: palette.border,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  target: { flexGrow: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xs,
  },
  selectedSegment: { backgroundColor: brandColors.amber },
}));
