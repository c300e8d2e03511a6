import type { RequestLanguage } from '@/constants/languages';
import type { SqlExecutor } from '@/lib/database/database';
import type { FileInfo } from '@/lib/files/file-info';

import { BYTES_PER_SECOND, WAV_HEADER_BYTES } from './wav-format';

export const TRANSCRIPT_LANGUAGES = ['en', 'hi', 'fr', 'de', 'it', 'nl', 'pl'] as const satisfies RequestLanguage[];
export type TranscriptLanguage = (typeof TRANSCRIPT_LANGUAGES)[number];

export interface Recording {
  id: number;
  file: FileInfo;
  durationSeconds: number;
  language: TranscriptLanguage | null;
  transcript: string | null;
}

type RecordingRow = Omit<Recording, 'file' | 'durationSeconds'> & Omit<FileInfo, 'isDirectory'>;

/** Returns the recordings that are not in the trash, newest first. */
export async function listRecordings(database: SqlExecutor): Promise<Recording[]> {
  const rows = await database.queryRows<RecordingRow>(
    `SELECT id, language, transcript, path, name, size_bytes AS sizeBytes, modified_at AS modifiedAt
     FROM recordings CROSS JOIN file_entries ON id = file_id WHERE NOT is_hidden ORDER BY id DESC`,
  );
  return rows.map(({ id, language, transcript, ...file }) => ({
    id,
    language,
    transcript,
    file: { ...file, isDirectory: false },
    durationSeconds: (file.sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_SECOND,
  }));
}
