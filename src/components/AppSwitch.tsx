import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import Touchable from './Touchable';
import { EASE_OUT } from '../theme/motion';
import { brandColors } from '../theme/palette';
import { radii } from '../theme/tokens';

const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Drawn here because the native switch's touch target is below 48 and its size varies by platform. */
export default function AppSwitch({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, EASE_OUT) }],
  }));
  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: palette.track },
  activeTrack: { backgroundColor: brandColors.amber },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: brandColors.white },
}));
