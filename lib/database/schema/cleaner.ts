export const CLEANER_SCHEMA = `
  CREATE TABLE excluded_directories (path TEXT PRIMARY KEY COLLATE NOCASE);
`;
