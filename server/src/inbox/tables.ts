import {integer, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {statusEnum} from '../files/tables';

/**
 * How many submitted files each expert has in each status, kept by a trigger on `files` so that
 * counting costs the same at any size. Unassigned files count under the nil UUID.
 */
export const inboxCounts = pgTable(
  'inbox_counts',
  {assigneeId: uuid().notNull(), status: statusEnum().notNull(), total: integer().notNull()},
  count => [primaryKey({columns: [count.assigneeId, count.status]})],
);
