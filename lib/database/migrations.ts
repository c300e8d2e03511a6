import { ASSISTANT_SCHEMA } from './schema/assistant';
import { CLEANER_SCHEMA } from './schema/cleaner';
import { FAVOURITES_SCHEMA } from './schema/favourites';
import { FILE_INDEX_SCHEMA } from './schema/file-index';
import { HISTORY_SCHEMA } from './schema/history';
import { OPERATIONS_SCHEMA } from './schema/operations';
import { RECOGNITION_SCHEMA } from './schema/recognition';
import { RECORDER_SCHEMA } from './schema/recorder';

/** MIGRATIONS[n] upgrades schema version n to n + 1. A released entry never changes: append a new one. */
export const MIGRATIONS: readonly string[] = [
  [
    FILE_INDEX_SCHEMA,
    FAVOURITES_SCHEMA,
    OPERATIONS_SCHEMA,
    HISTORY_SCHEMA,
    ASSISTANT_SCHEMA,
    CLEANER_SCHEMA,
    RECOGNITION_SCHEMA,
    RECORDER_SCHEMA,
  ].join('\n'),
];
