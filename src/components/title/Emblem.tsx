import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, fallbackGradients, radii } from '../../constants/theme';
import { Gradient } from '../common/Gradient';

export interface EmblemStyle {
  /** Consecutive indices give different colours. */
  colorIndex: number;
  icon: LucideIcon;
}

interface EmblemProps extends EmblemStyle {
  width: number;
  height: number;
}

/** The moon's centre, as a fraction of the height. */
const MOON_POSITION = 0.37;
const DISCS = [
  { scale: 2.2, opacity: 0.05 },
  { scale: 1.7, opacity: 0.06 },
  { scale: 1.3, opacity: 0.08 },
  { scale: 1, opacity: 0.94 },
];

/** An icon against a full moon, which fills its parent. */
export function Emblem({
  colorIndex,
  icon: Glyph,
  width,
  height,
}: EmblemProps) {
  const gradient = fallbackGradients[colorIndex % fallbackGradients.length]!;
  const moonSize = Math.min(width * 0.58, height * 0.46);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient
        colors={gradient}
        locations={[0.25, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.moon, { height: 2 * MOON_POSITION * height }]}>
        {DISCS.map(({ scale, opacity }) => (
          <View
            key={scale}
            style={[
              styles.disc,
              { width: moonSize * scale, height: moonSize * scale, opacity },
            ]}
          />
        ))}
        <View>
          <Glyph size={moonSize * 0.56} color={gradient[1]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  moon: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: colors.moon,
  },
});
