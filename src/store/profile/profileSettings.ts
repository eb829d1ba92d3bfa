import * as v from 'valibot';

import { citySchema, type City } from '../../types/city';
import { profileRecordSchema, type ProfileRecord } from '../../types/records';
import type { Setting } from '../session/settingsStore';

/** `null` until onboarding is complete. */
export const profileSetting: Setting<ProfileRecord | null> = {
  key: 'viewer.profile',
  schema: v.nullable(profileRecordSchema),
  defaultValue: null,
};

/** Separate from the profile, because the city is never sent, synced or exported. */
export const citySetting: Setting<City | null> = {
  key: 'viewer.city',
  schema: v.nullable(citySchema),
  defaultValue: null,
};
