export const RECORDER_SCHEMA = '';
