import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, sizes, type ColorName } from '../../constants/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative Lucide icon in a theme colour. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
  isFilled = false,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
