import {DEFAULT_LANGUAGE, LANGUAGES, Refusal, type Language} from '@heemfolio/contract';
import {Router, type ErrorRequestHandler, type Request, type Response} from 'express';
import {readAccount} from '../accounts/profile';
import type {Context} from '../context';
import {letterHtml, type Letter} from '../mail/letter';
import {wordNotice} from '../texts/notice';
import {TEXTS} from '../texts/texts';
import {accountArchive} from './accountArchive';
import {fileArchive, findExportableFile} from './fileArchive';
import {DOWNLOAD_PATH, noticeFor, readLink} from './links';
import {sendArchive} from './zip';

const GONE = 410;
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

/** A link is worth only what its account may do at the moment of use. */
async function admit(context: Context, {query}: Request) {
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
  function show(res: Response, letter: Omit<Letter, 'firm'>): void {
    res.setHeader('Content-Security-Policy', POLICY);
    res.type('html').send(letterHtml({...letter, firm: context.settings.firm}));
  }

  async function offer(req: Request, res: Response): Promise<void> {
    const {grant, user, file} = await admit(context, req);
    show(res, {
      ...wordNotice(noticeFor(grant), user.language),
      language: user.language,
      fileNumber: file?.fileNumber,
      postButton: TEXTS[user.language].download.start,
    });
  }

  async function deliver(req: Request, res: Response): Promise<void> {
    const {user, file} = await admit(context, req);
    const archive = file ? fileArchive(context, user, file.id) : accountArchive(context, user.id);
    await sendArchive(res, await archive);
  }

  const explainRefusal: ErrorRequestHandler = (error: unknown, req, res, next) => {
    if (!(error instanceof Refusal) || res.headersSent) {
      next(error);
      return;
    }
    const preferred = req.acceptsLanguages(DEFAULT_LANGUAGE, ...LANGUAGES) as Language | false;
    const language = preferred || DEFAULT_LANGUAGE;
    const {goneTitle: title, goneBody: body} = TEXTS[language].download;
    show(res.status(GONE), {language, title, body});
  };

  return Router()
    .get(DOWNLOAD_PATH, offer, explainRefusal)
    .post(DOWNLOAD_PATH, deliver, explainRefusal);
}
