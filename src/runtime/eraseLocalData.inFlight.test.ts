import { waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { movieNightSetting } from '../store/suggestionSettings';
import {
  getDrafts,
  getSendingMessageIds,
  startConversation,
} from './ask/messaging';
import { eraseLocalData } from './eraseLocalData';
import { dealNextBatch, startMovieNight } from './suggestions/movieNightGame';

const alien = buildTitle();

/** Returns a service method that erases the data before it responds. */
function respondAfterErase(runtime, response) {
  return async () => {
    await eraseLocalData(runtime);
    return response;
  };
}

test('forgets unsent messages', async () => {
  const { runtime } = await createTestRuntime();
  getDrafts(runtime).set('conversation-id', 'Unsent text');

  await eraseLocalData(runtime);

  expect(getDrafts(runtime).size).toBe(0);
});

test('caches no title from a late batch response', async () => {
  const { runtime, services, driver } = await createTestRuntime();
  services.catalogue.getTitlesByIds = respondAfterErase(runtime, [alien]);

  await runtime.titleCache.refreshTitles([alien.id], 'GB');

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});

test('caches no title from a late movie-night batch', async () => {
  const { runtime, services, driver } = await createTestRuntime();
  services.recommendations.getMovieNightBatch = respondAfterErase(runtime, [
    { title: alien, reason: 'Tense.', score: 1 },
  ]);
  await startMovieNight(runtime, ['Maya', 'Sam']);

  await dealNextBatch(runtime, runtime.settings.getValue(movieNightSetting));

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});

test('caches no title from a late assistant reply', async () => {
  const { runtime, services, driver } = await createTestRuntime();
  services.assistant.getReply = respondAfterErase(runtime, {
    intent: 'opinion',
    text: 'It is.',
    cards: [],
    subjectTitleIds: [alien.id],
    followUpPrompts: [],
    titles: [alien],
  });

  const id = await startConversation(runtime, 'Is Alien worth it?');
  await waitFor(() =>
    expect(getSendingMessageIds(runtime).getState()[id]).toBeUndefined(),
  );

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});
