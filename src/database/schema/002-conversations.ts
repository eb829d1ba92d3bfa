export const CREATE_CONVERSATION_TABLES = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    original_request TEXT NOT NULL,
    skipped_title_ids TEXT NOT NULL -- JSON
  );

  CREATE TABLE messages (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, -- orders messages if the clock is set back
    id TEXT NOT NULL UNIQUE,
    conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    status TEXT NOT NULL CHECK (status IN ('done', 'failed')),
    content TEXT NOT NULL, -- JSON
    created_at INTEGER NOT NULL
  );

  CREATE INDEX messages_by_conversation ON messages (conversation_id, sequence);
`;
