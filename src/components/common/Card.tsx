import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, spacing } from '../../constants/theme';
import { Gradient } from './Gradient';
import { ScalePressable } from './ScalePressable';

interface CardProps {
  tone?: 'plain' | 'accent';
  /** Makes the whole card a button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'plain', style, children, ...props }: CardProps) {
  const Container = props.onPress ? ScalePressable : View;

  return (
    <Container {...props} style={[styles.card, style]}>
      {tone === 'accent' && (
        <Gradient
          colors={gradients.accentCard}
          direction="horizontal"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
