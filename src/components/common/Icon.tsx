import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { colors, sizes, type ColorName } from '../../constants/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

const MAX_ICON_SCALE = 1.4;

/** A decorative Lucide icon in a theme colour. Up to the default size, it grows with the system text size. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
  isFilled = false,
}: IconProps) {
  const { fontScale } = useWindowDimensions();
  const maxScale = size <= sizes.icon ? MAX_ICON_SCALE : 1;

  return (
    <View aria-hidden>
      <Glyph
        size={size * Math.min(Math.max(1, fontScale), maxScale)}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
