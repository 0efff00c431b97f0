import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors, palettes } from '../theme/palette';

const WING_COLOR = '#B45309';

export default function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d="M79 26l15 8-15 7z" fill={brandColors.amberLight} />
      <Path d="M49 75v13M60 73v15" stroke={WING_COLOR} strokeWidth={4} strokeLinecap="round" />
      <Path d="M5 77L47 23a19 19 0 0 1 34 12v8c0 19-15 34-34 34z" fill={brandColors.amber} />
      <Path d="M24 68l19-25a14 14 0 1 1 10 25z" fill={WING_COLOR} />
      <Circle cx={66} cy={31} r={4.5} fill={palettes.dark.background} />
    </Svg>
  );
}
