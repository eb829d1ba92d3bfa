import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import {
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { blockRepeatPress } from '../../utils/repeatPress';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface AlertDialogProps {
  visible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called once the dialog has closed, so it may remove the dialog's screen. */
  onConfirm: () => void;
  /** Also called by the Android back button. */
  onCancel: () => void;
}

const DIALOG_WIDTH = 320;

export function AlertDialog({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: AlertDialogProps) {
  const maxWidth = DIALOG_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const [isConfirmed, setIsConfirmed] = useState(false);
  useEffect(() => {
    if (visible) {
      blockRepeatPress();
    } else {
      setIsConfirmed(false);
    }
  }, [visible]);

  // On iOS, a screen that is removed while it presents a modal can leave the app unresponsive.
  function confirmDialog(): void {
    setIsConfirmed(true);
    // Android's dialog closes at once, and has no `onDismiss`.
    if (Platform.OS === 'android') {
      onConfirm();
    }
  }

  return (
    <Modal
      visible={visible && !isConfirmed}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
      onDismiss={() => isConfirmed && onConfirm()}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.content}
      >
        {/* A flattened view would not receive VoiceOver's escape gesture. */}
        <View
          collapsable={false}
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { maxWidth }]}
        >
          <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
            <Icon
              icon={icon}
              size={24}
              color={isDestructive ? 'dangerText' : 'accentText'}
            />
          </View>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => onCancel()}
              style={[styles.button, styles.cancelButton]}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={confirmDialog}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.dialogScrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  icon: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: 14,
    borderRadius: radii.full,
    backgroundColor: colors.accentSelected,
  },
  destructiveIcon: { backgroundColor: colors.dangerSurface },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.gridGap,
    marginTop: spacing.md,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  cancelButton: { backgroundColor: colors.controlBackgroundRaised },
});
