import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { brandColors } from '../../theme/palette';
import GradientIcon from '../GradientIcon';
import Rings from '../Rings';

const REVOLUTION_DURATION_MS = 2800;

export default function ScanRadar({
  size,
  isScanning,
}: {
  size: number;
  isScanning: boolean;
}): ReactElement {
  return (
    <Rings size={size} color={brandColors.blue}>
      {isScanning && <RadarSweep />}
      <GradientIcon icon="bluetooth-b" gradient="hero" size={size * 0.32} />
    </Rings>
  );
}

/** Stands still under Reduce Motion, which Reanimated respects by default. */
function RadarSweep(): ReactElement {
  const angleDegrees = useSharedValue(0);
  useEffect(() => {
    angleDegrees.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(angleDegrees);
  }, [angleDegrees]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.sweep, rotationStyle]}>
      <Svg viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id="sweep" x1="0" y1="0.5" x2="1" y2="0">
            <Stop offset="0.15" stopColor={brandColors.blue} stopOpacity={0} />
            <Stop offset="1" stopColor={brandColors.blue} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Path d="M50 50L7.1 25.3A49.5 49.5 0 0 1 50 0.5z" fill="url(#sweep)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sweep: { pointerEvents: 'none' } });
