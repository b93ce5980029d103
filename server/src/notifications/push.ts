import {sql} from 'drizzle-orm';
import {sessions} from '../auth/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {statement} from '../files/statement';
import type {Notice} from '../texts/notice';
import {devices, notifications} from './tables';

/** Its detail is a comma-separated list of the ids of users with new notifications. */
export const PUSH_SIGNAL = 'push';

/** A NOTIFY payload is limited to 8,000 bytes. */
const MAX_IDS_PER_SIGNAL = 200;

export interface Push {
  userId: string;
  fileId: string;
  notice: Notice;
}

/** All that the server knows of how a push travels. */
type PushSender = (tx: Transaction, context: Context, pushes: Push[]) => Promise<void>;

/** Returns the users with at least one device. SKIP LOCKED omits a device that is signing out. */
const insertNotifications = statement<{pushesJson: string; at: Date}, {userId: string}>(
  'insert_notifications',
  () => sql`
    with recipients as (
      select device.session_id, push.*
      from jsonb_to_recordset(${sql.placeholder('pushesJson')})
        as push("userId" uuid, "fileId" uuid, notice jsonb)
      cross join lateral (
        select ${devices.sessionId} from ${devices}
        join ${sessions} on ${sessions.id} = ${devices.sessionId}
        where ${sessions.userId} = push."userId"
        for key share of ${devices} skip locked
      ) device
    ), inserted as (
      insert into ${notifications} (session_id, file_id, notice, at)
      select session_id, "fileId", notice, ${sql.placeholder('at')} from recipients
    )
    select distinct "userId" from recipients`,
);

/** Inserts a row for each signed-in device, and signals its long poll once `tx` commits. */
export const sendPushes: PushSender = async (tx, {clock, signals}, pushes) => {
  const recipients = await insertNotifications(tx, {
    pushesJson: JSON.stringify(pushes),
    at: clock.now(),
  });
  const userIds = recipients.map(({userId}) => userId);
  while (userIds.length > 0) {
    await signals.send(tx, PUSH_SIGNAL, userIds.splice(0, MAX_IDS_PER_SIGNAL).join(','));
  }
};
