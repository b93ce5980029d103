import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {deleteAccount} from './deleteAccount';
import {readAccount, touchAccount, userView} from './profile';

export function accountRoutes(context: Context) {
  const {db} = context;
  return {
    getAccount: async ({viewer}) => userView(await readAccount(db, viewer.id)),
    changeAccount: async ({viewer, body}) =>
      userView(await touchAccount(db, context, viewer.id, body)),
    deleteAccount: ({viewer}) => deleteAccount(context, viewer.id),
  } satisfies Partial<Handlers>;
}
