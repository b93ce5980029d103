import {NOTIFICATIONS_PER_ANSWER, Refusal, type PushNotification} from '@heemfolio/contract';
import {and, eq, inArray, ne, sql} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {sessions} from '../auth/tables';
import type {Database} from '../database/connect';
import {files} from '../files/tables';
import type {Viewer} from '../http/handlers';
import {formatPushText} from '../texts/notice';
import {devices, notifications} from './tables';

/** An install follows its latest sign-in, so that on a shared tablet the account before goes quiet. */
export function registerDevice(db: Database, {sessionId}: Viewer, token: string): Promise<void> {
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`device ${token}`}, 0))`);
    const [session] = await tx
      .select({id: sessions.id})
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) {
      throw new Refusal('session_ended');
    }
    await tx.delete(devices).where(and(eq(devices.token, token), ne(devices.sessionId, sessionId)));
    // An upsert locks the row even when `token` is unchanged, and `sendPushes` skips locked rows.
    const isRegistered = (await tx.$count(devices, eq(devices.token, token))) > 0;
    if (!isRegistered) {
      await tx
        .insert(devices)
        .values({sessionId, token})
        .onConflictDoUpdate({target: devices.sessionId, set: {token}});
    }
  });
}

export function createNotificationReader(db: Database) {
  // The language is read here, since it may change while a request waits.
  const pending = db
    .select({
      id: notifications.id,
      fileId: notifications.fileId,
      notice: notifications.notice,
      at: notifications.at,
      fileNumber: files.fileNumber,
      language: users.language,
    })
    .from(notifications)
    .innerJoin(files, eq(files.id, notifications.fileId))
    .innerJoin(users, eq(users.id, sql.placeholder('userId')))
    .where(eq(notifications.sessionId, sql.placeholder('sessionId')))
    .orderBy(notifications.position)
    .limit(NOTIFICATIONS_PER_ANSWER)
    .prepare('pending_notifications');

  return async (viewer: Viewer): Promise<PushNotification[]> => {
    const rows = await pending.execute({userId: viewer.id, sessionId: viewer.sessionId});
    return rows.map(({id, fileId, fileNumber, notice, at, language}) => ({
      id,
      kind: notice.kind,
      fileId,
      ...formatPushText(notice, fileNumber, language),
      at: at.toISOString(),
    }));
  };
}

export async function acknowledge(db: Database, {sessionId}: Viewer, ids: string[]): Promise<void> {
  await db
    .delete(notifications)
    .where(and(eq(notifications.sessionId, sessionId), inArray(notifications.id, ids)));
}
