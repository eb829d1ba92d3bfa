import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getProfile } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import type { Title } from '../types/catalogue';
import { blockRepeatPress } from '../utils/repeatPress';

/** Returns a function that opens Title detail, which renders a given `Title` at once and then refetches it. */
export function useOpenTitle(): (title: Title | string) => void {
  const navigation = useNavigation();
  const session = useSession();
  return useCallback(
    title => {
      // The second tap of a double tap arrives after the first has pushed a screen.
      if (!navigation.isFocused()) {
        return;
      }
      blockRepeatPress();
      if (typeof title !== 'string') {
        session.titleRepository.addTitle(title, getProfile(session).region);
      }
      const titleId = typeof title === 'string' ? title : title.id;
      navigation.dispatch(StackActions.push('TitleDetail', { titleId }));
    },
    [navigation, session],
  );
}
