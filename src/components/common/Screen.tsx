import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '../../constants/theme';
import { Gradient } from './Gradient';

interface ScreenProps {
  /** The safe-area edges to pad. A tab screen leaves the bottom to the tab bar. */
  edges?: readonly ('top' | 'bottom')[];
  hasHeaderGradient?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  edges = ['top', 'bottom'],
  hasHeaderGradient = false,
  testID,
  style,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };

  return (
    <View testID={testID} style={[styles.screen, safeAreaPadding, style]}>
      {hasHeaderGradient && (
        <Gradient colors={gradients.header} style={styles.headerGradient} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  headerGradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 360,
    pointerEvents: 'none',
  },
});
