import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';

interface PosterFrameProps {
  width: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const MAX_THUMBNAIL_WIDTH = 96;

/** The decorative 2:3 box of a poster, with its rounded corners and light edge. */
export function PosterFrame({
  width,
  radius = width > MAX_THUMBNAIL_WIDTH ? radii.poster : radii.thumbnail,
  style,
  children,
}: PosterFrameProps) {
  const height = width / sizes.posterAspectRatio;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, borderRadius: radius }, style]}
    >
      {children}
      <View style={[styles.edge, { borderRadius: radius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.posterEdge,
  },
});
