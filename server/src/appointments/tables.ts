import {VISIT_ANSWERS} from '@heemfolio/contract';
import {isNotNull, sql} from 'drizzle-orm';
import {check, index, integer, pgEnum, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/tables';
import {instant} from '../database/columns';
import {fileReference} from '../files/tables';

export const appointmentStateEnum = pgEnum('appointment_state', ['proposed', 'confirmed']);
export const visitAnswerEnum = pgEnum('visit_answer', VISIT_ANSWERS);

/** Drizzle cannot declare an exclusion constraint, so a migration of its own adds this one. */
export const NO_OVERLAP_CONSTRAINT = 'appointments_no_overlap';

/** Only what stands: for each file, at most one confirmed visit and one proposal. */
export const appointments = pgTable(
  'appointments',
  {
    fileId: fileReference(),
    state: appointmentStateEnum().notNull(),
    id: uuid().notNull(),
    expertId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    durationMin: integer().notNull(),
    ownerAnswer: visitAnswerEnum(),
    /** Null once the reminder has gone, and when none is due. */
    remindAt: instant(),
  },
  visit => [
    primaryKey({columns: [visit.fileId, visit.state]}),
    index('appointments_calendar').on(visit.expertId, visit.state, visit.startsAt),
    index('appointments_to_remind').on(visit.remindAt).where(isNotNull(visit.remindAt)),
    check(
      'appointments_duration',
      sql`${visit.durationMin} > 0 and ${visit.endsAt} - ${visit.startsAt} = make_interval(mins => ${visit.durationMin})`,
    ),
  ],
);
export type AppointmentRow = typeof appointments.$inferSelect;
