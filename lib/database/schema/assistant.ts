export const ASSISTANT_SCHEMA = `
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  UNIQUE (due_at, text)
);
`;
