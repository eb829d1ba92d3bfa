import { getRandomValues } from 'expo-crypto';

import {
  createMovieNight,
  reduceMovieNight,
  type MovieNightAction,
} from '../../domain/movieNight';
import { BATCH_SIZE, orderByAcceptances } from '../../domain/movieNightBatch';
import { verifyTitle } from '../../domain/verification';
import { movieNightSetting } from '../../store/suggestionSettings';
import type { Title } from '../../types/catalogue';
import type { MovieNight, Player } from '../../types/movieNight';
import type { AppRuntime } from '../appRuntime';
import { getProfile, getVerificationCriteria } from '../viewer';
import { fetchSuggestions } from './fetchSuggestions';

/** Replaces the saved game. The random seed gives each game its own order. */
export function startMovieNight(
  runtime: AppRuntime,
  playerNames: MovieNight['playerNames'],
): Promise<void> {
  const seed = getRandomValues(new Uint32Array(1))[0]!;
  return runtime.settings.setValue(
    movieNightSetting,
    createMovieNight(playerNames, seed),
  );
}

/** Saves the result of `action` before the screen shows it. */
export function dispatchMovieNightAction(
  runtime: AppRuntime,
  action: MovieNightAction,
): Promise<void> {
  return runtime.settings.updateValue(
    movieNightSetting,
    game => game && reduceMovieNight(game, action),
  );
}

async function loadTitles(
  { titleCache }: AppRuntime,
  titleIds: string[],
): Promise<Title[]> {
  await titleCache.loadTitles(titleIds);
  return titleIds.flatMap(titleId => titleCache.findTitle(titleId) ?? []);
}

function loadAcceptedTitles(
  runtime: AppRuntime,
  game: MovieNight,
  player: Player,
): Promise<Title[]> {
  const acceptances = game.choices.filter(
    choice => choice.player === player && choice.accepted,
  );
  return loadTitles(
    runtime,
    acceptances.map(({ titleId }) => titleId),
  );
}

/** Falls back to the game's reserve when the request fails, and rejects if that is empty too. */
async function getCandidates(
  runtime: AppRuntime,
  game: MovieNight,
): Promise<Title[]> {
  const criteria = {
    ...getVerificationCriteria(runtime),
    skippedTitleIds: game.batches.flat(),
  };
  const isEligible = (title: Title) => verifyTitle(title, criteria);
  try {
    const suggestions = await fetchSuggestions(
      runtime,
      request =>
        runtime.services.recommendations.getMovieNightBatch(
          request,
          game.seed + game.batches.length,
        ),
      criteria.skippedTitleIds,
    );
    return suggestions.map(({ title }) => title).filter(isEligible);
  } catch (error) {
    const reserve = await loadTitles(runtime, game.reserveTitleIds);
    if (!reserve.some(isEligible)) {
      throw error;
    }
    return reserve.filter(isEligible);
  }
}

/** Resolves to the number of cards dealt, which is 0 when no title is left. */
export async function dealNextBatch(
  runtime: AppRuntime,
  game: MovieNight,
): Promise<number> {
  const titles = orderByAcceptances(await getCandidates(runtime, game), [
    await loadAcceptedTitles(runtime, game, 0),
    await loadAcceptedTitles(runtime, game, 1),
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
  // During the request, the game may have been erased or replaced, or this batch dealt.
  const isAwaitingBatch = (current: MovieNight | null): boolean =>
    current?.seed === game.seed &&
    current.batches.length === game.batches.length;
  if (isAwaitingBatch(runtime.settings.getValue(movieNightSetting))) {
    await runtime.titleCache.saveTitles(titles, getProfile(runtime).region);
    await runtime.settings.updateValue(movieNightSetting, current =>
      current && isAwaitingBatch(current)
        ? reduceMovieNight(current, action)
        : current,
    );
  }
  return action.titleIds.length;
}
