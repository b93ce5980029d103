import {bigint, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sessions} from '../auth/tables';
import {instant} from '../database/columns';
import {fileReference} from '../files/tables';
import type {Notice} from '../texts/notice';

/** A device goes with its sign-in, and takes its uncollected notifications along. */
export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, {onDelete: 'cascade'}),
  token: text().notNull().unique('devices_token'),
});

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
    sessionId: uuid()
      .notNull()
      .references(() => devices.sessionId, {onDelete: 'cascade'}),
    fileId: fileReference(),
    notice: jsonb().$type<Notice>().notNull(),
    at: instant().notNull(),
  },
  notification => [
    index('notifications_of_device').on(notification.sessionId, notification.position),
    index('notifications_of_file').on(notification.fileId),
  ],
);
