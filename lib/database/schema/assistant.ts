export const ASSISTANT_SCHEMA = '';
