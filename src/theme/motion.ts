import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './tokens';

export const EASE_OUT: WithTimingConfig = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
