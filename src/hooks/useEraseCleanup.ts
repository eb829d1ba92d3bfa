import { useEffect } from 'react';

import { hideToast } from '../components/common/toast';
import { useIsOnboarded } from './useIsOnboarded';

/** Hides the toast after an erase on any device, because its Undo would restore erased data. */
export function useEraseCleanup(): void {
  const isOnboarded = useIsOnboarded();
  useEffect(() => {
    if (!isOnboarded) {
      hideToast();
    }
  }, [isOnboarded]);
}
