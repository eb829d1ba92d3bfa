import { queryOptions } from '@tanstack/react-query';

import {
  selectConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import type { Conversation } from '../../types/conversation';
import type { AppRuntime } from '../appRuntime';

const CONVERSATIONS_KEY = ['conversations'];

export function getReferencedTitleIds(conversation: Conversation): string[] {
  const titleIds = conversation.messages.flatMap(message => [
    ...message.cards.map(card => card.titleId),
    ...message.subjectTitleIds,
  ]);
  return [...new Set(titleIds)];
}

/** Loads the stored titles too, so that cards render together with their messages. */
export function getConversationQuery(runtime: AppRuntime, id: string) {
  return queryOptions({
    queryKey: [...CONVERSATIONS_KEY, 'detail', id],
    async queryFn() {
      const conversation = await selectConversation(runtime.database, id);
      if (conversation) {
        await runtime.titleCache.loadTitles(
          getReferencedTitleIds(conversation),
        );
      }
      return conversation;
    },
  });
}

export function getConversationSummariesQuery(runtime: AppRuntime) {
  return queryOptions({
    queryKey: [...CONVERSATIONS_KEY, 'list'],
    queryFn: () => selectConversationSummaries(runtime.database),
  });
}

/** Resolves once the screens that show conversations have the stored state. */
export function reloadConversations(runtime: AppRuntime): Promise<void> {
  return runtime.queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
}
