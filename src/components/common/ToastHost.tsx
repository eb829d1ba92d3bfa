import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {
  colors,
  motion,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme';
import {
  clearToastActions,
  runToastAction,
  TOAST_TYPE,
  type ToastContent,
} from '../../store/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useToastClearanceHeight } from './ToastClearance';

const TONES = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accentText' },
  error: { icon: CircleAlert, color: 'dangerText' },
} as const;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function renderToast({
  isVisible,
  props: { message, tone = 'success', action },
}: ToastConfigParams<ToastContent>) {
  if (!isVisible) {
    return null;
  }
  return (
    <View role="status" style={styles.toast}>
      <Icon {...TONES[tone]} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="link"
          size="compact"
          onPress={runToastAction}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { [TOAST_TYPE]: renderToast };

/** Draws toasts above the screen's pinned controls. Render it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const clearanceHeight = useToastClearanceHeight();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(state => state.height);
  const isMotionReduced = useReducedMotion();
  useEffect(() => clearToastActions, []);

  // The library fixes a toast's offset when it appears, so its container moves instead.
  const bottom = Math.max(insets.bottom + clearanceHeight, keyboardHeight);

  return (
    <View style={[styles.container, { bottom }]}>
      <Toast
        config={toastConfig}
        type={TOAST_TYPE}
        position="bottom"
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        visibilityTime={motion.toastMs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.gridGap,
    minHeight: sizes.button,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBackgroundRaised,
    backgroundColor: colors.controlBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
