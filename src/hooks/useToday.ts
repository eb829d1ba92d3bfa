import { useStore } from 'zustand';

import { getClockTicks } from '../runtime/clockTicks';
import { getToday } from '../runtime/viewer';
import { useRuntime } from './useRuntime';

/** Returns the local calendar date, and re-renders when it changes. */
export function useToday(): string {
  const runtime = useRuntime();
  return useStore(getClockTicks(runtime), () => getToday(runtime));
}
