import { buildWatchedChanges } from '../domain/library';
import type { PlatformSelection } from '../domain/platformSelection';
import { citySetting } from '../store/viewerSettings';
import type { Title } from '../types/catalogue';
import type { City } from '../types/city';
import { MAX_STARS } from '../types/records';
import type { AppRuntime } from './appRuntime';
import { updateProfile } from './viewer';

export interface OnboardingAnswers {
  firstName: string;
  selection: PlatformSelection;
  city: City | null;
  likedTitles: Title[];
}

/** Saves the answers. The profile goes last, because saving it ends onboarding. */
export async function completeOnboarding(
  runtime: AppRuntime,
  { firstName, selection, city, likedTitles }: OnboardingAnswers,
): Promise<void> {
  const library = runtime.library.state.getState();
  const timestamp = runtime.services.clock.getNow().getTime();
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
  await runtime.titleCache.saveTitles(likedTitles, selection.region);
  await runtime.library.applyInitialChanges(changes);
  await runtime.settings.setValue(citySetting, city);
  await updateProfile(runtime, () => ({ firstName, ...selection }));
}
