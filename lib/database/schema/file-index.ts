const IS_OLD_GROUP = '(pattern_id, directory_id, category) = (old.pattern_id, old.directory_id, old.category)';
const SUBTRACT_OLD_FILE = `
  DELETE FROM file_totals WHERE ${IS_OLD_GROUP} AND file_count = 1;
  UPDATE file_totals SET file_count = file_count - 1, size_bytes = size_bytes - old.size_bytes WHERE ${IS_OLD_GROUP};
`;

export const FILE_INDEX_SCHEMA = `
  CREATE TABLE indexed_volumes (
    id TEXT PRIMARY KEY,
    media_version TEXT,
    media_generation INTEGER,
    fully_scanned_at INTEGER NOT NULL
  );

  CREATE TABLE directories (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    parent_id INTEGER REFERENCES directories (id) ON DELETE CASCADE,
    volume_id TEXT NOT NULL,
    name TEXT NOT NULL,
    folded_name TEXT NOT NULL,
    path TEXT NOT NULL,
    -- The lower-case path and a trailing slash, so that a subtree is one range.
    path_key TEXT NOT NULL UNIQUE,
    -- Never scanned or searched. It has rows only for files that this app moved there, as into the trash.
    is_hidden INTEGER NOT NULL,
    modified_at INTEGER NOT NULL DEFAULT 0,
    -- The mtime in milliseconds at the last complete listing; NULL when the next scan must list it again.
    listed_mtime INTEGER,
    file_key TEXT,
    needs_listing INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX directories_by_parent ON directories (parent_id, name);
  CREATE INDEX directories_by_volume ON directories (volume_id, is_hidden);
  CREATE INDEX directories_by_file_key ON directories (file_key);
  CREATE INDEX directories_to_list ON directories (id) WHERE needs_listing;

  -- The distinct folded names with each number replaced by 0. Most files share a few dozen, like "img 0 0 jpg".
  CREATE TABLE name_patterns (
    id INTEGER PRIMARY KEY,
    pattern TEXT NOT NULL UNIQUE
  );

  CREATE TABLE files (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    directory_id INTEGER NOT NULL REFERENCES directories (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    folded_name TEXT NOT NULL,
    pattern_id INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    category TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    indexed_at INTEGER NOT NULL,
    name_doc_kind TEXT,
    content_doc_kind TEXT,
    marked_doc_kind TEXT,
    doc_kind TEXT AS (coalesce(marked_doc_kind, name_doc_kind, content_doc_kind)) STORED,
    -- The years and months that a document mentions; see extractPeriods.
    name_periods TEXT,
    content_periods TEXT
  );
  CREATE UNIQUE INDEX files_by_directory ON files (directory_id, name);
  -- The trailing columns let a filter, a count and a total size be answered from the index alone.
  CREATE INDEX files_by_pattern ON files (pattern_id, modified_at DESC, directory_id, category, size_bytes, folded_name);
  CREATE INDEX files_by_doc_kind ON files (doc_kind, modified_at DESC, directory_id, size_bytes, marked_doc_kind, name_doc_kind)
    WHERE doc_kind IS NOT NULL;

  -- The number and the summed size of the files of each group. It answers a count that names no other column.
  CREATE TABLE file_totals (
    pattern_id INTEGER NOT NULL,
    directory_id INTEGER NOT NULL,
    category TEXT NOT NULL,
    file_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    PRIMARY KEY (pattern_id, directory_id, category)
  ) WITHOUT ROWID;

  CREATE VIEW file_entries AS
    SELECT files.*, directories.path || '/' || files.name AS path, directories.volume_id, directories.is_hidden
    FROM files JOIN directories ON directories.id = files.directory_id;

  CREATE TABLE file_contents (
    file_id INTEGER PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
    text TEXT
  );

  -- Keyed largest first, the order in which the duplicate scan reads and writes it.
  CREATE TABLE file_hashes (
    size_bytes INTEGER NOT NULL,
    file_id INTEGER NOT NULL,
    content_hash TEXT NOT NULL,
    PRIMARY KEY (size_bytes DESC, file_id DESC)
  ) WITHOUT ROWID;
  CREATE INDEX file_hashes_by_content ON file_hashes (size_bytes DESC, content_hash);

  -- The files that share a size, as a JSON array. is_compared means that every duplicate among them is in file_hashes.
  CREATE TABLE size_groups (
    size_bytes INTEGER PRIMARY KEY,
    file_ids TEXT NOT NULL,
    is_compared INTEGER NOT NULL DEFAULT 0
  );

  CREATE VIRTUAL TABLE pattern_search USING fts5 (
    pattern, content = name_patterns, content_rowid = id, detail = none, tokenize = 'trigram case_sensitive 1'
  );
  -- rowid is files.id. The default categories would drop Devanagari vowel signs.
  CREATE VIRTUAL TABLE content_search USING fts5 (
    folded_text, labels, tokenize = "unicode61 remove_diacritics 0 categories 'L* N* Co M*'"
  );

  CREATE TRIGGER name_pattern_deleted AFTER DELETE ON name_patterns BEGIN
    INSERT INTO pattern_search (pattern_search, rowid, pattern) VALUES ('delete', old.id, old.pattern);
  END;

  CREATE TRIGGER file_deleted AFTER DELETE ON files BEGIN
    DELETE FROM file_hashes WHERE size_bytes = old.size_bytes AND file_id = old.id;
    ${SUBTRACT_OLD_FILE}
  END;

  CREATE TRIGGER file_regrouped AFTER UPDATE OF pattern_id, directory_id, category, size_bytes ON files BEGIN
    ${SUBTRACT_OLD_FILE}
    INSERT INTO file_totals VALUES (new.pattern_id, new.directory_id, new.category, 1, new.size_bytes)
      ON CONFLICT DO UPDATE SET file_count = file_count + 1, size_bytes = size_bytes + new.size_bytes;
  END;

  CREATE TRIGGER file_content_deleted AFTER DELETE ON file_contents BEGIN
    DELETE FROM content_search WHERE rowid = old.file_id;
    UPDATE files SET content_doc_kind = NULL, content_periods = NULL WHERE id = old.file_id;
  END;

  -- FAT rounds an mtime to 2 seconds, so a smaller difference can come from a move alone.
  CREATE TRIGGER file_edited AFTER UPDATE OF size_bytes, modified_at ON files
  WHEN new.size_bytes != old.size_bytes OR abs(new.modified_at - old.modified_at) >= 2000 BEGIN
    DELETE FROM file_hashes WHERE size_bytes = old.size_bytes AND file_id = old.id;
    DELETE FROM size_groups WHERE size_bytes IN (old.size_bytes, new.size_bytes);
    DELETE FROM file_contents WHERE file_id = new.id;
  END;
`;

/** Created after the first scan: building an index once is several times quicker than growing it batch by batch. */
export const FILE_SORT_INDEXES = [
  'CREATE INDEX IF NOT EXISTS files_by_date ON files (modified_at, id, directory_id, category, size_bytes)',
  'CREATE INDEX IF NOT EXISTS files_by_size ON files (size_bytes, id, directory_id, category)',
  'CREATE INDEX IF NOT EXISTS files_by_category ON files (category, modified_at, id, directory_id, size_bytes)',
  'CREATE INDEX IF NOT EXISTS files_by_name ON files (sort_key, id, category, size_bytes, modified_at)',
];
