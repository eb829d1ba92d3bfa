import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  selectConversation,
  selectConversationSummaries,
} from '../database/conversations';
import { getReferencedTitleIds } from '../domain/assistant/conversationList';
import { useSession } from '../store/session/useSession';
import type { ViewerSession } from '../store/session/viewerSession';
import type { Conversation, ConversationSummary } from '../types/conversation';

/** Loads the stored titles too, so that cards render together with their messages. */
function getConversationQuery(session: ViewerSession, id: string) {
  return queryOptions({
    queryKey: ['conversations', 'detail', id],
    meta: { sources: ['conversations'] },
    async queryFn() {
      const conversation = await selectConversation(session.database, id);
      if (conversation) {
        await session.titleRepository.loadTitles(
          getReferencedTitleIds(conversation),
        );
      }
      return conversation;
    },
  });
}

/** The data is `null` when the conversation no longer exists. */
export function useStoredConversation(
  id: string,
): UseQueryResult<Conversation | null> {
  return useQuery(getConversationQuery(useSession(), id));
}

export function prefetchConversation(
  session: ViewerSession,
  id: string,
): Promise<void> {
  return session.queryClient.prefetchQuery(getConversationQuery(session, id));
}

export function useConversationSummaries(): UseQueryResult<
  ConversationSummary[]
> {
  const { database } = useSession();
  return useQuery({
    queryKey: ['conversations', 'list'],
    meta: { sources: ['conversations'] },
    queryFn: () => selectConversationSummaries(database),
  });
}
