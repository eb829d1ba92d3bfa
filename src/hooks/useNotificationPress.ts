import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isOnboardingComplete } from '../runtime/viewer';
import type { NotificationTarget } from '../types/notification';
import { useRuntime } from './useRuntime';

function createNavigationAction({
  screen,
  ...params
}: NotificationTarget): ReturnType<
  typeof StackActions.push | typeof StackActions.popTo
> {
  return screen === 'Library'
    ? StackActions.popTo('Tabs', { screen })
    : StackActions.push(screen, params);
}

/** Opens the screen of a pressed notification above the current one, after a cold start too. */
export function useNotificationPress(): void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  useEffect(
    () =>
      runtime.services.notifier.setPressListener(target => {
        if (isOnboardingComplete(runtime)) {
          navigation.dispatch(createNavigationAction(target));
        }
      }),
    [navigation, runtime],
  );
}
