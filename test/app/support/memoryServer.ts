import type {Session} from '@heemfolio/contract';
import {createMemoryBackend} from '../../../dev/memory/createMemoryBackend';
import {intercept, type Backend} from '../../../src/api/backend';
import type {LocalFiles} from '../../../src/device/localFiles';

export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_OWNER_EMAIL = 'other-owner@example.com';
export const EXPERT_EMAIL = 'expert@example.com';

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

  /** Signs in for each call, so that no token expires as virtual time passes. */
  function createClient(email: string): Backend {
    return intercept(backend, async send =>
      send({accessToken: (await createSession(email)).accessToken}),
    );
  }

  return {
    backend,
    createSession,
    createClient,
    owner: createClient(OWNER_EMAIL),
    expert: createClient(EXPERT_EMAIL),
  };
}
