import { useMemo } from 'react';

import {
  createLibraryActions,
  type LibraryActions,
} from '../store/library/libraryActions';
import {
  createListActions,
  type ListActions,
} from '../store/library/listActions';
import { useSession } from '../store/session/useSession';

export function useLibraryActions(): LibraryActions & ListActions {
  const session = useSession();
  return useMemo(
    () => ({ ...createLibraryActions(session), ...createListActions(session) }),
    [session],
  );
}
