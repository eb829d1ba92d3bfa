import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useSyncExternalStore } from 'react';

import type { ViewerAccess } from '../../types/catalogue';
import { combineCleanups } from '../../utils/combineCleanups';
import { useSession } from '../session/useSession';
import { getViewerAccess } from './viewer';

/** Every poster calls this, so it ignores changes to the profile's other fields. */
export function useViewerAccess(): ViewerAccess {
  const session = useSession();
  const accessRef = useRef<ViewerAccess>(undefined);
  const subscribe = useCallback(
    (listener: () => void) =>
      combineCleanups([
        session.settings.state.subscribe(listener),
        session.clockTicks.subscribe(listener),
      ]),
    [session],
  );
  return useSyncExternalStore(subscribe, () => {
    accessRef.current = replaceEqualDeep(
      accessRef.current,
      getViewerAccess(session),
    );
    return accessRef.current;
  });
}
