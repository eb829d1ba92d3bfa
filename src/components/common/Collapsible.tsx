import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../constants/theme';

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Shrinks and fades its children away, then unmounts them. Reduce Motion skips the animation. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps) {
  const [hasFinished, setHasFinished] = useState(isCollapsed);
  const contentHeight = useSharedValue(0);
  const openFraction = useSharedValue(isCollapsed ? 0 : 1);

  useEffect(() => {
    const duration = motion.collapseMs;
    openFraction.set(withTiming(isCollapsed ? 0 : 1, { duration }));
    const timer = setTimeout(() => setHasFinished(isCollapsed), duration);
    return () => clearTimeout(timer);
  }, [isCollapsed, openFraction]);

  // A negative margin shortens the frame, whose height stays that of its content.
  const contentStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
    marginBottom: (openFraction.get() - 1) * contentHeight.get(),
  }));

  if (isCollapsed && hasFinished) {
    return null;
  }
  return (
    <View style={[styles.frame, isCollapsed && styles.collapsedFrame]}>
      <Animated.View
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
        style={contentStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  collapsedFrame: { pointerEvents: 'none' },
});
