import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

interface PlatformMarkProps {
  /** An SVG path in a 24 × 24 box. */
  path: string;
  size: number;
}

export function PlatformMark({ path, size }: PlatformMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill={colors.textPrimary} />
    </Svg>
  );
}
