import {MINUTE_MS, type Session} from '@heemfolio/contract';
import {createMemoryBackend} from '../../../dev/memory/createMemoryBackend';
import {intercept, type Backend} from '../../../src/api/backend';
import type {LocalFiles} from '../../../src/device/localFiles';

export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_OWNER_EMAIL = 'other-owner@example.com';
export const EXPERT_EMAIL = 'expert@example.com';

const TOKEN_REUSE_MS = 10 * MINUTE_MS;

/** The in-memory backend, with direct access for arranging and asserting server state. */
export function createMemoryServer(files: Pick<LocalFiles, 'read'>) {
  const lastMailTexts = new Map<string, string>();
  const backend = createMemoryBackend({
    files,
    expertEmails: [EXPERT_EMAIL],
    onMail: ({to, text}) => lastMailTexts.set(to, text),
  });

  async function createSession(email: string): Promise<Session> {
    await backend.call('requestCode', {body: {email}});
    const [code] = /\d{6}/.exec(lastMailTexts.get(email)!)!;
    return backend.call('verifyCode', {body: {email, code}});
  }

  /** Signs in again before its access token expires in virtual time. */
  function createClient(email: string): Backend {
    let accessToken: string;
    let signedInAt = -Infinity;
    return intercept(backend, async send => {
      if (Date.now() - signedInAt > TOKEN_REUSE_MS) {
        ({accessToken} = await createSession(email));
        signedInAt = Date.now();
      }
      return send({accessToken});
    });
  }

  return {
    backend,
    createSession,
    createClient,
    owner: createClient(OWNER_EMAIL),
    expert: createClient(EXPERT_EMAIL),
  };
}
