import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, motion, radii, spacing } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { blockRepeatPress, guardPress } from '../../utils/repeatPress';
import { SheetHeader } from './SheetHeader';
import { ToastClearance } from './ToastClearance';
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
  /** Keeps `header` in view. Leave it off where a keyboard needs the room. */
  isHeaderPinned?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Rendered in a portal: keep a text field's state, and any context provider, inside them. */
  children: ReactNode;
}

const SPRING = {
  damping: 32,
  stiffness: 320,
  mass: 1,
  overshootClamping: true,
};
const TOP_MARGIN = spacing.xxl;
/** The content kept in view above `revealOffset`, unless the header is pinned there. */
const REVEAL_MARGIN = 64;

const useOpenSheetCount = create<number>(() => 0);

/** Hosts every `Sheet`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount(count => count > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

function SheetScrim({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.scrim, fadeStyle]}>
      <Pressable
        aria-hidden
        testID="sheet-scrim"
        tabIndex={-1}
        onPress={guardPress(() => onPress())}
        style={styles.fill}
      />
    </Animated.View>
  );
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
  isHeaderPinned = false,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRevealOffset(
    isOpen ? revealOffset - (isHeaderPinned ? 0 : REVEAL_MARGIN) : 0,
  );
  // The scrim remounts, and loses a press, if its component's identity changes.
  const onCloseRef = useRef(onClose);
  // The modal calls the `onDismiss` of the render before `dismiss`, in which `visible` was true.
  const isVisibleRef = useRef(visible);
  useEffect(() => {
    onCloseRef.current = onClose;
    isVisibleRef.current = visible;
  });
  const renderScrim = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetScrim {...props} onPress={() => onCloseRef.current()} />
    ),
    [],
  );
  useAndroidBack(visible, onClose);

  useEffect(() => {
    if (!visible) {
      return;
    }
    Keyboard.dismiss();
    blockRepeatPress();
    sheetRef.current?.present();
    useOpenSheetCount.setState(count => count + 1);
    return () => {
      // The closing sheet slides other controls under the finger.
      blockRepeatPress();
      useOpenSheetCount.setState(count => count - 1);
    };
  }, [visible]);

  // After a `dismiss` that precedes its first layout, the modal never presents again.
  useEffect(() => {
    if (!visible && isOpen) {
      sheetRef.current?.dismiss({ duration: motion.collapseMs });
    }
  }, [visible, isOpen]);

  const bottomInset = Math.max(insets.bottom, keyboardHeight + spacing.lg);
  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SPRING}
      topInset={insets.top + TOP_MARGIN}
      enablePanDownToClose={canSwipeToClose}
      onChange={index => setIsOpen(index === 0)}
      onDismiss={() => {
        setIsOpen(false);
        if (isVisibleRef.current) {
          onCloseRef.current();
        }
      }}
      backdropComponent={renderScrim}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      {/* A flattened view would not receive VoiceOver's escape gesture. */}
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={isHeaderPinned ? [0] : undefined}
        >
          {isHeaderPinned && <View style={styles.pinnedHeader}>{header}</View>}
          <View
            style={[
              styles.content,
              {
                paddingBottom:
                  footer === undefined ? bottomInset : footerHeight,
              },
            ]}
          >
            {!isHeaderPinned && header}
            {children}
          </View>
        </BottomSheetScrollView>
        {/* The sheet's height counts only the scroll view, so the footer overlaps its padding. */}
        {footer !== undefined && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { marginTop: -footerHeight, paddingBottom: bottomInset },
            ]}
          >
            <ToastClearance>{footer}</ToastClearance>
          </View>
        )}
      </View>
    </BottomSheetModal>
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
  pinnedHeader: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceRaised,
  },
});
