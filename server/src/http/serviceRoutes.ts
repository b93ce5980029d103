import {sql} from 'drizzle-orm';
import type {Context} from '../context';
import type {Handlers} from './handlers';

export function serviceRoutes({db, settings}: Context) {
  return {
    async getHealth() {
      await db.execute(sql`select 1`);
      return {status: 'ok' as const};
    },
    getFirm: () => settings.firm,
  } satisfies Partial<Handlers>;
}
