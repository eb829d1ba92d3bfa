import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import {
  appendMessage,
  insertConversation,
  selectConversation,
} from '../../database/conversations';
import { getVerifiedReply } from '../../domain/assistantReply';
import { buildAssistantRequest } from '../../domain/assistantRequest';
import { verifyTitle } from '../../domain/verification';
import { hasSentMessageSetting } from '../../store/askSettings';
import type { Title } from '../../types/catalogue';
import type { Message, MessageContent } from '../../types/conversation';
import { ignoreFailure } from '../../utils/ignoreFailure';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';
import {
  getProfile,
  getRecommendationRequest,
  getVerificationCriteria,
} from '../viewer';
import {
  getReferencedTitleIds,
  reloadConversations,
} from './conversationQueries';
import { getCachedWeatherSummary } from './weather';

/** The id of the message that awaits a reply, by conversation id. */
export const getSendingMessageIds = memoizeByReference((_runtime: AppRuntime) =>
  createStore<Record<string, string | undefined>>(() => ({})),
);

/** Unsent text by conversation id, kept while the viewer is on another screen. */
export const getDrafts = memoizeByReference(
  (_runtime: AppRuntime) => new Map<string, string>(),
);

function createMessage(
  runtime: AppRuntime,
  role: Message['role'],
  content: MessageContent,
): Message {
  return {
    ...content,
    id: randomUUID(),
    role,
    status: role === 'user' ? 'failed' : 'done',
    createdAt: runtime.services.clock.getNow().getTime(),
  };
}

export function createViewerMessage(
  runtime: AppRuntime,
  text: string,
): Message {
  return createMessage(runtime, 'user', {
    text,
    cards: [],
    subjectTitleIds: [],
    followUpPrompts: [],
  });
}

async function storeReply(
  runtime: AppRuntime,
  conversationId: string,
  message: Message,
): Promise<void> {
  const { database, services, titleCache } = runtime;
  const conversation = await selectConversation(database, conversationId);
  if (!conversation) {
    return;
  }
  await titleCache.loadTitles(getReferencedTitleIds(conversation));
  const { firstName, region } = getProfile(runtime);
  const isVerified = (title: Title): boolean =>
    verifyTitle(title, {
      ...getVerificationCriteria(runtime),
      skippedTitleIds: conversation.skippedTitleIds,
    });
  const request = buildAssistantRequest({
    viewer: getRecommendationRequest(runtime),
    firstName,
    weather: getCachedWeatherSummary(runtime),
    conversation,
    isTitleShown(titleId) {
      const title = titleCache.findTitle(titleId);
      return title !== undefined && isVerified(title);
    },
  });
  const { content, titles } = await getVerifiedReply(
    request,
    body => services.assistant.getReply(body),
    isVerified,
  );
  // The conversation can be deleted or erased during the request.
  if (!(await selectConversation(database, conversationId))) {
    return;
  }
  await titleCache.saveTitles(titles, region);
  const reply = createMessage(runtime, 'assistant', content);
  await database.runTransaction(async transaction => {
    await appendMessage(transaction, conversationId, {
      ...message,
      status: 'done',
    });
    await appendMessage(transaction, conversationId, reply);
  });
}

/**
 * Resolves once `storeMessage` has stored `message`, while the reply is fetched in
 * the background. After any failure there, the message keeps its `failed` status.
 */
async function deliverMessage(
  runtime: AppRuntime,
  conversationId: string,
  message: Message,
  storeMessage: () => Promise<void>,
): Promise<void> {
  const sendingIds = getSendingMessageIds(runtime);
  if (sendingIds.getState()[conversationId]) {
    return;
  }
  const clearSendingId = (): void =>
    sendingIds.setState({ [conversationId]: undefined });

  sendingIds.setState({ [conversationId]: message.id });
  try {
    await storeMessage();
  } catch (error) {
    clearSendingId();
    throw error;
  }
  await reloadConversations(runtime);
  void ignoreFailure(storeReply(runtime, conversationId, message))
    .then(() => reloadConversations(runtime))
    .then(clearSendingId);
}

/** Resolves to the new conversation's id. */
export async function startConversation(
  runtime: AppRuntime,
  text: string,
): Promise<string> {
  const id = randomUUID();
  const message = createViewerMessage(runtime, text);
  await runtime.settings.setValue(hasSentMessageSetting, true);
  await deliverMessage(runtime, id, message, () =>
    runtime.database.runTransaction(transaction =>
      insertConversation(transaction, {
        id,
        originalRequest: text,
        skippedTitleIds: [],
        messages: [message],
      }),
    ),
  );
  return id;
}

/** Sends `message` as the conversation's last. A failed message moves to the end. */
export function sendMessage(
  runtime: AppRuntime,
  conversationId: string,
  message: Message,
): Promise<void> {
  return deliverMessage(runtime, conversationId, message, () =>
    appendMessage(runtime.database, conversationId, message),
  );
}
