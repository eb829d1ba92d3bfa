import { buildTitle, TEST_CITY } from './builders';
import { createTestRuntime } from './createTestRuntime';
import { selectConversation } from '../src/database/conversations';
import { citySetting } from '../src/store/viewerSettings';
import {
  createViewerMessage,
  getSendingMessageIds,
  sendMessage,
  startConversation,
} from '../src/runtime/ask/messaging';
import { getWeatherQuery } from '../src/runtime/ask/weather';

export const TITLES = ['Alien', 'Heat', 'Jaws', 'Rocky', 'Fargo'].map(name =>
  buildTitle({ name }),
);

export function buildCards(...titleIds) {
  return titleIds.map(titleId => ({ titleId, reason: 'A reason.' }));
}

export async function createChat(options) {
  const testRuntime = await createTestRuntime({ titles: TITLES, ...options });
  const { runtime, services } = testRuntime;
  const chat = {
    ...testRuntime,
    assistant: services.assistant,
    id: null,
    async waitForMessages() {
      while (getSendingMessageIds(runtime).getState()[chat.id]) {
        await new Promise(setImmediate);
      }
      return (await selectConversation(runtime.database, chat.id)).messages;
    },
    /** Resolves to the conversation's last message once the send has settled. */
    async sendText(text) {
      if (chat.id) {
        await sendMessage(runtime, chat.id, createViewerMessage(runtime, text));
      } else {
        chat.id = await startConversation(runtime, text);
      }
      return (await chat.waitForMessages()).at(-1);
    },
    async loadWeather() {
      await runtime.settings.setValue(citySetting, TEST_CITY);
      await runtime.queryClient.prefetchQuery(
        getWeatherQuery(services.weather, TEST_CITY),
      );
    },
  };
  return chat;
}
