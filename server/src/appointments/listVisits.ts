import {
  LIMITS,
  addDays,
  instantSchema,
  luxembourgDay,
  luxembourgInstant,
  parseOrRefuse,
  type CallAnswer,
} from '@heemfolio/contract';
import {and, eq, gte, lt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {files, properties} from '../files/tables';
import type {Call} from '../http/handlers';
import {appointments} from './tables';

/** An expert's visits never overlap, so the next one's start names the next page. */
const placeSchema = z.object({cursor: instantSchema.optional()});

function startOf(day: string): Date {
  return luxembourgInstant(day, '00:00');
}

export async function listVisits(
  {db, clock}: Context,
  {viewer, query}: Call<'listVisits'>,
): Promise<CallAnswer<'listVisits'>> {
  const {cursor} = parseOrRefuse(placeSchema, query);
  const from = cursor ? new Date(cursor) : startOf(query.from ?? luxembourgDay(clock.now()));
  const rows = await db
    .select({
      id: appointments.id,
      fileId: appointments.fileId,
      startsAt: appointments.startsAt,
      durationMin: appointments.durationMin,
      confirmedBy: appointments.expertId,
      expertName: users.name,
      ownerAnswer: appointments.ownerAnswer,
      fileNumber: sql<string>`${files.fileNumber}`,
      addressLine: properties.addressLine,
      locality: properties.locality,
    })
    .from(appointments)
    .innerJoin(users, eq(users.id, appointments.expertId))
    .innerJoin(files, eq(files.id, appointments.fileId))
    .innerJoin(properties, eq(properties.fileId, appointments.fileId))
    .where(
      and(
        eq(appointments.expertId, viewer.id),
        eq(appointments.state, query.state),
        gte(appointments.startsAt, from),
        query.until ? lt(appointments.startsAt, startOf(addDays(query.until, 1))) : undefined,
      ),
    )
    .orderBy(appointments.startsAt)
    .limit(LIMITS.pageSize + 1);

  const visits = rows.map(row => ({...row, startsAt: row.startsAt.toISOString()}));
  return {
    items: visits.slice(0, LIMITS.pageSize),
    nextCursor: visits[LIMITS.pageSize]?.startsAt ?? null,
  };
}
