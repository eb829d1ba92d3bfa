import Heart from 'lucide-react-native/icons/heart';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ToastClearance } from '../common/ToastClearance';

interface ChoiceButtonsProps {
  onChoose: (accepted: boolean) => void;
  /** Absent when there is nothing to undo. */
  onUndo?: () => void;
}

export function ChoiceButtons({ onChoose, onUndo }: ChoiceButtonsProps) {
  const size = useIsShortWindow() ? 56 : 68;
  const buttons = [
    {
      accessibilityLabel: 'No',
      icon: X,
      size,
      style: styles.noButton,
      onPress: () => onChoose(false),
    },
    {
      accessibilityLabel: 'Undo',
      icon: Undo,
      size: 48,
      disabled: !onUndo,
      onPress: () => onUndo?.(),
    },
    {
      accessibilityLabel: 'Yes',
      icon: Heart,
      size,
      variant: 'primary' as const,
      isIconFilled: true,
      onPress: () => onChoose(true),
    },
  ];

  return (
    <ToastClearance style={styles.row}>
      {buttons.map(button => (
        <View key={button.accessibilityLabel} style={styles.column}>
          <View style={[styles.buttonFrame, { height: size }]}>
            <IconButton {...button} />
          </View>
          <AppText aria-hidden variant="micro" color="textSecondary">
            {button.accessibilityLabel}
          </AppText>
        </View>
      ))}
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 28,
    paddingVertical: spacing.sm,
  },
  column: { alignItems: 'center', gap: 6 },
  buttonFrame: { justifyContent: 'center' },
  noButton: { backgroundColor: colors.controlBackground },
});
