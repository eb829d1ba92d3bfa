import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import {
  createRandomGame,
  dealNextBatch,
  dispatchMovieNightAction,
} from './movieNightGame';
import { movieNightSetting } from './movieNightSettings';

const TITLES = Array.from({ length: 60 }, (_, index) =>
  buildTitle({
    id: `t${index}`,
    genres: [index === 0 || index >= 55 ? 'western' : 'drama'],
  }),
);

async function startGame(options = {}) {
  const { session, services } = await createTestSession({
    titles: TITLES,
    ...options,
  });
  await session.settings.setValue(
    movieNightSetting,
    createRandomGame(['Maya', 'Sam']),
  );
  const getGame = () => session.settings.getValue(movieNightSetting);
  const dealBatch = () => dealNextBatch(session, getGame());
  return { session, services, getGame, dealBatch };
}

test('deals twenty cards a batch and never repeats one', async () => {
  const { getGame, dealBatch } = await startGame();
  await dealBatch();
  await dealBatch();
  expect(new Set(getGame().batches.flat()).size).toBe(40);
});

test('deals no watched or unavailable title', async () => {
  const { getGame, dealBatch } = await startGame({
    titles: [TITLES[0], TITLES[1], buildTitle({ availability: [] })],
    library: [buildWatchedChange(TITLES[0])],
  });
  await dealBatch();
  expect(getGame().batches).toEqual([['t1']]);
});

test('leans the next batch towards an accepted title', async () => {
  const { session, getGame, dealBatch } = await startGame();
  await dealBatch();
  await dispatchMovieNightAction(session, {
    type: 'choose',
    choice: { player: 0, titleId: 't0', accepted: true },
  });
  await dealBatch();
  expect(getGame().batches[1]).toEqual(
    expect.arrayContaining(['t55', 't56', 't57', 't58', 't59']),
  );
});

test('deals the next batch from the reserve when offline', async () => {
  const { services, dealBatch } = await startGame();
  await dealBatch();
  services.catalogueData.isReachable = false;
  expect(await dealBatch()).toBe(20);
});

test('deals a batch once when two requests overlap', async () => {
  const { getGame, dealBatch } = await startGame();
  await Promise.all([dealBatch(), dealBatch()]);
  expect(getGame().batches).toHaveLength(1);
});

test('does not deal an earlier game’s batch into a new game', async () => {
  const { session, getGame } = await startGame();
  const earlierDeal = dealNextBatch(session, getGame());
  await session.settings.setValue(
    movieNightSetting,
    createRandomGame(['Maya', 'Sam']),
  );
  await earlierDeal;
  expect(getGame().batches).toEqual([]);
});
