import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { profileSetting } from '../store/viewerSettings';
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
  const { services, settings } = useRuntime();
  useEffect(
    () =>
      services.notifier.setPressListener(target => {
        if (settings.getValue(profileSetting)) {
          navigation.dispatch(createNavigationAction(target));
        }
      }),
    [navigation, services, settings],
  );
}
