import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from './Icon';
import { getTint, type Tone } from '../theme/palette';
import { radii } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  isSquare?: boolean;
}

export default function TintedIcon({
  name,
  tone = 'accent',
  size = 44,
  isSquare,
}: Props): ReactElement {
  const tint = getTint(usePalette(), tone);
  const borderRadius = isSquare ? radii.sm : radii.full;
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor: tint.fill },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.42)} color={tint.content} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
