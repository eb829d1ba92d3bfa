import { useStore } from 'zustand';

import { isOnboardingComplete } from '../runtime/viewer';
import { useRuntime } from './useRuntime';

export function useIsOnboarded(): boolean {
  const runtime = useRuntime();
  return useStore(runtime.settings.state, () => isOnboardingComplete(runtime));
}
