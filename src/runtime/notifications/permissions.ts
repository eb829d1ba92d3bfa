import { createStore } from 'zustand';

import type { NotifierPermissions } from '../../services/notifier/notifier';
import { hasRequestedPermissionSetting } from '../../store/notificationSettings';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';

/** The system's latest answer. It starts as granted, so that no warning flashes at launch. */
export const getPermissionStore = memoizeByReference((_runtime: AppRuntime) =>
  createStore<NotifierPermissions>(() => ({
    isGranted: true,
    canScheduleExactly: true,
  })),
);

export async function refreshPermissions(
  runtime: AppRuntime,
): Promise<NotifierPermissions> {
  const permissions = await runtime.services.notifier.getPermissions();
  const store = getPermissionStore(runtime);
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
  runtime: AppRuntime,
): Promise<boolean> {
  if (!runtime.settings.getValue(hasRequestedPermissionSetting)) {
    await runtime.services.notifier.requestPermission();
    await runtime.settings.setValue(hasRequestedPermissionSetting, true);
  }
  return (await refreshPermissions(runtime)).isGranted;
}

/** Prompts if the app never has, and otherwise opens the system's settings. */
export async function enableNotifications(runtime: AppRuntime): Promise<void> {
  if (runtime.settings.getValue(hasRequestedPermissionSetting)) {
    await runtime.services.notifier.openNotificationSettings();
  }
  await requestPermissionOnce(runtime);
}

export async function enableExactAlarms(runtime: AppRuntime): Promise<void> {
  await runtime.services.notifier.openExactAlarmSettings();
  await refreshPermissions(runtime);
}
