export const CREATE_LIBRARY_TABLES = `
  CREATE TABLE library_records (
    list TEXT NOT NULL CHECK (list IN ('watchlist', 'watched', 'dismissed')),
    title_id TEXT NOT NULL,
    value TEXT, -- JSON; NULL is a tombstone
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    PRIMARY KEY (list, title_id)
  ) WITHOUT ROWID;

  CREATE TABLE titles (
    id TEXT PRIMARY KEY,
    region TEXT NOT NULL, -- the region of the availability in document
    document TEXT NOT NULL, -- JSON
    fetched_at INTEGER NOT NULL
  );

  CREATE TABLE query_cache (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
