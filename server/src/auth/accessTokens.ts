import {MINUTE_MS, Refusal, type Role} from '@heemfolio/contract';
import {jwtVerify, SignJWT} from 'jose';
import type {Context} from '../context';

const LIFETIME_MS = 15 * MINUTE_MS;
const HEADER = {alg: 'HS256', typ: 'at+jwt'};
const MOST_REMEMBERED = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

export function signAccessToken(
  {settings, clock}: Context,
  user: {id: string; role: Role},
  sessionId: string,
): Promise<string> {
  const now = clock.now();
  return new SignJWT({sid: sessionId, role: user.role})
    .setProtectedHeader(HEADER)
    .setSubject(user.id)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + LIFETIME_MS))
    .sign(settings.tokenSecret);
}

/** Gives a token's session id. A signature is checked once; the expiry every time. */
export function createAccessTokenReader({settings, clock}: Context) {
  const verified = new Map<string, Claims>();

  async function verify(token: string): Promise<Claims> {
    const {payload} = await jwtVerify<Claims>(token, settings.tokenSecret, {
      algorithms: [HEADER.alg],
      typ: HEADER.typ,
      currentDate: clock.now(),
    }).catch(() => {
      throw new Refusal('unauthenticated');
    });
    if (verified.size >= MOST_REMEMBERED) {
      verified.clear();
    }
    verified.set(token, payload);
    return payload;
  }

  return async (token: string): Promise<string> => {
    const {sid, exp} = verified.get(token) ?? (await verify(token));
    if (exp * 1_000 <= clock.now().getTime()) {
      throw new Refusal('unauthenticated');
    }
    return sid;
  };
}
