import type { SqlExecutor } from './database';
import { selectRows, sql, type SqlFragment } from './sql-fragment';

const PAGE_LENGTH = 1000;

/**
 * Returns the JSON column `value` of `query`, in the order of its indexed, non-negative column `key`. It reads a page
 * at a time, so that no JavaScript task grows with the number of rows.
 */
export async function selectJsonPages<Value>(executor: SqlExecutor, query: SqlFragment): Promise<Value[]> {
  const values: Value[] = [];
  for (let previousKey = -1; ;) {
    const [{ lastKey, json }] = await selectRows<{ lastKey: number; json: string }>(
      executor,
      sql`SELECT max(key) AS lastKey, concat('[', group_concat(value), ']') AS json
        FROM (SELECT key, value FROM (${query}) WHERE key > ${previousKey} ORDER BY key LIMIT ${PAGE_LENGTH})`,
    );
    const page: Value[] = JSON.parse(json);
    values.push(...page);
    if (page.length < PAGE_LENGTH) return values;
    previousKey = lastKey;
  }
}
