import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OnboardingPage } from '../../constants/onboardingPages';
import type { GradientName } from '../../theme/gradients';
import { brandColors, palettes } from '../../theme/palette';
import { clampNumber, convertToRadians } from '../../utils/math';
import BrandMark from '../BrandMark';
import GradientIcon from '../GradientIcon';
import type { IconName } from '../Icon';
import IconPattern from '../IconPattern';
import Rings from '../Rings';
import { PRESET_STYLES } from '../trackers/Avatar';

/** The height that the header, the text and the buttons need. */
const RESERVED_HEIGHT = 480;

interface Badge {
  icon: IconName;
  gradient: GradientName;
}

interface Illustration {
  ringColor: string;
  /** The brand mark stands in the centre when this is absent. */
  center?: Badge;
  satellites: Badge[];
}

const { keys, pet, suitcase, wallet } = PRESET_STYLES;

const ILLUSTRATIONS: Record<OnboardingPage, Illustration> = {
  welcome: { ringColor: brandColors.amber, satellites: [keys, pet, suitcase, wallet] },
  accuracy: {
    ringColor: brandColors.blue,
    center: { icon: 'mobile-screen', gradient: 'hero' },
    satellites: [
      keys,
      { icon: 'building', gradient: 'violet' },
      { icon: 'location-dot', gradient: 'teal' },
    ],
  },
  bluetooth: {
    ringColor: brandColors.blue,
    center: { icon: 'bluetooth-b', gradient: 'hero' },
    satellites: [
      { icon: 'volume-high', gradient: 'amber' },
      { icon: 'signal', gradient: 'green' },
      wallet,
    ],
  },
  location: {
    ringColor: brandColors.green,
    center: { icon: 'location-dot', gradient: 'green' },
    satellites: [
      { icon: 'house', gradient: 'amber' },
      { icon: 'mug-saucer', gradient: 'pink' },
      { icon: 'tree', gradient: 'teal' },
    ],
  },
  backgroundLocation: {
    ringColor: brandColors.blue,
    center: { icon: 'person-walking', gradient: 'violet' },
    satellites: [{ icon: 'route', gradient: 'blue' }, { icon: 'lock', gradient: 'green' }, keys],
  },
  notifications: {
    ringColor: brandColors.amber,
    center: { icon: 'bell', gradient: 'amber' },
    satellites: [suitcase, { icon: 'battery-quarter', gradient: 'orange' }, pet],
  },
};

export default function OnboardingIllustration({ page }: { page: OnboardingPage }): ReactElement {
  const size = clampNumber(useWindowDimensions().height - RESERVED_HEIGHT, 160, 320);
  const { ringColor, center, satellites } = ILLUSTRATIONS[page];
  const centerSize = size * 0.34;
  return (
    <IconPattern>
      <Rings size={size} color={ringColor}>
        {center ? (
          <GradientIcon {...center} size={centerSize} />
        ) : (
          <View
            style={[
              styles.appIcon,
              { width: centerSize, height: centerSize, borderRadius: centerSize * 0.3 },
            ]}
          >
            <BrandMark size={centerSize * 0.66} />
          </View>
        )}
        {satellites.map((satellite, index) => {
          const isOnInnerRing = index % 2 === 0;
          const radius = size * (isOnInnerRing ? 0.365 : 0.48);
          const angle = convertToRadians(
            -140 + (360 * index) / satellites.length + (isOnInnerRing ? 0 : 8),
          );
          const transform = [
            { translateX: radius * Math.cos(angle) },
            { translateY: radius * Math.sin(angle) },
          ];
          return (
            <View key={satellite.icon} style={[styles.satellite, { transform }]}>
              <GradientIcon {...satellite} size={size * (isOnInnerRing ? 0.17 : 0.145)} />
            </View>
          );
        })}
      </Rings>
    </IconPattern>
  );
}

const styles = StyleSheet.create({
  appIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.navy,
    borderColor: palettes.dark.border,
    borderWidth: 1,
  },
  satellite: { position: 'absolute' },
});
