/** `operation`, `step` and `item` hold a FileOperation, a Step and a TrashItem as JSON. */
export const OPERATIONS_SCHEMA = `
  CREATE TABLE operations (
    id TEXT PRIMARY KEY,
    operation TEXT NOT NULL
  );

  CREATE TABLE operation_steps (
    operation_id TEXT NOT NULL REFERENCES operations (id) ON DELETE CASCADE,
    step_index INTEGER NOT NULL,
    is_in_doubt INTEGER NOT NULL,
    step TEXT NOT NULL,
    PRIMARY KEY (operation_id, step_index)
  ) WITHOUT ROWID;
  CREATE INDEX operation_steps_in_doubt ON operation_steps (operation_id) WHERE is_in_doubt;

  CREATE TABLE trash_items (
    id TEXT PRIMARY KEY,
    operation_id TEXT,
    item TEXT NOT NULL
  );

  -- The date and the uptime at one moment, from which a later change of the date is detected.
  CREATE TABLE clock_reading (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    timestamp INTEGER NOT NULL,
    boot_count INTEGER NOT NULL,
    uptime_ms INTEGER NOT NULL
  );
`;
