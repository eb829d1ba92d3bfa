import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the stacked screens and shows the Ask tab. */
export function useOpenAsk(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Ask' })),
    [navigation],
  );
}
