import type {
  MovieNight,
  MovieNightChoice,
  Player,
} from '../../types/movieNight';

const PLAYERS = [0, 1] as const;

export type MovieNightAction =
  | { type: 'deal'; titleIds: string[]; reserveTitleIds: string[] }
  | { type: 'choose'; choice: MovieNightChoice }
  /** Removes the choice at `choiceIndex` and any after it. */
  | { type: 'undo'; choiceIndex: number }
  | { type: 'continue'; matchTitleId: string };

export interface MovieNightTurn {
  phase: 'turn';
  player: Player;
  titleId: string;
  /** The card that shows behind this one. */
  nextTitleId: string | null;
  cardNumber: number;
  batchSize: number;
}

export interface MovieNightMatch {
  phase: 'match';
  titleId: string;
  playedCardCount: number;
}

/** What the players see. It never holds a choice, so a turn cannot reveal one. */
export type MovieNightStage =
  MovieNightTurn | MovieNightMatch | { phase: 'needs-batch' };

/** Verifies a title at display time. A card that fails is passed over. */
type IsEligible = (titleId: string) => boolean;

export function createMovieNight(
  playerNames: MovieNight['playerNames'],
  seed: number,
): MovieNight {
  return {
    playerNames,
    seed,
    batches: [],
    reserveTitleIds: [],
    choices: [],
    continuedMatchIds: [],
  };
}

/** Returns the first player who has yet to choose on `titleId`. */
function findWaitingPlayer(
  choices: readonly MovieNightChoice[],
  titleId: string,
): Player | undefined {
  return PLAYERS.find(
    player =>
      !choices.some(
        choice => choice.player === player && choice.titleId === titleId,
      ),
  );
}

function isMatch(
  choices: readonly MovieNightChoice[],
  titleId: string,
): boolean {
  const acceptances = choices.filter(({ accepted }) => accepted);
  return findWaitingPlayer(acceptances, titleId) === undefined;
}

export function reduceMovieNight(
  game: MovieNight,
  action: MovieNightAction,
): MovieNight {
  switch (action.type) {
    case 'deal':
      return {
        ...game,
        batches: [...game.batches, action.titleIds],
        reserveTitleIds: action.reserveTitleIds,
      };
    case 'choose': {
      const { player, titleId } = action.choice;
      const isInTurn =
        game.batches.some(batch => batch.includes(titleId)) &&
        findWaitingPlayer(game.choices, titleId) === player;
      return isInTurn
        ? { ...game, choices: [...game.choices, action.choice] }
        : game;
    }
    case 'undo': {
      const choices = game.choices.slice(0, action.choiceIndex);
      return {
        ...game,
        choices,
        continuedMatchIds: game.continuedMatchIds.filter(titleId =>
          isMatch(choices, titleId),
        ),
      };
    }
    case 'continue':
      return {
        ...game,
        continuedMatchIds: [...game.continuedMatchIds, action.matchTitleId],
      };
  }
}

function findMatch(
  { choices, continuedMatchIds }: MovieNight,
  isEligible: IsEligible,
): MovieNightMatch | null {
  const titleId = choices.at(-1)?.titleId;
  if (
    titleId === undefined ||
    continuedMatchIds.includes(titleId) ||
    !isMatch(choices, titleId) ||
    !isEligible(titleId)
  ) {
    return null;
  }
  const playedCardCount = new Set(choices.map(choice => choice.titleId)).size;
  return { phase: 'match', titleId, playedCardCount };
}

function findTurn(
  { batches, choices }: MovieNight,
  isEligible: IsEligible,
): MovieNightTurn | null {
  for (const batch of batches) {
    const titleIds = batch.filter(isEligible);
    for (const [index, titleId] of titleIds.entries()) {
      const player = findWaitingPlayer(choices, titleId);
      if (player !== undefined) {
        return {
          phase: 'turn',
          player,
          titleId,
          nextTitleId: titleIds[index + 1] ?? null,
          cardNumber: index + 1,
          batchSize: titleIds.length,
        };
      }
    }
  }
  return null;
}

/** The second player gets every card, whatever the first one chose. */
export function getMovieNightStage(
  game: MovieNight,
  isEligible: IsEligible,
): MovieNightStage {
  return (
    findMatch(game, isEligible) ??
    findTurn(game, isEligible) ?? { phase: 'needs-batch' }
  );
}

/** Returns the index of the last choice whose card can still be shown, or `null`. */
export function findUndoIndex(
  { choices }: MovieNight,
  isEligible: IsEligible,
): number | null {
  const index = choices
    .map(({ titleId }) => isEligible(titleId))
    .lastIndexOf(true);
  return index === -1 ? null : index;
}
