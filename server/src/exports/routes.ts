import {countAgainst} from '../auth/rateLimits';
import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {queueMails} from '../mail/outbox';
import {accountArchive} from './accountArchive';
import {fileArchive, findExportableFile} from './fileArchive';
import {noticeFor, type LinkGrant} from './links';
import {sendArchive} from './zip';

async function mailLink(context: Context, grant: LinkGrant): Promise<void> {
  await countAgainst(context, 'linksByAccount', grant.userId);
  await context.db.transaction(tx =>
    queueMails(tx, context, [{...grant, notice: noticeFor(grant)}]),
  );
}

export function exportRoutes(context: Context) {
  return {
    exportFile: async ({viewer, params, res}) =>
      sendArchive(res, await fileArchive(context, viewer, params.id)),

    async mailFileExport({viewer, params}) {
      await findExportableFile(context, viewer, params.id);
      await mailLink(context, {userId: viewer.id, fileId: params.id});
    },

    exportAccount: async ({viewer, res}) =>
      sendArchive(res, await accountArchive(context, viewer.id)),

    mailAccountExport: ({viewer}) => mailLink(context, {userId: viewer.id, fileId: null}),
  } satisfies Partial<Handlers>;
}
