import { buildNewList } from '../src/domain/library/listChanges';
import { toTitleReference } from '../src/domain/library/titleReference';
import { BLANK_VIEWING } from '../src/domain/library/viewings';
import { citySetting } from '../src/store/profile/profileSettings';
import { getToday, updateProfile } from '../src/store/profile/viewer';
import type { ViewerSession } from '../src/store/session/viewerSession';
import type { City } from '../src/types/city';
import type { ViewingFields } from '../src/types/library';
import type {
  Episode,
  LibraryChange,
  Profile,
  RecordValue,
} from '../src/types/records';

/** Each list starts with its most recently added title. */
export interface ViewerSeed {
  profile?: Partial<Profile>;
  city?: City;
  watchlist?: { titleId: string; alertOn?: boolean }[];
  /** A title may have several viewings. */
  watched?: ({ titleId: string } & Partial<ViewingFields>)[];
  dismissed?: { titleId: string }[];
  lists?: { name: string; titleIds: string[] }[];
  /** `watchedOn` defaults to today. */
  progress?: ({ titleId: string; episode: Episode } & Partial<
    RecordValue<'progress'>
  >)[];
}

const SEED_PROFILE = {
  firstName: 'Maya',
  region: 'GB',
  platformIds: ['netflix', 'prime-video', 'disney-plus', 'hbo-max'],
};

function buildLibraryChanges(
  session: ViewerSession,
  {
    watchlist = [],
    watched = [],
    dismissed = [],
    progress = [],
    lists = [],
  }: ViewerSeed,
): LibraryChange[] {
  const { titleRepository, services } = session;

  function buildValue(titleId: string, index: number) {
    const title = titleRepository.findTitle(titleId);
    return {
      title: title
        ? toTitleReference(title)
        : { id: titleId, name: '', year: null, kind: null, imdbId: null },
      addedAt: services.clock.getNow().getTime() - index,
    };
  }

  return [
    ...watchlist.map(({ titleId, alertOn = false }, index) => ({
      type: 'watchlist' as const,
      id: titleId,
      value: { ...buildValue(titleId, index), alertOn },
    })),
    ...watched.map(({ titleId, ...fields }, index) => ({
      type: 'viewing' as const,
      id: `seed-${index}`,
      value: { ...buildValue(titleId, index), ...BLANK_VIEWING, ...fields },
    })),
    ...progress.map(({ titleId, ...fields }, index) => ({
      type: 'progress' as const,
      id: titleId,
      value: {
        ...buildValue(titleId, index),
        seasonLengths: {},
        watchedOn: getToday(session),
        alertOn: false,
        ...fields,
      },
    })),
    ...lists.flatMap(({ name, titleIds }, position) =>
      buildNewList(
        {
          id: `seed-${position}`,
          name,
          addedAt: services.clock.getNow().getTime(),
          position,
          note: null,
        },
        titleIds.map((titleId, index) => buildValue(titleId, index).title),
      ),
    ),
    ...dismissed.map(({ titleId }, index) => ({
      type: 'dismissed' as const,
      id: titleId,
      value: buildValue(titleId, index),
    })),
  ];
}

/** Stores what onboarding and later edits would have stored for `seed`. */
export async function seedViewer(
  session: ViewerSession,
  seed: ViewerSeed,
): Promise<void> {
  const profile = { ...SEED_PROFILE, ...seed.profile };
  const {
    watchlist = [],
    watched = [],
    dismissed = [],
    progress = [],
    lists = [],
  } = seed;
  await session.titleRepository.refreshTitles(
    [...watchlist, ...watched, ...dismissed, ...progress]
      .map(({ titleId }) => titleId)
      .concat(lists.flatMap(({ titleIds }) => titleIds)),
    profile.region,
  );
  await session.library.applyChanges(buildLibraryChanges(session, seed));
  await session.settings.setValue(citySetting, seed.city ?? null);
  await updateProfile(session, () => profile);
}
