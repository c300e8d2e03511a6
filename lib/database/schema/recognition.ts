export const RECOGNITION_SCHEMA = '';
