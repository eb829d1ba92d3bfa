import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootStackParamList } from '../routes/types';
import { blockRepeatPress } from '../utils/repeatPress';

type PushScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Returns a function that adds a screen to the stack, once for a double tap. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      // The second tap of a double tap arrives after the first has pushed a screen.
      if (navigation.isFocused()) {
        blockRepeatPress();
        navigation.dispatch(StackActions.push(name, params));
      }
    },
    [navigation],
  );
}
