import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isOnboardingComplete } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import type { NotificationTarget } from '../types/notification';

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
  const session = useSession();
  useEffect(
    () =>
      session.services.notifier.setPressListener(target => {
        if (isOnboardingComplete(session)) {
          navigation.dispatch(createNavigationAction(target));
        }
      }),
    [navigation, session],
  );
}
