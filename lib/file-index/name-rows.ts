import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectRows, sql } from '@/lib/database/sql-fragment';
import { getFileCategory } from '@/lib/files/file-types';
import type { SqlValue } from '@/lib/services/core/database-driver';

import { extractPeriods } from './extract-periods';
import { findDocKind } from './find-doc-kind';
import { foldName, getNamePattern, getSortKey } from './name-keys';

/** The columns of `files` that follow from the name. */
export const NAME_COLUMNS = sql`name, folded_name, pattern_id, sort_key, category, name_doc_kind, name_periods`;

/** Returns the id of each pattern, storing those that are new. */
async function ensurePatterns(transaction: SqlExecutor, patterns: readonly string[]): Promise<Map<string, number>> {
  const patternList = listValues(patterns);
  const newRowCount = await executeSql(
    transaction,
    sql`INSERT OR IGNORE INTO name_patterns (pattern) SELECT * FROM ${patternList}`,
  );
  if (newRowCount > 0) {
    // One statement for all: a per-row trigger on a full-text table is several times slower.
    await executeSql(
      transaction,
      sql`INSERT INTO pattern_search (rowid, pattern) SELECT id, pattern FROM name_patterns
        WHERE id > (SELECT max(id) FROM name_patterns) - ${newRowCount}`,
    );
  }
  const rows = await selectRows<{ id: number; pattern: string }>(
    transaction,
    sql`SELECT id, pattern FROM name_patterns WHERE pattern IN ${patternList}`,
  );
  return new Map(rows.map((row) => [row.pattern, row.id]));
}

/** Returns the values of NAME_COLUMNS for each of `names`. */
export async function createNameRows(transaction: SqlExecutor, names: readonly string[]): Promise<SqlValue[][]> {
  const foldedNames = names.map(foldName);
  const patterns = foldedNames.map(getNamePattern);
  const distinctPatterns = [...new Set(patterns)];
  const patternIds = await ensurePatterns(transaction, distinctPatterns);
  const docKinds = new Map(distinctPatterns.map((pattern) => [pattern, findDocKind(pattern)]));
  return names.map((name, index) => {
    const foldedName = foldedNames[index];
    const category = getFileCategory(name);
    const isDocument = category === 'pdf' || category === 'document';
    const docKind = isDocument || category === 'image' ? (docKinds.get(patterns[index]) ?? null) : null;
    const periods = isDocument || docKind ? extractPeriods(foldedName) : null;
    return [
      name,
      foldedName,
      patternIds.get(patterns[index]) ?? null,
      getSortKey(foldedName),
      category,
      docKind,
      periods,
    ];
  });
}

export async function deleteUnusedPatterns(executor: SqlExecutor): Promise<void> {
  await executeSql(
    executor,
    sql`DELETE FROM name_patterns WHERE NOT EXISTS (SELECT 1 FROM files WHERE pattern_id = name_patterns.id)`,
  );
}
