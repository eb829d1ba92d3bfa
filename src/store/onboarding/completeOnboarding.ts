import { buildWatchedChanges } from '../../domain/library';
import type { PlatformSelection } from '../../domain/profile/platformSelection';
import type { Title } from '../../types/catalogue';
import type { City } from '../../types/city';
import { MAX_STARS } from '../../types/records';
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
  const library = session.library.state.getState();
  const timestamp = session.services.clock.getNow().getTime();
  const changes = likedTitles.flatMap(({ id }) => {
    // An entry imported during onboarding keeps its date and note.
    const { watchedOn = null, note = null } = library.watched.get(id) ?? {};
    return buildWatchedChanges(
      library,
      id,
      { stars: MAX_STARS, watchedOn, note },
      timestamp,
    );
  });
  await session.titleRepository.saveTitles(likedTitles, selection.region);
  await session.library.applyInitialChanges(changes);
  await session.settings.setValue(citySetting, city);
  await updateProfile(session, () => ({ firstName, ...selection }));
}
