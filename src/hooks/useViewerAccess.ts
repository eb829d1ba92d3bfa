import { replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { AppRuntime } from '../runtime/appRuntime';
import { getClockTicks } from '../runtime/clockTicks';
import { getViewerAccess } from '../runtime/viewer';
import type { ViewerAccess } from '../types/catalogue';
import { combineCleanups } from '../utils/combineCleanups';
import { memoizeByReference } from '../utils/memoizeByReference';
import { useRuntime } from './useRuntime';

const getAccessStore = memoizeByReference((runtime: AppRuntime) => {
  let access = getViewerAccess(runtime);
  return {
    getSnapshot(): ViewerAccess {
      access = replaceEqualDeep(access, getViewerAccess(runtime));
      return access;
    },
    subscribe(listener: () => void): () => void {
      return combineCleanups([
        runtime.settings.state.subscribe(listener),
        getClockTicks(runtime).subscribe(listener),
      ]);
    },
  };
});

/** Every poster calls this, so it ignores changes to the profile's other fields. */
export function useViewerAccess(): ViewerAccess {
  const { subscribe, getSnapshot } = getAccessStore(useRuntime());
  return useSyncExternalStore(subscribe, getSnapshot);
}
