import { profileSetting } from '../store/profile/profileSettings';
import { DEFAULT_PROFILE } from '../store/profile/viewer';
import { useSetting } from '../store/session/useSetting';
import type { Profile } from '../types/records';

export function useProfile(): Profile {
  return useSetting(profileSetting) ?? DEFAULT_PROFILE;
}
