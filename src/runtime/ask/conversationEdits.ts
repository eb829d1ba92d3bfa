import {
  deleteConversation,
  deleteSkippedTitle,
  insertConversation,
  insertSkippedTitle,
  selectConversation,
} from '../../database/conversations';
import type { AppRuntime } from '../appRuntime';
import { reloadConversations } from './conversationQueries';

export type UndoEdit = () => Promise<void>;

export async function skipTitle(
  runtime: AppRuntime,
  conversationId: string,
  titleId: string,
): Promise<UndoEdit> {
  await insertSkippedTitle(runtime.database, conversationId, titleId);
  await reloadConversations(runtime);
  return async () => {
    await deleteSkippedTitle(runtime.database, conversationId, titleId);
    await reloadConversations(runtime);
  };
}

export async function removeConversation(
  runtime: AppRuntime,
  conversationId: string,
): Promise<UndoEdit> {
  const { database } = runtime;
  const conversation = await database.runTransaction(async transaction => {
    const stored = await selectConversation(transaction, conversationId);
    await deleteConversation(transaction, conversationId);
    return stored;
  });
  await reloadConversations(runtime);
  return async () => {
    if (conversation) {
      await database.runTransaction(transaction =>
        insertConversation(transaction, conversation),
      );
      await reloadConversations(runtime);
    }
  };
}
