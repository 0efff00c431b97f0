import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { TREND_STYLES } from './trendStyles';
import type { ProximityStore } from '../../hooks/useProximity';
import type { SignalTrend } from '../../services/proximity/trend';
import { EASE_OUT } from '../../theme/motion';

/** A glow behind the ring that fades in while the signal has `trend`. */
export default function TrendGlow({
  store,
  trend,
}: {
  store: ProximityStore;
  trend: SignalTrend;
}): ReactElement {
  const isActive = useStore(store, (state) => state.trend === trend);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isActive ? 1 : 0, EASE_OUT) }));
  const { color } = TREND_STYLES[trend];
  return (
    <Animated.View style={[styles.glow, fadeStyle]}>
      <Svg viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={trend}>
            <Stop offset="0" stopColor={color} stopOpacity={0.08} />
            <Stop offset="0.62" stopColor={color} stopOpacity={0.17} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${trend})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: '-7%',
    left: '-7%',
    width: '114%',
    height: '114%',
    pointerEvents: 'none',
  },
});
