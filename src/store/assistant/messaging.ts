import { randomUUID } from 'expo-crypto';

import {
  appendMessage,
  insertConversation,
  selectConversation,
  updateOriginalRequest,
} from '../../database/conversations';
import {
  createTextContent,
  getVerifiedReply,
  isSmallTalk,
  type VerifiedReply,
} from '../../domain/assistant/assistantReply';
import { buildAssistantRequest } from '../../domain/assistant/assistantRequest';
import { getReferencedTitleIds } from '../../domain/assistant/conversationList';
import { getShownReply } from '../../domain/assistant/shownReply';
import { verifyTitle } from '../../domain/recommendations/verification';
import type {
  Conversation,
  Criterion,
  Message,
  MessageContent,
} from '../../types/conversation';
import { getProfile, getRecommendationRequest } from '../profile/viewer';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import { hasSentMessageSetting } from './assistantSettings';
import {
  answerListRequest,
  buildEditedPick,
  getCardCriteria,
} from './listRequests';

function createMessage(
  session: ViewerSession,
  role: Message['role'],
  content: MessageContent,
): Message {
  return {
    ...content,
    id: randomUUID(),
    role,
    status: role === 'user' ? 'failed' : 'done',
    createdAt: session.services.clock.getNow().getTime(),
  };
}

export function createViewerMessage(
  session: ViewerSession,
  text: string,
): Message {
  return createMessage(session, 'user', createTextContent(text));
}

export function createRemovalMessage(
  session: ViewerSession,
  removedCriterion: Criterion,
): Message {
  return {
    ...createViewerMessage(session, `Drop “${removedCriterion.label}”`),
    removedCriterion,
  };
}

async function fetchReply(
  session: ViewerSession,
  conversation: Conversation,
  weather: string | null,
): Promise<VerifiedReply> {
  const { services, titleRepository } = session;
  await titleRepository.loadTitles(getReferencedTitleIds(conversation));
  const criteria = getCardCriteria(session, conversation);
  const request = buildAssistantRequest({
    viewer: getRecommendationRequest(session),
    firstName: getProfile(session).firstName,
    weather,
    conversation,
    getShownCardIds: message =>
      getShownReply(message, titleRepository.findTitle, criteria).cardIds,
  });
  return getVerifiedReply(
    request,
    body => services.assistant.getReply(body),
    title => verifyTitle(title, getCardCriteria(session, conversation)),
  );
}

async function storeReply(
  session: ViewerSession,
  conversationId: string,
  message: Message,
  weather: string | null,
): Promise<void> {
  const { database, titleRepository } = session;
  const conversation = await selectConversation(database, conversationId);
  if (!conversation) {
    return;
  }
  const { region } = getProfile(session);
  const verifiedReply =
    buildEditedPick(conversation) ??
    (await fetchReply(session, conversation, weather));
  // The conversation can be deleted during the request.
  if (!(await selectConversation(database, conversationId))) {
    return;
  }
  const { content, titles } = await answerListRequest(
    session,
    conversation,
    verifiedReply,
  );
  await titleRepository.saveTitles(titles, region);
  const reply = createMessage(session, 'assistant', content);
  const isFirstRequest =
    !isSmallTalk(reply) && conversation.messages.every(isSmallTalk);
  await database.runTransaction(async transaction => {
    await appendMessage(transaction, conversationId, {
      ...message,
      status: 'done',
    });
    await appendMessage(transaction, conversationId, reply);
    if (isFirstRequest) {
      await updateOriginalRequest(transaction, conversationId, message.text);
    }
  });
}

/**
 * Resolves once `storeMessage` has stored `message`, while the reply is fetched in
 * the background. After any failure there, the message keeps its `failed` status.
 */
async function deliverMessage(
  session: ViewerSession,
  conversationId: string,
  message: Message,
  weather: string | null,
  storeMessage: () => Promise<void>,
): Promise<void> {
  const sendingIds = session.sendingMessageIds;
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
  await invalidateSource(session.queryClient, 'conversations');
  void storeReply(session, conversationId, message, weather)
    .catch(error => session.services.logger.logError('storeReply', error))
    .then(() => invalidateSource(session.queryClient, 'conversations'))
    .then(clearSendingId);
}

/** Resolves to the new conversation's id. */
export async function startConversation(
  session: ViewerSession,
  text: string,
  weather: string | null,
): Promise<string> {
  const id = randomUUID();
  const message = createViewerMessage(session, text);
  await session.settings.setValue(hasSentMessageSetting, true);
  await deliverMessage(session, id, message, weather, () =>
    session.database.runTransaction(transaction =>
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
  session: ViewerSession,
  conversationId: string,
  message: Message,
  weather: string | null,
): Promise<void> {
  return deliverMessage(session, conversationId, message, weather, () =>
    appendMessage(session.database, conversationId, message),
  );
}
