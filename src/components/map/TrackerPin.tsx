import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_PIN_SLOT_COUNT } from './pinGroups';
import type { Tracker } from '../../db/schema';
import { getProfile } from '../../services/trackers/trackerProfile';
import { brandColors } from '../../theme/palette';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Avatar from '../trackers/Avatar';

const AVATAR_SIZE = 42;
const LARGE_AVATAR_SIZE = 52;

interface Props {
  trackers: Tracker[];
  isLarge: boolean;
  onPress?(trackerId: string): void;
}

/** The pin of one tracker, or of several at one position. */
export default function TrackerPin({ trackers, isLarge, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const visibleCount =
    trackers.length > MAX_PIN_SLOT_COUNT ? MAX_PIN_SLOT_COUNT - 1 : trackers.length;
  return (
    <View style={styles.pin}>
      <View style={styles.head}>
        {trackers.slice(0, visibleCount).map((tracker) => {
          const avatar = (
            <Avatar
              profile={getProfile(tracker)}
              size={isLarge ? LARGE_AVATAR_SIZE : AVATAR_SIZE}
            />
          );
          return onPress ? (
            <Touchable
              key={tracker.id}
              label={t('common.map.pin', { name: tracker.name })}
              onPress={() => onPress(tracker.id)}
              style={styles.slot}
            >
              {avatar}
            </Touchable>
          ) : (
            <View key={tracker.id} aria-hidden style={styles.slot}>
              {avatar}
            </View>
          );
        })}
        {visibleCount < trackers.length && (
          <View style={styles.slot}>
            <AppText weight="extrabold" color={brandColors.navy} allowFontScaling={false}>
              +{trackers.length - visibleCount}
            </AppText>
          </View>
        )}
      </View>
      <Svg width={20} height={10} style={styles.tail}>
        <Path d="M0 0h20L10 10z" fill={brandColors.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  head: {
    flexDirection: 'row',
    backgroundColor: brandColors.white,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
  },
  slot: {
    minWidth: MIN_TOUCH_SIZE,
    padding: (MIN_TOUCH_SIZE - AVATAR_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tail: { marginTop: -2.5, zIndex: 1 },
});
