import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Icon, { type IconName } from './Icon';
import { gradients, type GradientName } from '../theme/gradients';
import { radii } from '../theme/tokens';

interface Props {
  icon: IconName;
  gradient: GradientName;
  size: number;
}

export default function GradientIcon({ icon, gradient, size }: Props): ReactElement {
  const { colors, contentColor } = gradients[gradient];
  return (
    <LinearGradient
      colors={colors}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={contentColor} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
