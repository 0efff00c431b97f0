import type { SignalTrend } from '../../services/proximity/trend';
import { brandColors, type Tone } from '../../theme/palette';
import type { IconName } from '../Icon';

interface TrendStyle {
  icon: IconName;
  tone: Tone;
  color: string;
  ringColors: [string, string];
}

export const TREND_STYLES: Record<SignalTrend, TrendStyle> = {
  warmer: {
    icon: 'arrow-up',
    tone: 'accent',
    color: brandColors.amber,
    ringColors: [brandColors.amberLight, brandColors.amberDark],
  },
  colder: {
    icon: 'arrow-down',
    tone: 'info',
    color: brandColors.blue,
    ringColors: ['#93C5FD', '#2563EB'],
  },
  steady: {
    icon: 'equals',
    tone: 'text',
    color: brandColors.slate,
    ringColors: ['#B6C2D4', '#7486A3'],
  },
};
