import * as v from 'valibot';

import {
  preferencesSchema,
  type Preferences,
} from '../../domain/history/backup';
import {
  journalSortSetting,
  watchlistSortSetting,
} from '../../store/librarySettings';
import { digestSetting } from '../../store/notificationSettings';
import type { AppRuntime } from '../appRuntime';
import { getProfile, updateProfile } from '../viewer';

export function getPreferences(runtime: AppRuntime): Preferences {
  const { settings } = runtime;
  return v.parse(preferencesSchema, {
    profile: getProfile(runtime),
    digest: settings.getValue(digestSetting),
    watchlistSort: settings.getValue(watchlistSortSetting),
    journalSort: settings.getValue(journalSortSetting),
  });
}

/** The schema gives both values the same key order. */
export function hasPreferences(
  runtime: AppRuntime,
  preferences: Preferences,
): boolean {
  return (
    JSON.stringify(getPreferences(runtime)) ===
    JSON.stringify(v.parse(preferencesSchema, preferences))
  );
}

/** The profile goes last, because saving it ends onboarding. */
export async function savePreferences(
  runtime: AppRuntime,
  { profile, digest, watchlistSort, journalSort }: Preferences,
): Promise<void> {
  await runtime.settings.setValue(digestSetting, digest);
  await runtime.settings.setValue(watchlistSortSetting, watchlistSort);
  await runtime.settings.setValue(journalSortSetting, journalSort);
  await updateProfile(runtime, () => profile);
}
