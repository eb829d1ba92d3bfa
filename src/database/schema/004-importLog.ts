export const CREATE_IMPORT_LOG_TABLE = `
  CREATE TABLE import_log (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    document TEXT NOT NULL
  );
`;
