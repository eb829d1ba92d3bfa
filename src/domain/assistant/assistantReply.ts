import type { Title } from '../../types/catalogue';
import type {
  AssistantReply,
  AssistantRequest,
  MessageContent,
} from '../../types/conversation';
import { excludeTitles } from './assistantRequest';

export const MAX_SHOWN_CARDS = 3;

/** Intents whose subject is the answer, and not the seed of other suggestions. */
const SUBJECT_INTENTS: AssistantReply['intent'][] = [
  'opinion',
  'identify',
  'fact',
];

export interface VerifiedReply {
  content: MessageContent;
  /** The titles that `content` refers to. */
  titles: Title[];
}

const NOTHING_FOUND_TEXT =
  'I found nothing fitting on your platforms. Loosen the brief a little and I’ll look again.';

export function createTextContent(text: string): MessageContent {
  return { text, cards: [], subjectTitleIds: [], followUpPrompts: [] };
}

function verifyReply(
  reply: AssistantReply,
  isVerified: (title: Title) => boolean,
): VerifiedReply {
  const titlesById = new Map(reply.titles.map(title => [title.id, title]));
  const cardsById = new Map(reply.cards.map(card => [card.titleId, card]));
  const cards = [...cardsById.values()]
    .filter(({ titleId }) => {
      const title = titlesById.get(titleId);
      return title !== undefined && isVerified(title);
    })
    .slice(0, MAX_SHOWN_CARDS);
  const hasSubjects =
    SUBJECT_INTENTS.includes(reply.intent) ||
    reply.listRequest?.action === 'save';
  const subjectTitleIds = hasSubjects
    ? reply.subjectTitleIds.filter(id => titlesById.has(id))
    : [];
  const usedIds = [...cards.map(card => card.titleId), ...subjectTitleIds];
  return {
    content: {
      text: reply.text,
      cards,
      subjectTitleIds,
      followUpPrompts: reply.followUpPrompts,
      intent: reply.intent,
      state: reply.state,
      chips: reply.chips,
      opinion: reply.opinion,
      listRequest: reply.listRequest,
    },
    titles: reply.titles.filter(title => usedIds.includes(title.id)),
  };
}

function hasOnlyDroppedCards(
  reply: AssistantReply,
  { titles }: VerifiedReply,
): boolean {
  return reply.cards.length > 0 && titles.length === 0;
}

/**
 * Drops the cards that fail verification. When that leaves nothing to show, asks
 * once more without them. An answer about a title stands without its card.
 */
export async function getVerifiedReply(
  request: AssistantRequest,
  getReply: (request: AssistantRequest) => Promise<AssistantReply>,
  isVerified: (title: Title) => boolean,
): Promise<VerifiedReply> {
  const reply = await getReply(request);
  const verifiedReply = verifyReply(reply, isVerified);
  if (!hasOnlyDroppedCards(reply, verifiedReply)) {
    return verifiedReply;
  }
  const droppedTitleIds = reply.cards.map(card => card.titleId);
  const secondReply = await getReply(excludeTitles(request, droppedTitleIds));
  const verifiedSecondReply = verifyReply(secondReply, isVerified);
  if (!hasOnlyDroppedCards(secondReply, verifiedSecondReply)) {
    return verifiedSecondReply;
  }
  return {
    content: {
      ...verifiedSecondReply.content,
      text: NOTHING_FOUND_TEXT,
      followUpPrompts: [],
    },
    titles: [],
  };
}

/** True for a viewer's message, and for the reply to a greeting or anything else that asks for nothing. */
export function isSmallTalk(message: MessageContent): boolean {
  const { intent = 'chat', cards, subjectTitleIds, listRequest } = message;
  return (
    intent === 'chat' &&
    !listRequest &&
    cards.length + subjectTitleIds.length === 0
  );
}
