import { toTitleReference } from '../../domain/library/titleReference';
import { BLANK_VIEWING } from '../../domain/library/viewings';
import type { PlatformSelection } from '../../domain/profile/platformSelection';
import type { Title } from '../../types/catalogue';
import type { City } from '../../types/city';
import { MAX_STARS, type LibraryChange } from '../../types/records';
import { citySetting } from '../profile/profileSettings';
import { updateProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

export interface OnboardingAnswers {
  firstName: string;
  selection: PlatformSelection;
  city: City | null;
  likedTitles: Title[];
}

/** Saves the answers. The profile goes last, because saving it ends onboarding. */
export async function completeOnboarding(
  session: ViewerSession,
  { firstName, selection, city, likedTitles }: OnboardingAnswers,
): Promise<void> {
  const addedAt = session.services.clock.getNow().getTime();
  // A like counts as imported, so it never outranks a rating from the cloud or a file.
  const changes = likedTitles.map((title): LibraryChange => ({
    type: 'viewing',
    id: `onboarding/${title.id}`,
    value: {
      title: toTitleReference(title),
      addedAt,
      ...BLANK_VIEWING,
      stars: MAX_STARS,
      source: 'onboarding',
    },
    isImported: true,
  }));
  await session.titleRepository.saveTitles(likedTitles, selection.region);
  await session.library.applyChanges(changes);
  await session.settings.setValue(citySetting, city);
  await updateProfile(session, () => ({ firstName, ...selection }));
}
