import { useEffect } from 'react';

import { startNotificationScheduler } from '../runtime/notifications/notificationScheduler';
import { useNotificationPress } from './useNotificationPress';
import { useRuntime } from './useRuntime';

export function useNotificationSchedule(): void {
  const runtime = useRuntime();
  useEffect(() => startNotificationScheduler(runtime), [runtime]);
  useNotificationPress();
}
