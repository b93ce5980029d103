import {LANGUAGES, ROLES} from '@heemfolio/contract';
import {isNotNull, isNull, sql} from 'drizzle-orm';
import {check, index, pgEnum, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

export const languageEnum = pgEnum('language', LANGUAGES);
export const roleEnum = pgEnum('role', ROLES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    name: text(),
    phone: text(),
    language: languageEnum().notNull(),
    role: roleEnum().notNull().default('owner'),
    /** The time of the latest `expert add`. Removals before it are not replayed from the ledger. */
    expertSince: instant(),
    createdAt: instant().notNull().defaultNow(),
    /** The last sign-in or refresh; null for an expert who was added and has yet to sign in. */
    lastActiveAt: instant(),
    /** A deleted account waits here for its files' erasure; its address is free at once. */
    deletedAt: instant(),
  },
  table => [
    uniqueIndex('users_email').on(table.email).where(isNull(table.deletedAt)),
    index('users_experts')
      .on(table.id)
      .where(sql`${table.role} = 'expert'`),
    index('users_deleted').on(table.deletedAt).where(isNotNull(table.deletedAt)),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
  ],
);
export type UserRow = typeof users.$inferSelect;
