import { updateProfile } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import { reportSaveFailure } from '../store/toast';
import type { Profile } from '../types/records';

/** Returns `updateProfile` with its failure shown to the viewer. */
export function useUpdateProfile(): (
  update: (profile: Profile) => Partial<Profile>,
) => Promise<boolean> {
  const session = useSession();
  return update => reportSaveFailure(session, updateProfile(session, update));
}
