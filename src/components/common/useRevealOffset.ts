import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Returns the ref for a sheet's scroll view, and scrolls to `offset` when it
 * changes and when the keyboard opens. An `offset` of 0 or less does nothing.
 */
export function useRevealOffset(
  offset: number,
): RefObject<BottomSheetScrollViewMethods | null> {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (offset <= 0) {
      return;
    }
    function scrollToOffset() {
      scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    }
    scrollToOffset();
    const subscription = KeyboardEvents.addListener(
      'keyboardDidShow',
      scrollToOffset,
    );
    return () => subscription.remove();
  }, [offset, isMotionReduced]);

  return scrollRef;
}
