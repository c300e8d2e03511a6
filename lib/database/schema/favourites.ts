export const FAVOURITES_SCHEMA = `
  CREATE TABLE favourites (
    id TEXT PRIMARY KEY,
    path TEXT NOT NULL,
    is_directory INTEGER NOT NULL,
    added_at INTEGER NOT NULL
  );
`;
