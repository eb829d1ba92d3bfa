import { deleteDigests, selectDigests } from '../../database/digests';
import {
  digestSetting,
  handledMarkerIdsSetting,
} from '../../store/notificationSettings';
import { syncStateSetting } from '../../store/syncSettings';
import type { AppRuntime } from '../appRuntime';
import { isOnboardingComplete } from '../viewer';
import { digestKeys } from './digestKeys';

export function getAppliedMarkerIds({ settings }: AppRuntime): string[] | null {
  const { activeCloud } = settings.getValue(syncStateSetting);
  return activeCloud?.appliedMarkerIds ?? null;
}

async function clearNotificationData(runtime: AppRuntime): Promise<void> {
  const { database, queryClient, services, settings } = runtime;
  // An unstored setting is the default object itself, and an erase must leave no key behind.
  if (settings.getValue(digestSetting) !== digestSetting.defaultValue) {
    await settings.setValue(digestSetting, digestSetting.defaultValue);
  }
  await services.notifier.cancelAllNotifications();
  const digests = await selectDigests(database);
  await deleteDigests(
    database,
    digests.map(({ date }) => date),
  );
  void queryClient.invalidateQueries({ queryKey: digestKeys.all });
}

/**
 * After an erase on this phone or another, turns the digest off and removes its
 * history and every notification. The markers reveal an erase that a new
 * profile followed before this phone synced.
 */
export async function clearErasedData(runtime: AppRuntime): Promise<void> {
  const { settings } = runtime;
  const appliedIds = getAppliedMarkerIds(runtime);
  const handledIds = settings.getValue(handledMarkerIdsSetting);
  const hasNewMarker =
    handledIds !== null && appliedIds?.some(id => !handledIds.includes(id));
  if (hasNewMarker || !isOnboardingComplete(runtime)) {
    await clearNotificationData(runtime);
  }
  if (appliedIds !== null || handledIds !== null) {
    await settings.setValue(handledMarkerIdsSetting, appliedIds);
  }
}
