import { useCachedTitles } from '../api/titles';
import { getReferencedTitleIds } from '../domain/assistant/conversationList';
import {
  getShownReply,
  MAX_CARD_AGE_MS,
  type ShownReply,
} from '../domain/assistant/shownReply';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import type { Title } from '../types/catalogue';
import type { Conversation, Message } from '../types/conversation';
import { useLibrary } from './useLibrary';

export interface ShownReplies {
  findTitle: (titleId: string) => Title | undefined;
  verifyReply: (reply: Message) => ShownReply;
}

/** Verifies stored cards again, so that one leaves when it is watched, skipped or withdrawn. */
export function useShownReplies(conversation: Conversation): ShownReplies {
  const access = useViewerAccess();
  const library = useLibrary(lists => lists);
  const { findTitle } = useCachedTitles(
    getReferencedTitleIds(conversation),
    MAX_CARD_AGE_MS,
  );
  const criteria = {
    ...library,
    access,
    skippedTitleIds: conversation.skippedTitleIds,
  };
  return {
    findTitle,
    verifyReply: reply => getShownReply(reply, findTitle, criteria),
  };
}
