export const CREATE_DIGEST_TABLES = `
  CREATE TABLE digests (
    date TEXT PRIMARY KEY,
    document TEXT NOT NULL, -- JSON
    request_key TEXT NOT NULL,
    delivery TEXT -- JSON; NULL when no notification was scheduled
  );

  CREATE TABLE alert_states (
    title_id TEXT PRIMARY KEY,
    access_key TEXT NOT NULL, -- the region and platforms that the flags refer to
    is_available INTEGER NOT NULL,
    is_warned INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
