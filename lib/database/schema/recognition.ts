export const RECOGNITION_SCHEMA = `
  CREATE TABLE recognition_jobs (
    file_id INTEGER PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
    -- A value of JOB_STAGES.
    stage INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX recognition_jobs_in_order ON recognition_jobs (stage, modified_at DESC);

  -- The index drops the content of an edited file, which queues it again.
  CREATE TRIGGER recognized_content_dropped AFTER DELETE ON file_contents BEGIN
    UPDATE recognition_jobs SET stage = 0, attempt_count = 0 WHERE file_id = old.file_id;
  END;
`;
