import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

interface SwipeActionProps {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** While false the action only reserves its width, out of reach of screen readers. */
  isRevealed: boolean;
  onPress: () => void;
}

export const SWIPE_ACTION_WIDTH = 72;

export function SwipeAction({
  label,
  icon,
  isDestructive = false,
  isRevealed,
  onPress,
}: SwipeActionProps) {
  const color = isDestructive ? 'textPrimary' : 'onAccent';

  return (
    <View style={[styles.action, isDestructive && styles.destructiveAction]}>
      {isRevealed && (
        <ScalePressable onPress={() => onPress()} style={styles.button}>
          <Icon icon={icon} color={color} />
          <AppText variant="micro" color={color} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { width: SWIPE_ACTION_WIDTH, backgroundColor: colors.accent },
  destructiveAction: { backgroundColor: colors.dangerFill },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
