export const HISTORY_SCHEMA = `
  CREATE TABLE queries (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL UNIQUE,
    language TEXT NOT NULL,
    via_voice INTEGER NOT NULL,
    intent_json TEXT NOT NULL,
    file_count INTEGER,
    created_at INTEGER NOT NULL
  );

  -- query_id is no foreign key: a report outlives its history entry, and keeps its own copy of the request.
  CREATE TABLE reported_replies (
    id TEXT PRIMARY KEY,
    query_id TEXT NOT NULL,
    request_text TEXT NOT NULL,
    reply_text TEXT NOT NULL,
    reason TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
`;
