export const FILE_INDEX_SCHEMA = '';
