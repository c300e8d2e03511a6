export const RECORDER_SCHEMA = `
  -- files.id survives a rename, a move and the trash, so a recording follows its file.
  CREATE TABLE recordings (
    file_id INTEGER PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
    language TEXT,
    transcript TEXT
  );

  -- A row outlives its session only after a crash; the next start then lists the file.
  CREATE TABLE unfinished_recordings (path TEXT PRIMARY KEY);
`;
