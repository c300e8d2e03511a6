export const CLEANER_SCHEMA = `
  CREATE TABLE excluded_directories (path TEXT PRIMARY KEY COLLATE NOCASE);

  -- The files that stayed when their duplicates were removed.
  CREATE TABLE kept_copies (file_id INTEGER PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE);
`;
