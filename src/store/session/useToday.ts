import { useStore } from 'zustand';

import { getToday } from '../profile/viewer';
import { useSession } from './useSession';

/** Returns the local calendar date, and re-renders when it changes. */
export function useToday(): string {
  const session = useSession();
  return useStore(session.clockTicks, () => getToday(session));
}
