import { useStore } from 'zustand';

import type { Setting } from '../store/settingsStore';
import { useRuntime } from './useRuntime';

export function useSetting<Value>(setting: Setting<Value>): Value {
  const { settings } = useRuntime();
  return useStore(settings.state, () => settings.getValue(setting));
}
