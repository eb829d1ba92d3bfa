import type { RecommendationRequest } from '../../types/catalogue';
import type {
  AssistantRequest,
  Conversation,
  Message,
} from '../../types/conversation';
import { MAX_EXCLUDED_TITLE_IDS } from '../profile/viewerContext';
import { removeStateCriterion } from './criteria';

const MAX_SENT_MESSAGES = 20;

interface AssistantRequestInput {
  viewer: RecommendationRequest;
  firstName: string;
  weather: string | null;
  /** Its last message is the one to answer. */
  conversation: Conversation;
  getShownCardIds: (message: Message) => string[];
}

/** Adds `titleIds` to the request's exclusions. The newest ids survive the cap. */
export function excludeTitles(
  request: AssistantRequest,
  titleIds: readonly string[],
): AssistantRequest {
  const excludedIds = new Set([...request.excludedTitleIds, ...titleIds]);
  return {
    ...request,
    excludedTitleIds: [...excludedIds].slice(-MAX_EXCLUDED_TITLE_IDS),
  };
}

/** Leaves out earlier messages that were never answered. */
function getSentMessages(messages: Message[]): Message[] {
  return messages
    .filter(
      (message, index) =>
        message.status === 'done' || index === messages.length - 1,
    )
    .slice(-MAX_SENT_MESSAGES);
}

export function findLatestReply({
  messages,
}: Conversation): Message | undefined {
  return messages.filter(({ role }) => role === 'assistant').at(-1);
}

/** Without a stored state, the server reads the earlier messages again. */
function getStateFields(
  conversation: Conversation,
): Pick<AssistantRequest, 'state' | 'isStateEdited'> {
  const state = findLatestReply(conversation)?.state;
  const removedCriterion = conversation.messages.at(-1)?.removedCriterion;
  if (state && removedCriterion) {
    return {
      state: removeStateCriterion(state, removedCriterion),
      isStateEdited: true,
    };
  }
  return state ? { state } : {};
}

export function buildAssistantRequest({
  viewer,
  firstName,
  weather,
  conversation,
  getShownCardIds,
}: AssistantRequestInput): AssistantRequest {
  const request: AssistantRequest = {
    context: {
      ...viewer.context,
      ...(firstName ? { firstName } : {}),
      ...(weather ? { weather } : {}),
    },
    originalRequest: conversation.originalRequest,
    messages: getSentMessages(conversation.messages).map(message => ({
      role: message.role,
      text: message.text,
      // "The second one" refers to the cards that are still on screen.
      cardTitleIds: getShownCardIds(message),
    })),
    excludedTitleIds: viewer.excludedTitleIds,
    ...getStateFields(conversation),
  };
  return excludeTitles(request, conversation.skippedTitleIds);
}
