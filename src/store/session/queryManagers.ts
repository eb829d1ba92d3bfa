import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from '../../services/network/connectivity';

/** Makes TanStack Query's managers the app's one source of foreground and connectivity events. */
export function connectQueryManagers(): void {
  onlineManager.setEventListener(subscribeToConnectivity);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
