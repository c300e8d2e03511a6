import type { SqlExecutor } from '@/lib/database/database';
import type { SqlValue } from '@/lib/services/core/database-driver';

/** SQL text with the values of its placeholders. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** Template tag: an interpolated SqlFragment is inlined, and any other value becomes a bound parameter. */
export function sql(strings: TemplateStringsArray, ...values: (SqlValue | SqlFragment)[]): SqlFragment {
  const fragments = values.map((value) =>
    typeof value === 'object' && value !== null ? value : { text: '?', parameters: [value] },
  );
  return {
    text: strings.reduce((text, string, index) => text + fragments[index - 1].text + string),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

export function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    text: fragments.map((fragment) => fragment.text).join(separator),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

export function matchAll(conditions: readonly SqlFragment[]): SqlFragment {
  return conditions.length === 0 ? sql`TRUE` : sql`(${joinFragments(conditions, ' AND ')})`;
}

export function matchAny(conditions: readonly SqlFragment[]): SqlFragment {
  return conditions.length === 0 ? sql`FALSE` : sql`(${joinFragments(conditions, ' OR ')})`;
}

/** Returns one placeholder per value, separated by commas. */
export function bindValues(values: readonly SqlValue[]): SqlFragment {
  return { text: values.map(() => '?').join(', '), parameters: [...values] };
}

/** Returns the right side of an IN operator, as one parameter however many values there are. */
export function listValues(values: readonly SqlValue[]): SqlFragment {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function selectRows<Row>(executor: SqlExecutor, { text, parameters }: SqlFragment): Promise<Row[]> {
  return executor.queryRows<Row>(text, parameters);
}

export async function selectRow<Row>(executor: SqlExecutor, query: SqlFragment): Promise<Row | undefined> {
  return (await selectRows<Row>(executor, query))[0];
}

/** Returns the number of changed rows. */
export function executeSql(executor: SqlExecutor, { text, parameters }: SqlFragment): Promise<number> {
  return executor.executeStatement(text, parameters);
}

/**
 * Returns the column `row` of `query`, a JSON object per row. Thousands of rows cross the native bridge several times
 * quicker as one string than column by column.
 */
export async function selectJsonRows<Row>(executor: SqlExecutor, query: SqlFragment): Promise<Row[]> {
  const [{ rows }] = await selectRows<{ rows: string }>(
    executor,
    sql`SELECT concat('[', group_concat(row), ']') AS rows FROM (${query})`,
  );
  return JSON.parse(rows);
}
