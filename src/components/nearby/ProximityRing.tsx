import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { TREND_STYLES } from './trendStyles';
import type { ProximityStore } from '../../hooks/useProximity';
import { EASE_OUT } from '../../theme/motion';
import { usePalette } from '../../theme/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 39, fill: 'none', strokeWidth: 5.4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Fills clockwise as the signal gets stronger, in the colour of the trend. */
export default function ProximityRing({ store }: { store: ProximityStore }): ReactElement {
  const palette = usePalette();
  const strength = useStore(store, (state) => state.strength);
  const [startColor, endColor] = TREND_STYLES[useStore(store, (state) => state.trend)].ringColors;
  const progress = useDerivedValue(() => withTiming(strength, EASE_OUT));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <Svg viewBox="0 0 100 100" style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Defs>
        <LinearGradient id="ring" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle {...RING} stroke={palette.track} strokeOpacity={0.7} />
      <AnimatedCircle
        {...RING}
        stroke="url(#ring)"
        strokeLinecap="round"
        strokeDasharray={CIRCUMFERENCE}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
