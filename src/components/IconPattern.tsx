import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from './Icon';

const PATTERN: { name: IconName; left: `${number}%`; top: `${number}%`; rotate: string }[] = [
  { name: 'location-dot', left: '12%', top: '2%', rotate: '-12deg' },
  { name: 'key', left: '84%', top: '4%', rotate: '10deg' },
  { name: 'umbrella', left: '1%', top: '32%', rotate: '14deg' },
  { name: 'bicycle', left: '90%', top: '42%', rotate: '-8deg' },
  { name: 'wallet', left: '3%', top: '66%', rotate: '-10deg' },
  { name: 'paw', left: '84%', top: '82%', rotate: '16deg' },
  { name: 'headphones', left: '16%', top: '86%', rotate: '8deg' },
];

/** Centres `children` on a faint pattern of item icons. */
export default function IconPattern({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {PATTERN.map(({ name, left, top, rotate }) => (
        <View key={name} style={[styles.icon, { left, top, transform: [{ rotate }] }]}>
          <Icon name={name} size={22} tone="secondary" />
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center' },
  icon: { position: 'absolute', opacity: 0.12 },
});
