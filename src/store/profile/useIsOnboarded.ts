import { useStore } from 'zustand';

import { useSession } from '../session/useSession';
import { isOnboardingComplete } from './viewer';

export function useIsOnboarded(): boolean {
  const session = useSession();
  return useStore(session.settings.state, () => isOnboardingComplete(session));
}
