export const CLEANER_SCHEMA = '';
