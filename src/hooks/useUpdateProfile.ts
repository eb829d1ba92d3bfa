import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { updateProfile } from '../runtime/viewer';
import type { Profile } from '../types/records';
import { useRuntime } from './useRuntime';

/** Returns `updateProfile` with its failure shown to the viewer. */
export function useUpdateProfile(): (
  update: (profile: Profile) => Partial<Profile>,
) => Promise<boolean> {
  const runtime = useRuntime();
  return update => reportSaveFailure(updateProfile(runtime, update));
}
