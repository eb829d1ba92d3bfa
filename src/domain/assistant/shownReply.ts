import { DAY_MS } from '../../constants/time';
import type { Title } from '../../types/catalogue';
import type { ListRequest, MessageContent } from '../../types/conversation';
import type { Library } from '../../types/library';
import { hasPlayableOffer } from '../catalogue/offers';
import {
  verifyTitle,
  type VerificationCriteria,
} from '../recommendations/verification';

export interface CardCriteria extends VerificationCriteria {
  watchlist: Library['watchlist'];
}

/** A stored reply as it stands after verification. */
export interface ShownReply {
  text: string;
  cardIds: string[];
  /** The subjects without a card. */
  linkIds: string[];
  followUpPrompts: string[];
  /** True when every title that the reply offered has gone. */
  isExhausted: boolean;
}

/** How old the cached title of a card may be. */
export const MAX_CARD_AGE_MS = DAY_MS;

export const MORE_FROM_WATCHLIST_PROMPT =
  'Pick something else from my watchlist';

/** A report on the viewer's own lists may hold a watched or started title, but a suggestion may not. */
export function verifyCard(
  title: Title,
  action: ListRequest['action'] | undefined,
  criteria: CardCriteria,
): boolean {
  const isPlayable =
    hasPlayableOffer(title, criteria.access) &&
    !criteria.skippedTitleIds?.includes(title.id);
  switch (action) {
    case 'continue':
      return isPlayable && criteria.progress.has(title.id);
    case 'leaving':
      return isPlayable && criteria.watchlist.has(title.id);
    case 'pick':
      return verifyTitle(title, criteria) && criteria.watchlist.has(title.id);
    default:
      return verifyTitle(title, criteria);
  }
}

function getExhaustedWording({
  intent,
  listRequest,
}: MessageContent): Pick<ShownReply, 'text' | 'followUpPrompts'> {
  if (intent === 'identify') {
    return {
      text: 'Not what I first thought, then. Give me another detail, or I’ll guess again.',
      followUpPrompts: ['None of those'],
    };
  }
  const morePrompt = listRequest ? 'Surprise me' : 'Show me more';
  return {
    text: 'Nothing left from that round, but I can find you more.',
    followUpPrompts: [
      listRequest?.action === 'pick' ? MORE_FROM_WATCHLIST_PROMPT : morePrompt,
    ],
  };
}

export function getShownReply(
  reply: MessageContent,
  findTitle: (titleId: string) => Title | undefined,
  criteria: CardCriteria,
): ShownReply {
  const { text, followUpPrompts, cards, subjectTitleIds } = reply;
  const cardIds = cards
    .flatMap(card => findTitle(card.titleId) ?? [])
    .filter(title => verifyCard(title, reply.listRequest?.action, criteria))
    .map(title => title.id);
  const linkIds = subjectTitleIds.filter(
    id => !cardIds.includes(id) && !criteria.skippedTitleIds?.includes(id),
  );
  // An opinion or a fact stands without its card, and a title that is still loading may yet pass.
  const isOffer = reply.intent === 'identify' || subjectTitleIds.length === 0;
  const isExhausted =
    isOffer &&
    cards.length > 0 &&
    cardIds.length + linkIds.length === 0 &&
    cards.every(card => findTitle(card.titleId));
  return {
    cardIds,
    linkIds,
    isExhausted,
    ...(isExhausted ? getExhaustedWording(reply) : { text, followUpPrompts }),
  };
}
