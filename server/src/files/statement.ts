import {sql, type Placeholder, type Query, type SQLWrapper} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import type {QueryResult} from 'pg';
import type {Queryable} from '../database/connect';

const dialect = new PgDialect({casing: 'snake_case'});

/**
 * A query with `sql.placeholder`s, built once and planned once a connection. Drizzle's own
 * `prepare` is tied to the pool, whereas this also runs inside a transaction.
 */
export function statement<Values extends object, Row extends object = object>(
  name: string,
  build: (db: Queryable) => SQLWrapper,
) {
  let query: Query | undefined;
  return async (db: Queryable, values: Values): Promise<Row[]> => {
    query ??= dialect.sqlToQuery(build(db).getSQL());
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const result = await prepared.execute(values as Record<string, unknown>);
    return (result as QueryResult<Row>).rows;
  };
}

export function placeholdersFor<Name extends string>(...names: Name[]) {
  const entries = names.map(name => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}
