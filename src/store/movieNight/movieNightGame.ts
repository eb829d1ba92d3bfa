import { getRandomValues } from 'expo-crypto';

import {
  createMovieNight,
  reduceMovieNight,
  type MovieNightAction,
} from '../../domain/movieNight/movieNight';
import {
  BATCH_SIZE,
  orderByAcceptances,
} from '../../domain/movieNight/movieNightBatch';
import { verifyTitle } from '../../domain/recommendations/verification';
import type { Title } from '../../types/catalogue';
import type { MovieNight, Player } from '../../types/movieNight';
import { getProfile, getVerificationCriteria } from '../profile/viewer';
import { fetchSuggestions } from '../recommendations/fetchSuggestions';
import type { ViewerSession } from '../session/viewerSession';
import { movieNightFiltersSetting } from '../sessionFilters/sessionFilterSettings';
import { movieNightSetting } from './movieNightSettings';

/** Returns an unsaved game, which replaces the saved one with its first deal. The seed gives it its own order. */
export function createRandomGame(
  playerNames: MovieNight['playerNames'],
): MovieNight {
  return createMovieNight(playerNames, getRandomValues(new Uint32Array(1))[0]!);
}

/** Saves the result of `action` before the screen shows it. */
export function dispatchMovieNightAction(
  session: ViewerSession,
  action: MovieNightAction,
): Promise<void> {
  return session.settings.updateValue(
    movieNightSetting,
    game => game && reduceMovieNight(game, action),
  );
}

async function loadTitles(
  { titleRepository }: ViewerSession,
  titleIds: string[],
): Promise<Title[]> {
  await titleRepository.loadTitles(titleIds);
  return titleIds.flatMap(titleId => titleRepository.findTitle(titleId) ?? []);
}

function loadAcceptedTitles(
  session: ViewerSession,
  game: MovieNight,
  player: Player,
): Promise<Title[]> {
  const acceptances = game.choices.filter(
    choice => choice.player === player && choice.accepted,
  );
  return loadTitles(
    session,
    acceptances.map(({ titleId }) => titleId),
  );
}

/** Falls back to the game's reserve when the request fails, and rejects if that is empty too. */
async function getCandidates(
  session: ViewerSession,
  game: MovieNight,
): Promise<Title[]> {
  const filters = session.settings.getValue(movieNightFiltersSetting);
  const criteria = {
    ...getVerificationCriteria(session),
    skippedTitleIds: game.batches.flat(),
    filters,
  };
  const isEligible = (title: Title) => verifyTitle(title, criteria);
  try {
    const { items } = await fetchSuggestions(
      session,
      request =>
        session.services.recommendations.getMovieNightBatch(
          { ...request, filters },
          game.seed + game.batches.length,
        ),
      criteria.skippedTitleIds,
    );
    return items.map(({ title }) => title).filter(isEligible);
  } catch (error) {
    const reserve = await loadTitles(session, game.reserveTitleIds);
    if (!reserve.some(isEligible)) {
      throw error;
    }
    return reserve.filter(isEligible);
  }
}

/** Resolves to the number of cards dealt, which is 0 when no title is left. */
export async function dealNextBatch(
  session: ViewerSession,
  game: MovieNight,
): Promise<number> {
  const initialGame = session.settings.getValue(movieNightSetting);
  const titles = orderByAcceptances(await getCandidates(session, game), [
    await loadAcceptedTitles(session, game, 0),
    await loadAcceptedTitles(session, game, 1),
  ]);
  if (titles.length === 0) {
    return 0;
  }
  const titleIds = titles.map(({ id }) => id);
  const action = {
    type: 'deal' as const,
    titleIds: titleIds.slice(0, BATCH_SIZE),
    reserveTitleIds: titleIds.slice(BATCH_SIZE),
  };
  await session.titleRepository.saveTitles(titles, getProfile(session).region);
  await session.settings.updateValue(movieNightSetting, saved => {
    // During the request, this batch may have been dealt or the game replaced.
    const isDue =
      saved?.seed === initialGame?.seed &&
      saved?.batches.length === initialGame?.batches.length;
    return isDue
      ? reduceMovieNight(saved?.seed === game.seed ? saved : game, action)
      : saved;
  });
  return action.titleIds.length;
}
