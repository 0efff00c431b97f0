import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { getTint, type Tone } from '../theme/palette';
import { radii } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export default function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const tint = getTint(usePalette(), tone);
  return (
    <View style={[styles.pill, { backgroundColor: tint.fill }]}>
      <View style={[styles.dot, { backgroundColor: tint.content }]} />
      <AppText variant="caption" weight="bold" color={tint.content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full },
});
