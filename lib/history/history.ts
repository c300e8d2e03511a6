import type { SqlExecutor } from '@/lib/database/database';

import type { Query } from './query';

const MAX_HISTORY_LENGTH = 100;

export interface HistoryEntry extends Query {
  /** The number of files that the request last found, or `null` when it was not a search. */
  fileCount: number | null;
}

type HistoryRow = Omit<HistoryEntry, 'viaVoice' | 'intent'> & { viaVoice: number; intentJson: string };

/** Stores `query` in place of an earlier one with the same text, and drops entries past MAX_HISTORY_LENGTH. */
export async function saveQuery(database: SqlExecutor, query: Query): Promise<void> {
  await database.executeStatement(
    'INSERT OR REPLACE INTO queries (id, text, language, via_voice, intent_json, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    [query.id, query.text, query.language, Number(query.viaVoice), JSON.stringify(query.intent), query.createdAt],
  );
  await database.executeStatement(
    'DELETE FROM queries WHERE id IN (SELECT id FROM queries ORDER BY created_at DESC LIMIT -1 OFFSET ?)',
    [MAX_HISTORY_LENGTH],
  );
}

export async function saveFileCount(database: SqlExecutor, queryId: string, fileCount: number): Promise<void> {
  await database.executeStatement('UPDATE queries SET file_count = ? WHERE id = ?', [fileCount, queryId]);
}

export async function listHistory(database: SqlExecutor): Promise<HistoryEntry[]> {
  const rows = await database.queryRows<HistoryRow>(
    `SELECT id, text, language, via_voice AS viaVoice, intent_json AS intentJson, file_count AS fileCount,
       created_at AS createdAt
     FROM queries ORDER BY created_at DESC`,
  );
  return rows.map(({ viaVoice, intentJson, ...row }) => ({
    ...row,
    viaVoice: viaVoice === 1,
    intent: JSON.parse(intentJson),
  }));
}

export async function deleteQuery(database: SqlExecutor, queryId: string): Promise<void> {
  await database.executeStatement('DELETE FROM queries WHERE id = ?', [queryId]);
}

export async function clearHistory(database: SqlExecutor): Promise<void> {
  await database.executeStatement('DELETE FROM queries');
}
