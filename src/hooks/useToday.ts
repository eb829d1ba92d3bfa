import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '../utils/calendarDate';
import { useServices } from './useServices';

/** Returns the local calendar date, updated when the app enters the foreground. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(focusManager.subscribe, () =>
    toCalendarDate(clock.getNow()),
  );
}
