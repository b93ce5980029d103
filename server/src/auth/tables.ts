import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {languageEnum, users} from '../accounts/tables';
import {bytes, instant} from '../database/columns';

function userReference() {
  return uuid().references(() => users.id, {onDelete: 'cascade'});
}

/** One row for each signed-in device. Ending a session deletes it, and all that hangs on it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    /** With `tokenId`, names the newest refresh token that has been used. */
    generation: integer().notNull().default(0),
    tokenId: uuid(),
    expiresAt: instant().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

/** Keyed by a keyed hash, so that an address that never signs in is stored nowhere. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  language: languageEnum().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    credentialId: text().notNull().unique('passkeys_credential'),
    publicKey: bytes().notNull(),
    counter: bigint({mode: 'number'}).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    challenge: text().notNull(),
    /** Set when registering, null when signing in. */
    userId: userReference(),
    expiresAt: instant().notNull(),
  },
  table => [index('passkey_challenges_user').on(table.userId)],
);

/** The columns, and their order, are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({mode: 'number'}),
});
