import fc from 'fast-check';

import {
  createMovieNight,
  findUndoIndex,
  getMovieNightStage,
  reduceMovieNight,
} from './movieNight';

const acceptAll = () => true;

function dealBatch(game, titleIds) {
  return reduceMovieNight(game, {
    type: 'deal',
    titleIds,
    reserveTitleIds: [],
  });
}

function playChoices(initialGame, acceptances) {
  return acceptances.reduce((game, accepted) => {
    const { player, titleId } = getStage(game);
    const choice = { player, titleId, accepted };
    return reduceMovieNight(game, { type: 'choose', choice });
  }, initialGame);
}

function undoChoice(game, isEligible = acceptAll) {
  const choiceIndex = findUndoIndex(game, isEligible);
  return reduceMovieNight(game, { type: 'undo', choiceIndex });
}

function continueGame(game) {
  const matchTitleId = getStage(game).titleId;
  return reduceMovieNight(game, { type: 'continue', matchTitleId });
}

function getStage(game, isEligible = acceptAll) {
  return getMovieNightStage(game, isEligible);
}

const newGame = dealBatch(createMovieNight(['Maya', 'Sam'], 1), ['a', 'b']);

test('gives the second player the same turn whatever the first one chose', () => {
  const stage = getStage(playChoices(newGame, [true]));
  expect(stage).toMatchObject({ phase: 'turn', player: 1, titleId: 'a' });
  expect(getStage(playChoices(newGame, [false]))).toEqual(stage);
});

test.each([
  [true, false],
  [false, true],
  [false, false],
])('moves to the next card after the choices %s and %s', (...choices) => {
  expect(getStage(playChoices(newGame, choices))).toMatchObject({
    player: 0,
    titleId: 'b',
    cardNumber: 2,
  });
});

test('matches a title that both players accept', () => {
  expect(getStage(playChoices(newGame, [true, false, true, true]))).toEqual({
    phase: 'match',
    titleId: 'b',
    playedCardCount: 2,
  });
});

test('needs a batch after the last card', () => {
  const game = playChoices(newGame, [false, false, false, false]);
  expect(getStage(game).phase).toBe('needs-batch');
});

test.each([
  ['a repeated choice', { player: 0, titleId: 'a' }],
  ['a choice out of turn', { player: 1, titleId: 'b' }],
  ['a choice on an undealt title', { player: 0, titleId: 'z' }],
])('ignores %s', (_, fields) => {
  const game = playChoices(newGame, [true]);
  const choice = { ...fields, accepted: true };
  expect(reduceMovieNight(game, { type: 'choose', choice })).toBe(game);
});

test('has nothing to undo before the first choice', () => {
  expect(findUndoIndex(newGame, acceptAll)).toBeNull();
});

test('returns the previous card and player on undoing a match', () => {
  const game = undoChoice(playChoices(newGame, [true, true]));
  expect(getStage(game)).toMatchObject({ player: 1, titleId: 'a' });
});

test('returns the previous card and player on undoing into the last batch', () => {
  const playedGame = playChoices(newGame, [false, false, false, false]);
  const game = undoChoice(dealBatch(playedGame, ['c']));
  expect(getStage(game)).toMatchObject({ player: 1, titleId: 'b' });
});

test('matches again when a continued match is undone and repeated', () => {
  const game = undoChoice(continueGame(playChoices(newGame, [true, true])));
  expect(getStage(playChoices(game, [true])).phase).toBe('match');
});

test('passes over a card that is no longer eligible', () => {
  const game = playChoices(newGame, [true, true]);
  expect(getStage(game, titleId => titleId !== 'a')).toMatchObject({
    titleId: 'b',
    cardNumber: 1,
    batchSize: 1,
  });
});

test('undoes past a card that is no longer eligible', () => {
  const isEligible = titleId => titleId !== 'b';
  const game = undoChoice(
    playChoices(newGame, [false, false, true]),
    isEligible,
  );
  expect(getStage(game, isEligible)).toMatchObject({ player: 1, titleId: 'a' });
});

test('restores the exact previous state on undoing any choice', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 30 }), acceptances => {
      let game = newGame;
      for (const [index, accepted] of acceptances.entries()) {
        if (getStage(game).phase === 'match') {
          game = continueGame(game);
        }
        if (getStage(game).phase === 'needs-batch') {
          game = dealBatch(game, [`${index}-a`, `${index}-b`]);
        }
        const nextGame = playChoices(game, [accepted]);
        expect(undoChoice(nextGame)).toEqual(game);
        game = nextGame;
      }
    }),
    { seed: 3 },
  );
});
