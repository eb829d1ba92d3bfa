import { useStore } from 'zustand';

import type { Setting } from './settingsStore';
import { useSession } from './useSession';

export function useSetting<Value>(setting: Setting<Value>): Value {
  const { settings } = useSession();
  return useStore(settings.state, () => settings.getValue(setting));
}
