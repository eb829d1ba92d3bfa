import { useCallback } from 'react';

import { getProfile } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import type { Title } from '../types/catalogue';
import { usePushScreen } from './usePushScreen';

/** Returns a function that opens Title detail, which renders a given `Title` at once and then refetches it. */
export function useOpenTitle(): (title: Title | string) => void {
  const pushScreen = usePushScreen();
  const session = useSession();
  return useCallback(
    title => {
      if (typeof title !== 'string') {
        session.titleRepository.addTitle(title, getProfile(session).region);
      }
      const titleId = typeof title === 'string' ? title : title.id;
      pushScreen('TitleDetail', { titleId });
    },
    [pushScreen, session],
  );
}
