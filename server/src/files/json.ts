import {getTableColumns, is, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {PgTimestamp, type PgTable} from 'drizzle-orm/pg-core';

// PostgreSQL builds the answers, so that Node neither parses nor prints them.

export type JsonFields<Shape> = Record<keyof Shape, SQLWrapper>;

export function literal(text: string): SQL {
  return sql`${text}`.inlineParams();
}

function jsonValue(value: SQLWrapper): SQLWrapper {
  return is(value, PgTimestamp)
    ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : value;
}

export function selectAs(fields: Record<string, SQLWrapper>, rest: SQL): SQL {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${jsonValue(value)} as ${sql.identifier(name)}`,
  );
  return sql`select ${sql.join(columns, sql`, `)} ${rest}`;
}

/** The one row that `rest` (`from … where …`) finds, as a JSON object, or null. */
export function jsonRow<Shape>(fields: JsonFields<Shape>, rest = sql``): SQL {
  return sql`(select row_to_json(item) from (${selectAs(fields, rest)}) item)`;
}

/** The rows that `rest` (`from … order by …`) finds, as a JSON array. */
export function jsonRows<Shape>(fields: JsonFields<Shape>, rest: SQL): SQL {
  return sql`array_to_json(array(select item from (${selectAs(fields, rest)}) item))`;
}

/**
 * Inserts `rows`, a jsonb array of complete rows with camelCase keys. Unlike a VALUES list, the SQL
 * is the same for any row count, so it can be prepared.
 */
export function insertJsonRows(table: PgTable, rows: SQL): SQL {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`insert into ${table} ${names} select * from jsonb_to_recordset(${rows}) as ${definitions}`;
}

/** The columns that go into an answer under their own names. */
export function pick<Table, Name extends keyof Table>(table: Table, ...names: Name[]) {
  return Object.fromEntries(names.map(name => [name, table[name]])) as Pick<Table, Name>;
}
