import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { motion } from '../constants/theme';
import { useSession } from '../store/session/useSession';
import type { Library } from '../types/library';
import { combineCleanups } from '../utils/combineCleanups';

/** Lets the visible screen show a save, and finish its animation, first. */
const COVERED_SCREEN_DELAY_MS = motion.collapseMs;

/** Re-renders only when the result of `selector` changes identity, and a moment later on a covered screen. */
export function useLibrary<Selection>(
  selector: (library: Library) => Selection,
): Selection {
  const { state } = useSession().library;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = state.subscribe(() => {
        clearTimeout(timer);
        if (navigation?.isFocused() === false) {
          timer = setTimeout(onChange, COVERED_SCREEN_DELAY_MS);
        } else {
          onChange();
        }
      });
      return combineCleanups([unsubscribe, () => clearTimeout(timer)]);
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
