import { useStore } from 'zustand';

import { showToast } from '../components/common/toast';
import {
  enableExactAlarms,
  enableNotifications,
  getPermissionStore,
  requestPermissionOnce,
} from '../runtime/notifications/permissions';
import type { NotifierPermissions } from '../services/notifier/notifier';
import { useRuntime } from './useRuntime';

interface NotificationPermission extends NotifierPermissions {
  /** Call it when a toggle turns on. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  enableNotifications(): void;
  enableExactAlarms(): void;
}

function reportSettingsFailure(): void {
  showToast({ tone: 'error', message: 'Couldn’t open system settings.' });
}

export function useNotificationPermission(): NotificationPermission {
  const runtime = useRuntime();
  return {
    ...useStore(getPermissionStore(runtime)),
    requestPermission: () => requestPermissionOnce(runtime).catch(() => false),
    enableNotifications: () =>
      enableNotifications(runtime).catch(reportSettingsFailure),
    enableExactAlarms: () =>
      enableExactAlarms(runtime).catch(reportSettingsFailure),
  };
}
