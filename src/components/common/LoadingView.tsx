import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface LoadingViewProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Groups skeletons into one element that screen readers announce. */
export function LoadingView({
  label = 'Loading',
  style,
  children,
}: LoadingViewProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
