import { buildTitle } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { movieNightSetting } from '../../store/suggestionSettings';
import {
  dealNextBatch,
  dispatchMovieNightAction,
  startMovieNight,
} from './movieNightGame';

const TITLES = Array.from({ length: 60 }, (_, index) =>
  buildTitle({
    id: `t${index}`,
    genres: [index === 0 || index >= 55 ? 'western' : 'drama'],
  }),
);

async function startGame(options = {}) {
  const { runtime, services } = await createTestRuntime({
    titles: TITLES,
    ...options,
  });
  await startMovieNight(runtime, ['Maya', 'Sam']);
  const getGame = () => runtime.settings.getValue(movieNightSetting);
  const dealBatch = () => dealNextBatch(runtime, getGame());
  return { runtime, services, getGame, dealBatch };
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
  const { runtime, getGame, dealBatch } = await startGame();
  await dealBatch();
  await dispatchMovieNightAction(runtime, {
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
  const { runtime, getGame } = await startGame();
  const earlierGame = getGame();
  await startMovieNight(runtime, ['Maya', 'Sam']);
  await dealNextBatch(runtime, earlierGame);
  expect(getGame().batches).toEqual([]);
});
