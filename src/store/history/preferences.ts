import * as v from 'valibot';

import {
  preferencesSchema,
  type Preferences,
} from '../../domain/history/backup';
import { digestSetting } from '../digest/digestSettings';
import {
  journalSortSetting,
  watchlistSortSetting,
} from '../library/librarySettings';
import { getProfile, updateProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

export function getPreferences(session: ViewerSession): Preferences {
  const { settings } = session;
  return v.parse(preferencesSchema, {
    profile: getProfile(session),
    digest: settings.getValue(digestSetting),
    watchlistSort: settings.getValue(watchlistSortSetting),
    journalSort: settings.getValue(journalSortSetting),
  });
}

/** The schema gives both values the same key order. */
export function hasPreferences(
  session: ViewerSession,
  preferences: Preferences,
): boolean {
  return (
    JSON.stringify(getPreferences(session)) ===
    JSON.stringify(v.parse(preferencesSchema, preferences))
  );
}

/** The profile goes last, because saving it ends onboarding. */
export async function savePreferences(
  session: ViewerSession,
  { profile, digest, watchlistSort, journalSort }: Preferences,
): Promise<void> {
  await session.settings.setValue(digestSetting, digest);
  await session.settings.setValue(watchlistSortSetting, watchlistSort);
  await session.settings.setValue(journalSortSetting, journalSort);
  await updateProfile(session, () => profile);
}
