import { getCachedWeatherSummary, getWeatherQuery } from '../src/api/weather';
import { selectConversation } from '../src/database/conversations';
import {
  createRemovalMessage,
  createViewerMessage,
  sendMessage,
  startConversation,
} from '../src/store/assistant/messaging';
import { citySetting } from '../src/store/profile/profileSettings';
import { buildTitle, TEST_CITY } from './builders';
import { createTestSession } from './createTestSession';

export const TITLES = ['Alien', 'Heat', 'Jaws', 'Rocky', 'Fargo'].map(name =>
  buildTitle({ name }),
);

export function buildCards(...titleIds) {
  return titleIds.map(titleId => ({ titleId, reason: 'A reason.' }));
}

export const UNDER_TWO_HOURS = {
  type: 'runtime',
  label: 'Under 2 hours',
  maximum: 119,
};
export const HORROR = { type: 'genre', label: 'Horror', value: 'horror' };

/** The fields of a reply that understood `criteria`. */
export function buildUnderstanding(...criteria) {
  return { state: { criteria }, chips: criteria };
}

export function buildListReply(action, fields = {}) {
  return {
    intent: 'chat',
    cards: [],
    listRequest: { action, titleIds: [], ...fields },
  };
}

export async function createChat(options) {
  const testSession = await createTestSession({ titles: TITLES, ...options });
  const { session, services } = testSession;
  const chat = {
    ...testSession,
    assistant: services.assistant,
    id: null,
    async waitForMessages() {
      while (session.sendingMessageIds.getState()[chat.id]) {
        await new Promise(setImmediate);
      }
      return (await selectConversation(session.database, chat.id)).messages;
    },
    /** Resolves to the conversation's last message once the send has settled. */
    async sendText(text) {
      if (chat.id) {
        await sendMessage(
          session,
          chat.id,
          createViewerMessage(session, text),
          getCachedWeatherSummary(session),
        );
      } else {
        chat.id = await startConversation(
          session,
          text,
          getCachedWeatherSummary(session),
        );
      }
      return (await chat.waitForMessages()).at(-1);
    },
    async removeCriterion(criterion) {
      await sendMessage(
        session,
        chat.id,
        createRemovalMessage(session, criterion),
        null,
      );
      return (await chat.waitForMessages()).at(-1);
    },
    async loadWeather() {
      await session.settings.setValue(citySetting, TEST_CITY);
      await session.queryClient.prefetchQuery(
        getWeatherQuery(services.weather, TEST_CITY),
      );
    },
  };
  return chat;
}
