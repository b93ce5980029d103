import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {acknowledge, createNotificationReader, registerDevice} from './devices';
import {createWaitingRoom} from './waitingRoom';

export function notificationRoutes(context: Context) {
  const waitingRoom = createWaitingRoom(context);
  const readPending = createNotificationReader(context.db);

  return {
    registerDevice: ({viewer, body}) => registerDevice(context.db, viewer, body.token),

    async listNotifications({viewer, query, res}) {
      // Seated before the first look, so that nothing slips in between looking and waiting.
      const seat = waitingRoom.enter(viewer.id, query.wait * 1_000);
      res.once('close', seat.leave);
      let items = await readPending(viewer);
      while (items.length === 0 && (await seat.wait())) {
        items = await readPending(viewer);
      }
      return {items, nextCursor: null};
    },

    acknowledgeNotifications: ({viewer, body}) => acknowledge(context.db, viewer, body.ids),
  } satisfies Partial<Handlers>;
}
