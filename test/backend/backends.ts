import {randomUUID} from 'node:crypto';
import {CALLS, type CallDefinition, type Role, type Session} from '@heemfolio/contract';
import {afterAll, beforeAll, describe} from 'vitest';
import {createMemoryBackend} from '../../dev/memory/createMemoryBackend';
import type {Backend} from '../../src/api/backend';
import {createHttpBackend} from '../../src/api/httpBackend';
import type {Client} from '../server/support/client';
import {startTestServer} from '../server/support/testServer';

export type UserClient = Pick<Client, 'call'> & Session;
type SignIn = (role: Role) => Promise<UserClient>;

const uploadsByPath = new Map<string, Uint8Array<ArrayBuffer>>();
const files = {
  read: async (path: string) => uploadsByPath.get(path)!,
  formPart: async (path: string, type: string) => new Blob([uploadsByPath.get(path)!], {type}),
};

function createUserClient(backend: Backend, session: Session): UserClient {
  const {accessToken} = session;
  async function call(name: any, {file, ...input}: any = {}): Promise<any> {
    const {transfer}: CallDefinition = CALLS[name as keyof typeof CALLS];
    if (transfer === 'upload') {
      const path = randomUUID();
      uploadsByPath.set(path, file);
      return backend.upload(name, input, {accessToken, file: {path, mimeType: 'application/pdf'}});
    }
    return transfer === 'download'
      ? Buffer.from(await backend.download(name, input, {accessToken}))
      : backend.call(name, input, {accessToken});
  }
  return {...session, call};
}

export function startMemoryBackend() {
  const expertEmails: string[] = [];
  const mails: {to: string; text: string}[] = [];
  const backend = createMemoryBackend({files, expertEmails, onMail: mail => mails.push(mail)});
  async function signIn(role: Role) {
    const email = `${role}-${randomUUID()}@example.com`;
    if (role === 'expert') {
      expertEmails.push(email);
    }
    await backend.call('requestCode', {body: {email}});
    const [code] = mails.findLast(mail => mail.to === email)!.text.match(/\d{6}/)!;
    return createUserClient(backend, await backend.call('verifyCode', {body: {email, code}}));
  }
  return {backend, signIn, close() {}};
}

async function startHttpBackend() {
  const server = await startTestServer();
  const backend = createHttpBackend({baseUrl: server.url, files});
  const signIn: SignIn = async role =>
    createUserClient(
      backend,
      await (role === 'owner' ? server.signInOwner() : server.signInExpert()),
    );
  return {signIn, close: server.close};
}

/** Runs one suite on the in-memory backend, and on the real server through the app's HTTP client. */
export function describeBackends(defineSuite: (signIn: SignIn) => void): void {
  describe.each([
    ['in-memory backend', startMemoryBackend],
    ['server', startHttpBackend],
  ])('%s', (_name, startBackend) => {
    let backend: {signIn: SignIn; close(): unknown};
    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend.close());
    defineSuite(role => backend.signIn(role));
  });
}
