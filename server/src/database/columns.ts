import {customType, timestamp} from 'drizzle-orm/pg-core';

/** Milliseconds, as in JavaScript, so that a value read and sent back in a cursor is equal. */
export function instant() {
  return timestamp({withTimezone: true, precision: 3});
}

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});
