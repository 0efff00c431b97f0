import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const RINGS = [
  { radius: 49.5, strokeOpacity: 0.18 },
  { radius: 36.5, strokeOpacity: 0.3 },
  { radius: 23.5, strokeOpacity: 0.45 },
];

interface Props {
  size: number;
  color: string;
  children: ReactNode;
}

/** Three faint concentric rings around `children`. Decorative. */
export default function Rings({ size, color, children }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radius, strokeOpacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={color}
            fillOpacity={0.05}
            stroke={color}
            strokeOpacity={strokeOpacity}
            strokeWidth={100 / size}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
