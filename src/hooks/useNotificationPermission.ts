import { useStore } from 'zustand';

import type { NotifierPermissions } from '../services/notifier/notifier';
import {
  enableExactAlarms,
  enableNotifications,
  requestPermissionOnce,
} from '../store/notifications/permissions';
import { useSession } from '../store/session/useSession';
import { showToast } from '../store/toast';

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
  const session = useSession();
  return {
    ...useStore(session.permissions),
    requestPermission: () => requestPermissionOnce(session).catch(() => false),
    enableNotifications: () =>
      enableNotifications(session).catch(reportSettingsFailure),
    enableExactAlarms: () =>
      enableExactAlarms(session).catch(reportSettingsFailure),
  };
}
