import { DEFAULT_PROFILE } from '../runtime/viewer';
import { profileSetting } from '../store/viewerSettings';
import type { Profile } from '../types/records';
import { useSetting } from './useSetting';

export function useProfile(): Profile {
  return useSetting(profileSetting) ?? DEFAULT_PROFILE;
}
