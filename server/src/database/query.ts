import type {Pool, PoolClient, QueryResultRow} from 'pg';

export type Queryable = Pool | PoolClient;

const statementNames = new Map<string, string>();

/**
 * Runs `text` as a prepared statement, which each connection parses only once.
 * `text` must come from a finite set, with every value in `values`.
 */
export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  const result = await database.query<Row>({name, text, values});
  return result.rows;
}

/** Returns the `id` column of each row. */
export async function queryIds(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(database, text, values);
  return rows.map(row => row.id);
}

export async function hasRows(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<boolean> {
  const rows = await queryRows(database, text, values);
  return rows.length > 0;
}

/** Appends `value` to `values` and returns its placeholder, such as `$3`. */
export function addParameter(values: unknown[], value: unknown): string {
  values.push(value);
  return `$${values.length}`;
}
