export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A file is large when sizeBytes exceeds this value. */
export const LARGE_FILE_BYTES = 50 * MIB;
export const RECENT_WINDOW_MS = 7 * DAY_MS;
export const TRASH_RETENTION_MS = 30 * DAY_MS;
export const MAX_NAME_BYTES = 255;
export const MAX_REQUEST_LENGTH = 2000;
/** The app does not act on an Intent whose confidence is below this value. */
export const CONFIDENCE_THRESHOLD = 0.6;
