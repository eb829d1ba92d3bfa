import {
  deleteConversation,
  deleteSkippedTitle,
  insertConversation,
  insertSkippedTitle,
  selectConversation,
} from '../../database/conversations';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import type { UndoEdit } from '../toast';
import { draftsSetting } from './assistantSettings';

/** An empty `text` removes the draft. */
export function saveDraft(
  { settings }: ViewerSession,
  conversationId: string,
  text: string,
): Promise<void> {
  return settings.updateValue(draftsSetting, drafts =>
    Object.fromEntries(
      Object.entries({ ...drafts, [conversationId]: text }).filter(
        ([, draft]) => draft !== '',
      ),
    ),
  );
}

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
  const { database, settings } = session;
  const draft = settings.getValue(draftsSetting)[conversationId] ?? '';
  const conversation = await database.runTransaction(async transaction => {
    const stored = await selectConversation(transaction, conversationId);
    await deleteConversation(transaction, conversationId);
    return stored;
  });
  await saveDraft(session, conversationId, '');
  await invalidateSource(session.queryClient, 'conversations');
  return async () => {
    if (conversation) {
      await database.runTransaction(transaction =>
        insertConversation(transaction, conversation),
      );
      await saveDraft(session, conversationId, draft);
      await invalidateSource(session.queryClient, 'conversations');
    }
  };
}
