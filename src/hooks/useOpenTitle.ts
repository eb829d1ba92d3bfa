import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getTitleKey } from '../api/titles';
import { getProfile } from '../runtime/viewer';
import type { Title } from '../types/catalogue';
import { useRuntime } from './useRuntime';

/** Returns a function that opens Title detail, which renders `title` at once and then refetches it. */
export function useOpenTitle(): (title: Title) => void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  return useCallback(
    title => {
      // The second tap of a double tap arrives after the first has pushed a screen.
      if (!navigation.isFocused()) {
        return;
      }
      const queryKey = getTitleKey(title.id, getProfile(runtime).region);
      if (!runtime.queryClient.getQueryData(queryKey)) {
        // An `updatedAt` this old makes the data stale, so the screen refetches it.
        runtime.queryClient.setQueryData(queryKey, title, { updatedAt: 1 });
      }
      navigation.dispatch(
        StackActions.push('TitleDetail', { titleId: title.id }),
      );
    },
    [navigation, runtime],
  );
}
