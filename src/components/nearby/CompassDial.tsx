import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Text } from 'react-native-svg';
import { useStore } from 'zustand';

import type { HeadingStore } from '../../hooks/useHeading';
import { EASE_OUT } from '../../theme/motion';
import { fontFamilies } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { getCompassPoint, unwrapHeading } from '../../utils/heading';

const TICK_STEP_DEGREES = 5;
const TICK_ANGLES = Array.from(
  { length: 360 / TICK_STEP_DEGREES },
  (_, index) => index * TICK_STEP_DEGREES,
);

/** Turns so that N points north. A heading change animates it without a render. */
export default function CompassDial({ store }: { store: HeadingStore }): ReactElement {
  const palette = usePalette();
  const hasHeading = useStore(store, (headingDegrees) => headingDegrees !== null);
  const angleDegrees = useSharedValue(0);

  useEffect(() => {
    let targetDegrees = store.getState() ?? 0;
    angleDegrees.set(targetDegrees);
    return store.subscribe((headingDegrees) => {
      targetDegrees = unwrapHeading(targetDegrees, headingDegrees ?? 0);
      angleDegrees.set(withTiming(targetDegrees, EASE_OUT));
    });
  }, [store, angleDegrees]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-angleDegrees.get()}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg viewBox="0 0 100 100">
        {TICK_ANGLES.map((angle) => {
          const transform = `rotate(${angle} 50 50)`;
          if (hasHeading && angle % 90 === 0) {
            return (
              <Text
                key={angle}
                x={50}
                y={4.6}
                transform={transform}
                textAnchor="middle"
                fontSize={4.4}
                fontFamily={fontFamilies.extrabold}
                fill={angle === 0 ? palette.danger : palette.secondary}
              >
                {getCompassPoint(angle)}
              </Text>
            );
          }
          const isMajor = angle % 15 === 0;
          return (
            <Line
              key={angle}
              x1={50}
              x2={50}
              y1={isMajor ? 1.4 : 2.6}
              y2={4}
              transform={transform}
              stroke={palette.secondary}
              strokeOpacity={isMajor ? 0.8 : 0.4}
              strokeWidth={0.4}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </Animated.View>
  );
}
