import type { RecommendationRequest } from '../../types/catalogue';
import type {
  AssistantRequest,
  Conversation,
  Message,
} from '../../types/conversation';
import { MAX_EXCLUDED_TITLE_IDS } from '../profile/viewerContext';

const MAX_SENT_MESSAGES = 20;

interface AssistantRequestInput {
  viewer: RecommendationRequest;
  firstName: string;
  weather: string | null;
  /** Its last message is the one to answer. */
  conversation: Conversation;
  isTitleShown: (titleId: string) => boolean;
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

export function buildAssistantRequest({
  viewer,
  firstName,
  weather,
  conversation,
  isTitleShown,
}: AssistantRequestInput): AssistantRequest {
  const request: AssistantRequest = {
    context: {
      ...viewer.context,
      ...(firstName ? { firstName } : {}),
      ...(weather ? { weather } : {}),
    },
    originalRequest: conversation.originalRequest,
    messages: getSentMessages(conversation.messages).map(
      ({ role, text, cards }) => ({
        role,
        text,
        // "The second one" refers to the cards that are still on screen.
        cardTitleIds: cards.map(card => card.titleId).filter(isTitleShown),
      }),
    ),
    excludedTitleIds: viewer.excludedTitleIds,
  };
  return excludeTitles(request, conversation.skippedTitleIds);
}
