import { createStore, type StoreApi } from 'zustand';

import type { NotifierPermissions } from '../../services/notifier/notifier';
import type { ViewerSession } from '../session/viewerSession';
import { hasRequestedPermissionSetting } from './notificationSettings';

/** The system's latest answer. It starts as granted, so that no warning flashes at launch. */
export function createPermissionStore(): StoreApi<NotifierPermissions> {
  return createStore<NotifierPermissions>(() => ({
    isGranted: true,
    canScheduleExactly: true,
  }));
}

export async function refreshPermissions(
  session: ViewerSession,
): Promise<NotifierPermissions> {
  const permissions = await session.services.notifier.getPermissions();
  const store = session.permissions;
  const { isGranted, canScheduleExactly } = store.getState();
  if (
    permissions.isGranted !== isGranted ||
    permissions.canScheduleExactly !== canScheduleExactly
  ) {
    store.setState(permissions);
  }
  return permissions;
}

/** Shows the system prompt on the first call only, and resolves to whether notifications are allowed. */
export async function requestPermissionOnce(
  session: ViewerSession,
): Promise<boolean> {
  if (!session.settings.getValue(hasRequestedPermissionSetting)) {
    await session.services.notifier.requestPermission();
    await session.settings.setValue(hasRequestedPermissionSetting, true);
  }
  return (await refreshPermissions(session)).isGranted;
}

/** Prompts if the app never has, and otherwise opens the system's settings. */
export async function enableNotifications(
  session: ViewerSession,
): Promise<void> {
  if (session.settings.getValue(hasRequestedPermissionSetting)) {
    await session.services.notifier.openNotificationSettings();
  }
  await requestPermissionOnce(session);
}

export async function enableExactAlarms(session: ViewerSession): Promise<void> {
  await session.services.notifier.openExactAlarmSettings();
  await refreshPermissions(session);
}
