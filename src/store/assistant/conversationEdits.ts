import {
  deleteConversation,
  deleteSkippedTitle,
  insertConversation,
  insertSkippedTitle,
  selectConversation,
} from '../../database/conversations';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';

export type UndoEdit = () => Promise<void>;

export async function skipTitle(
  session: ViewerSession,
  conversationId: string,
  titleId: string,
): Promise<UndoEdit> {
  await insertSkippedTitle(session.database, conversationId, titleId);
  await invalidateSource(session.queryClient, 'conversations');
  return async () => {
    await deleteSkippedTitle(session.database, conversationId, titleId);
    await invalidateSource(session.queryClient, 'conversations');
  };
}

export async function removeConversation(
  session: ViewerSession,
  conversationId: string,
): Promise<UndoEdit> {
  const { database } = session;
  const conversation = await database.runTransaction(async transaction => {
    const stored = await selectConversation(transaction, conversationId);
    await deleteConversation(transaction, conversationId);
    return stored;
  });
  await invalidateSource(session.queryClient, 'conversations');
  return async () => {
    if (conversation) {
      await database.runTransaction(transaction =>
        insertConversation(transaction, conversation),
      );
      await invalidateSource(session.queryClient, 'conversations');
    }
  };
}
