import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/theme';
import { useServices } from '../../store/session/useServices';

/** The drag that commits a choice, as a fraction of the window's width. */
export const COMMIT_FRACTION = 0.3;
const EXIT_FRACTION = 1.2;
const ACTIVATION_DISTANCE = 10;
const SPRING = { damping: 26, stiffness: 260, mass: 1 };

export interface CardSwipe {
  /** The horizontal offset, as a fraction of the window's width. Positive is Yes. */
  offset: SharedValue<number>;
  gesture: PanGesture;
  commitChoice: (accepted: boolean) => void;
  /** True from a commit until its result, when other input must be ignored. */
  isCommitting: () => boolean;
}

/**
 * Drives the card of one turn. Remount its owner for the next turn. `onChoose`
 * resolves to whether the choice was saved; if it was not, the card returns.
 */
export function useCardSwipe(
  onChoose: (accepted: boolean) => Promise<boolean>,
): CardSwipe {
  const { haptics } = useServices();
  const windowWidth = useWindowDimensions().width;
  const isCommittingRef = useRef(false);
  const offset = useSharedValue(0);

  function commitChoice(accepted: boolean) {
    if (isCommittingRef.current) {
      return;
    }
    isCommittingRef.current = true;
    haptics.playFeedback('light');
    offset.set(
      withTiming(accepted ? EXIT_FRACTION : -EXIT_FRACTION, {
        duration: motion.collapseMs,
      }),
    );

    setTimeout(async () => {
      if (!(await onChoose(accepted))) {
        isCommittingRef.current = false;
        offset.set(withSpring(0, SPRING));
      }
    }, motion.collapseMs);
  }

  const gesture = Gesture.Pan()
    .withTestId('movie-night-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event => offset.set(event.translationX / windowWidth))
    .onEnd((event, isCompleted) => {
      const fraction = event.translationX / windowWidth;
      if (isCompleted && Math.abs(fraction) >= COMMIT_FRACTION) {
        scheduleOnRN(commitChoice, fraction > 0);
      } else {
        offset.set(withSpring(0, SPRING));
      }
    });

  return {
    offset,
    gesture,
    commitChoice,
    isCommitting: () => isCommittingRef.current,
  };
}
