import { useStore } from 'zustand';

import { profileSetting } from '../store/viewerSettings';
import { useRuntime } from './useRuntime';

export function useIsOnboarded(): boolean {
  const { settings } = useRuntime();
  return useStore(
    settings.state,
    () => settings.getValue(profileSetting) !== null,
  );
}
