import type {
  Conversation,
  ConversationSummary,
  Message,
  MessageContent,
} from '../types/conversation';
import type { SqlExecutor } from './database';

async function selectMessages(
  executor: SqlExecutor,
  conversationId: string,
): Promise<Message[]> {
  const rows = await executor.selectRows<
    Omit<Message, keyof MessageContent> & { content: string }
  >(
    `SELECT id, role, status, content, created_at AS createdAt FROM messages
     WHERE conversation_id = ? ORDER BY sequence`,
    [conversationId],
  );
  return rows.map(({ content, ...row }) => ({
    ...row,
    ...(JSON.parse(content) as MessageContent),
  }));
}

export async function selectConversation(
  executor: SqlExecutor,
  id: string,
): Promise<Conversation | null> {
  const [row] = await executor.selectRows<{
    original_request: string;
    skipped_title_ids: string;
  }>(
    'SELECT original_request, skipped_title_ids FROM conversations WHERE id = ?',
    [id],
  );
  if (!row) {
    return null;
  }
  return {
    id,
    originalRequest: row.original_request,
    skippedTitleIds: JSON.parse(row.skipped_title_ids) as string[],
    messages: await selectMessages(executor, id),
  };
}

/** Returns the most recently active conversation first. */
export async function selectConversationSummaries(
  executor: SqlExecutor,
): Promise<ConversationSummary[]> {
  const rows = await executor.selectRows<
    Omit<ConversationSummary, 'titleIds'> & { titleIds: string }
  >(
    `SELECT
       id,
       original_request AS originalRequest,
       (SELECT max(created_at) FROM messages WHERE conversation_id = conversations.id) AS updatedAt,
       (SELECT json_group_array(DISTINCT node.atom)
        FROM messages, json_tree(json_remove(messages.content, '$.state', '$.chips')) AS node
        WHERE conversation_id = conversations.id
          AND (node.key = 'titleId' OR node.path = '$.subjectTitleIds')
          AND node.atom NOT IN (SELECT value FROM json_each(skipped_title_ids))) AS titleIds
     FROM conversations ORDER BY updatedAt DESC, rowid DESC`,
  );
  return rows.map(row => ({
    ...row,
    titleIds: JSON.parse(row.titleIds) as string[],
  }));
}

/** Adds `message` after the conversation's other messages, moving it there if it exists. */
export function appendMessage(
  executor: SqlExecutor,
  conversationId: string,
  { id, role, status, createdAt, ...content }: Message,
): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO messages (id, conversation_id, role, status, content, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, conversationId, role, status, JSON.stringify(content), createdAt],
  );
}

export async function insertConversation(
  transaction: SqlExecutor,
  { id, originalRequest, skippedTitleIds, messages }: Conversation,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO conversations (id, original_request, skipped_title_ids) VALUES (?, ?, ?)',
    [id, originalRequest, JSON.stringify(skippedTitleIds)],
  );
  for (const message of messages) {
    await appendMessage(transaction, id, message);
  }
}

export function updateOriginalRequest(
  executor: SqlExecutor,
  conversationId: string,
  originalRequest: string,
): Promise<void> {
  return executor.runStatement(
    'UPDATE conversations SET original_request = ? WHERE id = ?',
    [originalRequest, conversationId],
  );
}

export function insertSkippedTitle(
  executor: SqlExecutor,
  conversationId: string,
  titleId: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE conversations SET skipped_title_ids = json_insert(skipped_title_ids, '$[#]', ?)
     WHERE id = ?`,
    [titleId, conversationId],
  );
}

export function deleteSkippedTitle(
  executor: SqlExecutor,
  conversationId: string,
  titleId: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE conversations SET skipped_title_ids =
       (SELECT json_group_array(value) FROM json_each(skipped_title_ids) WHERE value != ?)
     WHERE id = ?`,
    [titleId, conversationId],
  );
}

export function deleteConversation(
  executor: SqlExecutor,
  id: string,
): Promise<void> {
  return executor.runStatement('DELETE FROM conversations WHERE id = ?', [id]);
}
