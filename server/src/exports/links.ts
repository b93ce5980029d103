import {createHmac} from 'node:crypto';
import {MINUTE_MS} from '@heemfolio/contract';
import {SignJWT, jwtVerify} from 'jose';
import type {Context} from '../context';

export const DOWNLOAD_PATH = '/download';
export const LINK_MINUTES = 30;

/** A file's archive, or with no `fileId` the account's. */
export interface LinkGrant {
  userId: string;
  fileId: string | null;
}

type LinkContext = Pick<Context, 'settings' | 'clock'>;

/** A key of their own, so that links and sign-in tokens can never stand in for each other. */
function linkKey({settings}: LinkContext): Buffer {
  return createHmac('sha256', settings.tokenSecret).update('download link').digest();
}

/** The token travels in the query string, which the log leaves out. */
export async function createLink(context: LinkContext, grant: LinkGrant): Promise<string> {
  const token = await new SignJWT({...grant})
    .setProtectedHeader({alg: 'HS256'})
    .setExpirationTime(new Date(context.clock.now().getTime() + LINK_MINUTES * MINUTE_MS))
    .sign(linkKey(context));
  return `${context.settings.publicUrl}${DOWNLOAD_PATH}?token=${token}`;
}

/** Null for a token that has expired or is not ours. */
export function readLink(context: LinkContext, token: string): Promise<LinkGrant | null> {
  return jwtVerify<LinkGrant>(token, linkKey(context), {
    algorithms: ['HS256'],
    currentDate: context.clock.now(),
  }).then(
    ({payload}) => payload,
    () => null,
  );
}
