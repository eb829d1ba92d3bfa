import { waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { draftsSetting } from '../assistant/assistantSettings';
import { saveDraft } from '../assistant/conversationEdits';
import { startConversation } from '../assistant/messaging';
import { createRandomGame, dealNextBatch } from '../movieNight/movieNightGame';
import { eraseAllData } from './sessionManager';
import { SessionEndedError } from './sessionScope';

const alien = buildTitle();

/** Returns a service method that erases the data before it responds. */
function respondAfterErase(session, response) {
  return async () => {
    await eraseAllData(session);
    return response;
  };
}

test('forgets unsent messages', async () => {
  const { session, services } = await createTestSession();
  await saveDraft(session, 'conversation-id', 'Unsent text');

  await eraseAllData(session);

  const { settings } = await loadViewerSession(services);
  expect(settings.getValue(draftsSetting)).toEqual({});
});

test('caches no title from a late batch response', async () => {
  const { session, services, driver } = await createTestSession();
  services.catalogue.getTitlesByIds = respondAfterErase(session, [alien]);

  await expect(
    session.titleRepository.refreshTitles([alien.id], 'GB'),
  ).rejects.toThrow(SessionEndedError);

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});

test('caches no title from a late movie-night batch', async () => {
  const { session, services, driver } = await createTestSession();
  services.recommendations.getMovieNightBatch = respondAfterErase(session, {
    items: [{ title: alien, reason: 'Tense.', score: 1 }],
    totalCount: 1,
  });

  await expect(
    dealNextBatch(session, createRandomGame(['Maya', 'Sam'])),
  ).rejects.toThrow(SessionEndedError);

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});

test('caches no title from a late assistant reply', async () => {
  const { session, services, driver } = await createTestSession();
  services.assistant.getReply = respondAfterErase(session, {
    intent: 'opinion',
    text: 'It is.',
    cards: [],
    subjectTitleIds: [alien.id],
    followUpPrompts: [],
    titles: [alien],
  });

  const id = await startConversation(session, 'Is Alien worth it?');
  await waitFor(() =>
    expect(session.sendingMessageIds.getState()[id]).toBeUndefined(),
  );

  expect(await driver.selectRows('SELECT * FROM titles')).toEqual([]);
});
