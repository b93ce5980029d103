import {DEFAULT_LANGUAGE, LANGUAGES, Refusal, type Language} from '@heemfolio/contract';
import {Router, type ErrorRequestHandler, type Request, type Response} from 'express';
import {readAccount} from '../accounts/profile';
import type {Context} from '../context';
import {renderHtml, type TemplateData} from '../mail/template';
import {localizeNotice} from '../texts/notice';
import {TEXTS} from '../texts/texts';
import {accountArchive} from './accountArchive';
import {fileArchive, findExportableFile} from './fileArchive';
import {DOWNLOAD_PATH, noticeFor, readLink} from './links';
import {sendArchive} from './zip';

const GONE = 410;
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

/** Checks the account's role and the file's status again on every use of the link. */
async function authorizeLink(context: Context, {query}: Request) {
  const grant = await readLink(context, String(query.token));
  const user = await readAccount(context.db, grant.userId);
  if (user.role !== (grant.fileId ? 'expert' : 'owner')) {
    throw new Refusal('forbidden');
  }
  const file = grant.fileId ? await findExportableFile(context, user, grant.fileId) : null;
  return {grant, user, file};
}

/** Mail scanners follow links but press no buttons, so GET shows a page and only POST gives the archive. */
export function downloadPages(context: Context): Router {
  function sendPage(res: Response, data: Omit<TemplateData, 'firm'>): void {
    res.setHeader('Content-Security-Policy', POLICY);
    res.type('html').send(renderHtml({...data, firm: context.settings.firm}));
  }

  async function sendDownloadPage(req: Request, res: Response): Promise<void> {
    const {grant, user, file} = await authorizeLink(context, req);
    const {download} = TEXTS[user.language];
    sendPage(res, {
      ...localizeNotice(noticeFor(grant), user.language),
      language: user.language,
      fileNumber: file?.fileNumber,
      submitLabel: download.start,
      hint: download.warning,
    });
  }

  async function sendDownload(req: Request, res: Response): Promise<void> {
    const {user, file} = await authorizeLink(context, req);
    const archive = file ? fileArchive(context, user, file.id) : accountArchive(context, user.id);
    await sendArchive(res, await archive);
  }

  const sendExpiredPage: ErrorRequestHandler = (error: unknown, req, res, next) => {
    if (!(error instanceof Refusal) || res.headersSent) {
      next(error);
      return;
    }
    const preferred = req.acceptsLanguages(DEFAULT_LANGUAGE, ...LANGUAGES) as Language | false;
    const language = preferred || DEFAULT_LANGUAGE;
    const {download} = TEXTS[language];
    sendPage(res.status(GONE), {language, title: download.goneTitle, body: download.goneBody});
  };

  return Router()
    .get(DOWNLOAD_PATH, sendDownloadPage, sendExpiredPage)
    .post(DOWNLOAD_PATH, sendDownload, sendExpiredPage);
}
