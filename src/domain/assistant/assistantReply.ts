import type { Title } from '../../types/catalogue';
import type {
  AssistantReply,
  AssistantRequest,
  MessageContent,
} from '../../types/conversation';
import { excludeTitles } from './assistantRequest';

const MAX_SHOWN_CARDS = 3;

/** Intents whose subject is the answer, and not the seed of other suggestions. */
const SUBJECT_INTENTS: AssistantReply['intent'][] = [
  'opinion',
  'identify',
  'fact',
];

interface VerifiedReply {
  content: MessageContent;
  /** The titles that `content` refers to. */
  titles: Title[];
}

const NOTHING_FOUND_REPLY: VerifiedReply = {
  content: {
    text: 'I found nothing fitting on your platforms. Loosen the brief a little and I’ll look again.',
    cards: [],
    subjectTitleIds: [],
    followUpPrompts: [],
  },
  titles: [],
};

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
  const subjectTitleIds = SUBJECT_INTENTS.includes(reply.intent)
    ? reply.subjectTitleIds.filter(id => titlesById.has(id))
    : [];
  const usedIds = [...cards.map(card => card.titleId), ...subjectTitleIds];
  return {
    content: {
      text: reply.text,
      cards,
      subjectTitleIds,
      followUpPrompts: reply.followUpPrompts,
    },
    titles: reply.titles.filter(title => usedIds.includes(title.id)),
  };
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
  if (reply.cards.length === 0 || verifiedReply.titles.length > 0) {
    return verifiedReply;
  }
  const droppedTitleIds = reply.cards.map(card => card.titleId);
  const secondReply = verifyReply(
    await getReply(excludeTitles(request, droppedTitleIds)),
    isVerified,
  );
  return secondReply.titles.length > 0 ? secondReply : NOTHING_FOUND_REPLY;
}
