import { sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { SqlValue } from '@/lib/services/core/database-driver';

/**
 * Returns a subquery whose rows are `rows`, as one parameter: each statement and each parameter is a call across the
 * native bridge. `columns` names the values of a row, separated by commas.
 */
export function selectValues(columns: SqlFragment, rows: readonly (readonly SqlValue[])[]): SqlFragment {
  const values = columns.text.split(',').map((column, index) => `tuple ->> '$[${index}]' AS ${column.trim()}`);
  // Converting a row to JSONB once halves the time of reading its columns.
  return sql`(WITH tuples AS MATERIALIZED (SELECT jsonb(value) AS tuple FROM json_each(${JSON.stringify(rows)}))
    SELECT ${{ text: values.join(', '), parameters: [] }} FROM tuples)`;
}
