import type { WatchedFields } from '../src/domain/library';
import { citySetting } from '../src/store/profile/profileSettings';
import { updateProfile } from '../src/store/profile/viewer';
import type { ViewerSession } from '../src/store/session/viewerSession';
import type { City } from '../src/types/city';
import type { LibraryChange, Profile } from '../src/types/records';

/** Each list starts with its most recently added title. */
export interface ViewerSeed {
  profile?: Partial<Profile>;
  city?: City;
  watchlist?: { titleId: string; alertOn?: boolean }[];
  watched?: ({ titleId: string } & Partial<WatchedFields>)[];
  dismissed?: { titleId: string }[];
}

const SEED_PROFILE = {
  firstName: 'Maya',
  region: 'GB',
  platformIds: ['netflix', 'prime-video', 'disney-plus', 'hbo-max'],
};

function buildLibraryChanges(
  { watchlist = [], watched = [], dismissed = [] }: ViewerSeed,
  timestamp: number,
): LibraryChange[] {
  return [
    ...watchlist.map(({ titleId, alertOn = false }, index) => ({
      list: 'watchlist' as const,
      titleId,
      value: { addedAt: timestamp - index, alertOn },
    })),
    ...watched.map(({ titleId, ...fields }, index) => ({
      list: 'watched' as const,
      titleId,
      value: {
        addedAt: timestamp - index,
        watchedOn: null,
        stars: null,
        note: null,
        ...fields,
      },
    })),
    ...dismissed.map(({ titleId }, index) => ({
      list: 'dismissed' as const,
      titleId,
      value: { addedAt: timestamp - index },
    })),
  ];
}

/** Stores what onboarding and later edits would have stored for `seed`. */
export async function seedViewer(
  session: ViewerSession,
  seed: ViewerSeed,
): Promise<void> {
  const profile = { ...SEED_PROFILE, ...seed.profile };
  const changes = buildLibraryChanges(
    seed,
    session.services.clock.getNow().getTime(),
  );
  await session.titleRepository.refreshTitles(
    changes.map(({ titleId }) => titleId),
    profile.region,
  );
  await session.library.applyChanges(changes);
  await session.settings.setValue(citySetting, seed.city ?? null);
  await updateProfile(session, () => profile);
}
