import { memoizeFunction } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectJsonRows, sql } from '@/lib/database/sql-fragment';
import { getFileCategory } from '@/lib/files/file-types';
import type { SqlValue } from '@/lib/services/core/database-driver';
import { mapInSlices } from '@/lib/time-slices';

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
  return new Map(
    await selectJsonRows<[string, number]>(
      transaction,
      sql`SELECT json_array(pattern, id) AS row FROM name_patterns WHERE pattern IN ${patternList}`,
    ),
  );
}

/** Returns the values of NAME_COLUMNS for each of `names`. */
export async function createNameRows(transaction: SqlExecutor, names: readonly string[]): Promise<SqlValue[][]> {
  const foldedNames = await mapInSlices(names, foldName);
  const patterns = foldedNames.map(getNamePattern);
  const patternIds = await ensurePatterns(transaction, [...new Set(patterns)]);
  const findPatternDocKind = memoizeFunction(findDocKind);
  return mapInSlices(names, (name, index) => {
    const foldedName = foldedNames[index];
    const category = getFileCategory(name);
    const isDocument = category === 'pdf' || category === 'document';
    const docKind = isDocument || category === 'image' ? findPatternDocKind(patterns[index]) : null;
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
