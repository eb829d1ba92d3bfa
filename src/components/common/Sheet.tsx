import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, spacing } from '../../constants/theme';
import { blockRepeatPress, guardPress } from '../../utils/repeatPress';
import { SheetHeader } from './SheetHeader';
import { useRevealOffset } from './useRevealOffset';

interface SheetProps {
  visible: boolean;
  /** The heading and the dialog's accessibility label. */
  title: string;
  /** Called by the close button, the scrim, a swipe and Android back. */
  onClose: () => void;
  /** Set to false while `onClose` may decline, as a swipe cannot be undone. */
  canSwipeToClose?: boolean;
  /** An offset in the content to scroll into view when the sheet or the keyboard opens. */
  revealOffset?: number;
  /** Replaces the default `SheetHeader`. */
  header?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const SPRING = {
  damping: 32,
  stiffness: 320,
  mass: 1,
  overshootClamping: true,
};
const TOP_MARGIN = spacing.xxl;

/** `footerComponent` remounts when its identity changes, so the content travels by context. */
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  const footer = useContext(FooterContext);

  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground() {
  return <View style={styles.background} />;
}

/** A bottom sheet as tall as its content, which scrolls and clears the keyboard. */
export function Sheet({
  visible,
  title,
  onClose,
  canSwipeToClose = true,
  revealOffset = 0,
  header = <SheetHeader title={title} onClose={onClose} />,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRevealOffset(isOpen ? revealOffset : 0);
  const [isMounted, setIsMounted] = useState(visible);
  const snapIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(snapIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
      blockRepeatPress();
      setIsMounted(true);
      sheetRef.current?.snapToIndex(0);
      return;
    }
    setIsOpen(false);
    if (!sheetRef.current) {
      setIsMounted(false);
      return;
    }
    // `close` reports nothing when called before the first layout, so a timer unmounts.
    sheetRef.current.close({ duration: motion.collapseMs });
    const timer = setTimeout(() => setIsMounted(false), motion.collapseMs);
    return () => clearTimeout(timer);
  }, [visible]);

  if (!isMounted) {
    return null;
  }
  const bottomInset = Math.max(insets.bottom, spacing.lg);
  const paddingBottom = footer === undefined ? bottomInset : footerHeight;
  const footerView = (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      {footer}
    </View>
  );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {/* A flattened view would not receive VoiceOver's escape gesture. */}
          <View
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={styles.fill}
          >
            <Pressable
              aria-hidden
              testID="sheet-scrim"
              tabIndex={-1}
              onPress={guardPress(() => onClose())}
              style={StyleSheet.absoluteFill}
            />
            <FooterContext value={footerView}>
              <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animatedIndex={snapIndex}
                animationConfigs={SPRING}
                topInset={insets.top + TOP_MARGIN}
                enablePanDownToClose={canSwipeToClose}
                onClose={visible ? onClose : undefined}
                onChange={index => setIsOpen(index === 0)}
                handleComponent={SheetHandle}
                backgroundComponent={SheetBackground}
                footerComponent={footer === undefined ? undefined : SheetFooter}
              >
                <BottomSheetScrollView
                  ref={scrollRef}
                  keyboardShouldPersistTaps="handled"
                >
                  <View style={[styles.content, { paddingBottom }]}>
                    {header}
                    {children}
                  </View>
                </BottomSheetScrollView>
              </BottomSheet>
            </FooterContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.sheetScrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.gridGap,
    borderRadius: radii.full,
    backgroundColor: colors.inactiveIndicator,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceRaised,
  },
});
