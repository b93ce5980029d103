import {sql} from 'drizzle-orm';
import {check, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {languageEnum, users} from '../accounts/tables';
import {instant} from '../database/columns';
import {files} from '../files/tables';
import type {Notice} from '../texts/notice';

/** Mail that has yet to leave. Its job holds only the id, so erasing a file or account erases its mail. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    /** With `language`, only for a mail that outlives its account. */
    email: text(),
    language: languageEnum(),
    fileId: uuid().references(() => files.id, {onDelete: 'cascade'}),
    notice: jsonb().$type<Notice>().notNull(),
    queuedAt: instant().notNull(),
  },
  mail => [
    index('outbox_of_user').on(mail.userId),
    index('outbox_of_file').on(mail.fileId),
    index('outbox_queued_at').on(mail.queuedAt),
    check(
      'outbox_recipient',
      sql`(${mail.userId} is null) = (${mail.email} is not null and ${mail.language} is not null)`,
    ),
  ],
);
