import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
} from '../../constants/theme';
import { AppText } from './AppText';

interface OverlayHeaderProps {
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the background is fully black. */
  opaqueOffset: number;
  /** Appears with the background. */
  title?: string;
  /** The number of icon buttons at the end. With more than one, `title` is left-aligned. */
  actionCount?: number;
  /** Drawn over the black background, and clipped to the header. */
  background?: ReactNode;
  children: ReactNode;
}

const FADE_DISTANCE = 100;

/** A header that floats over artwork and turns black as the screen scrolls. */
export function OverlayHeader({
  scrollOffset,
  opaqueOffset,
  title,
  actionCount = 1,
  background,
  children,
}: OverlayHeaderProps) {
  const insets = useSafeAreaInsets();
  const paddingRight =
    spacing.lg + actionCount * (sizes.touchTarget + spacing.sm);
  const fadeRange = [Math.max(0, opaqueOffset - FADE_DISTANCE), opaqueOffset];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Animated.View aria-hidden style={[styles.background, fadeStyle]}>
        {background}
        <View style={[styles.titleLine, { paddingRight }]}>
          <AppText
            variant="subheading"
            align={actionCount > 1 ? 'left' : 'center'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </AppText>
        </View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  titleLine: {
    justifyContent: 'center',
    height: sizes.headerHeight,
    paddingLeft: sizes.touchTarget + spacing.xxl,
  },
});
