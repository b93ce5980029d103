import {MINUTE_MS, Refusal} from '@heemfolio/contract';
import {SignJWT, jwtVerify} from 'jose';
import {keyedHash} from '../auth/keyedHash';
import type {Context} from '../context';
import type {Notice} from '../texts/notice';

export const DOWNLOAD_PATH = '/download';
export const LINK_MINUTES = 30;

/** A file's archive, or with no `fileId` the account's. */
export interface LinkGrant {
  userId: string;
  fileId: string | null;
}

export function noticeFor({fileId}: LinkGrant): Notice {
  return {kind: fileId ? 'file_export' : 'account_export'};
}

type LinkContext = Pick<Context, 'settings' | 'clock'>;

/** A key of their own, so that links and sign-in tokens can never stand in for each other. */
function linkKey({settings}: LinkContext): Buffer {
  return Buffer.from(keyedHash(settings, 'key', 'download link'));
}

/** The token travels in the query string, which the log leaves out. */
export async function createLink(context: LinkContext, grant: LinkGrant): Promise<string> {
  const token = await new SignJWT({...grant})
    .setProtectedHeader({alg: 'HS256'})
    .setExpirationTime(new Date(context.clock.now().getTime() + LINK_MINUTES * MINUTE_MS))
    .sign(linkKey(context));
  return `${context.settings.publicUrl}${DOWNLOAD_PATH}?token=${token}`;
}

export async function readLink(context: LinkContext, token: string): Promise<LinkGrant> {
  try {
    const options = {algorithms: ['HS256'], currentDate: context.clock.now()};
    return (await jwtVerify<LinkGrant>(token, linkKey(context), options)).payload;
  } catch {
    throw new Refusal('unauthenticated');
  }
}
