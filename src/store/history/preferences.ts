import * as v from 'valibot';

import {
  preferencesSchema,
  type Preferences,
} from '../../domain/history/backup';
import { profileSchema } from '../../types/records';
import { digestSetting } from '../digest/digestSettings';
import {
  journalSortSetting,
  watchlistSortSetting,
} from '../library/librarySettings';
import { profileSetting } from '../profile/profileSettings';
import { isOnboardingComplete, updateProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { findActiveCloudId } from '../sync/syncSettings';

const editableProfileSchema = v.omit(profileSchema, ['createdAt']);

/** Call it only after onboarding, which creates the profile. */
export function getPreferences({ settings }: ViewerSession): Preferences {
  return v.parse(preferencesSchema, {
    profile: settings.getValue(profileSetting),
    digest: settings.getValue(digestSetting),
    watchlistSort: settings.getValue(watchlistSortSetting),
    journalSort: settings.getValue(journalSortSetting),
  });
}

/** The schemas fix the order of the keys. */
function serializeValues(preferences: Preferences): string {
  return JSON.stringify({
    ...v.parse(preferencesSchema, preferences),
    profile: v.parse(editableProfileSchema, preferences.profile),
  });
}

export function hasPreferences(
  session: ViewerSession,
  preferences: Preferences,
): boolean {
  return (
    serializeValues(getPreferences(session)) === serializeValues(preferences)
  );
}

/**
 * On a synced phone the profile is saved as an edit, which the next sync keeps.
 * Otherwise it keeps its version, so that a cloud's newer profile wins on
 * connecting. It goes last, because saving it ends onboarding.
 */
export async function savePreferences(
  session: ViewerSession,
  { profile, digest, watchlistSort, journalSort }: Preferences,
): Promise<void> {
  const { settings } = session;
  await settings.setValue(digestSetting, digest);
  await settings.setValue(watchlistSortSetting, watchlistSort);
  await settings.setValue(journalSortSetting, journalSort);
  await (findActiveCloudId(settings) && isOnboardingComplete(session)
    ? updateProfile(session, () => v.parse(editableProfileSchema, profile))
    : settings.setValue(profileSetting, profile));
}
