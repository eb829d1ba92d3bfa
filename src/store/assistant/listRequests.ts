import {
  createTextContent,
  type VerifiedReply,
} from '../../domain/assistant/assistantReply';
import { findLatestReply } from '../../domain/assistant/assistantRequest';
import {
  removeCriterion,
  removeStateCriterion,
} from '../../domain/assistant/criteria';
import {
  describeEmptyWatchlist,
  describeSave,
  listLeavingTitles,
  listStartedSeries,
  type ListAnswer,
} from '../../domain/assistant/listAnswers';
import {
  MAX_CARD_AGE_MS,
  verifyCard,
  type CardCriteria,
} from '../../domain/assistant/shownReply';
import { pickFromWatchlist } from '../../domain/assistant/watchlistPick';
import type { Title } from '../../types/catalogue';
import type {
  Conversation,
  Criterion,
  ListRequest,
} from '../../types/conversation';
import { createLibraryActions } from '../library/libraryActions';
import { getVerificationCriteria } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

export function getCardCriteria(
  session: ViewerSession,
  { skippedTitleIds }: Conversation,
): CardCriteria {
  const { watchlist } = session.library.state.getState();
  return { ...getVerificationCriteria(session), watchlist, skippedTitleIds };
}

/** Each title gets the library's own toast, with Undo. */
async function saveTitles(
  session: ViewerSession,
  titles: readonly Title[],
): Promise<ListAnswer> {
  const { watchlist } = session.library.state.getState();
  const addedTitles = titles.filter(title => !watchlist.has(title.id));
  const { addToWatchlist } = createLibraryActions(session);
  for (const title of addedTitles) {
    if (!(await addToWatchlist(title))) {
      throw new Error(`addToWatchlist failed for titleId ${title.id}`);
    }
  }
  return describeSave(
    addedTitles,
    titles.filter(title => watchlist.has(title.id)),
  );
}

/** Returns the titles that earlier picks offered for the same `chips`. */
function listPickedTitleIds(
  { messages }: Conversation,
  chips: Criterion[] | undefined,
): string[] {
  const chipsJson = JSON.stringify(chips);
  return messages
    .filter(
      message =>
        message.listRequest?.action === 'pick' &&
        JSON.stringify(message.chips) === chipsJson,
    )
    .flatMap(message => message.cards.map(card => card.titleId));
}

async function composeAnswer(
  session: ViewerSession,
  conversation: Conversation,
  listRequest: ListRequest,
  { content, titles: subjects }: VerifiedReply,
): Promise<ListAnswer> {
  const { action } = listRequest;
  if (action === 'save') {
    return saveTitles(session, subjects);
  }
  const criteria = getCardCriteria(session, conversation);
  const { access, progress, watchlist } = criteria;
  const listedTitles = await session.titleRepository.refreshTitles(
    [...(action === 'continue' ? progress : watchlist).keys()],
    access.region,
    MAX_CARD_AGE_MS,
  );
  const titles = listedTitles.filter(title =>
    verifyCard(title, action, criteria),
  );
  if (action === 'continue') {
    return listStartedSeries(titles, progress);
  }
  if (titles.length === 0) {
    return describeEmptyWatchlist(watchlist);
  }
  if (action === 'leaving') {
    return listLeavingTitles(titles, access);
  }
  return pickFromWatchlist({
    titles,
    access,
    listRequest,
    criteria: content.chips ?? [],
    shownTitleIds: listPickedTitleIds(conversation, content.chips),
    getAdvisories: async titleId =>
      (await session.services.catalogue.getTitle(titleId, access.region))
        .advisories,
  });
}

/** Answers the `listRequest` of `reply` from the viewer's lists. Any other reply is returned as it is. */
export async function answerListRequest(
  session: ViewerSession,
  conversation: Conversation,
  reply: VerifiedReply,
): Promise<VerifiedReply> {
  const { listRequest } = reply.content;
  if (!listRequest) {
    return reply;
  }
  const answer = await composeAnswer(session, conversation, listRequest, reply);
  return { ...reply, content: { ...reply.content, ...answer } };
}

/** The server would answer a removed chip from the whole catalogue, so a watchlist pick is repeated without it. */
export function buildEditedPick(
  conversation: Conversation,
): VerifiedReply | null {
  const removedCriterion = conversation.messages.at(-1)?.removedCriterion;
  const { intent, state, chips, listRequest } =
    findLatestReply(conversation) ?? {};
  if (!removedCriterion || !state || listRequest?.action !== 'pick') {
    return null;
  }
  return {
    content: {
      ...createTextContent(''),
      intent,
      listRequest,
      state: removeStateCriterion(state, removedCriterion),
      chips: removeCriterion(chips, removedCriterion),
    },
    titles: [],
  };
}
