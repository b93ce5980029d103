import {eq, inArray} from 'drizzle-orm';
import {sessions} from '../auth/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {Notice} from '../texts/notice';
import {devices, notifications} from './tables';

/** Its detail is the id of a user who has something to collect. */
export const PUSH_SIGNAL = 'push';

export interface Push {
  userId: string;
  fileId: string;
  notice: Notice;
}

/** All that the server knows of how a push travels. */
type PushSender = (tx: Transaction, context: Context, pushes: Push[]) => Promise<void>;

/** Leaves a row for each signed-in device, and wakes those that are waiting once `tx` commits. */
export const sendPushes: PushSender = async (tx, {clock, signals}, pushes) => {
  const userIds = pushes.map(push => push.userId);
  const signedIn = await tx
    .select({sessionId: devices.sessionId, userId: sessions.userId})
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(inArray(sessions.userId, userIds))
    // Passes over a device that is signing out at this moment.
    .for('key share', {of: devices, skipLocked: true});
  if (signedIn.length === 0) {
    return;
  }

  await tx
    .insert(notifications)
    .values(
      pushes.flatMap(({userId, ...push}) =>
        signedIn
          .filter(device => device.userId === userId)
          .map(({sessionId}) => ({...push, sessionId, at: clock.now()})),
      ),
    );
  for (const userId of new Set(signedIn.map(device => device.userId))) {
    await signals.send(tx, PUSH_SIGNAL, userId);
  }
};
