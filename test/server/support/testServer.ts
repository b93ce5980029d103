import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Language, Role, Session} from '@heemfolio/contract';
import {dropDatabase} from '../../../dev/server/database';
import {addExpert} from '../../../server/src/accounts/experts';
import {openAccount} from '../../../server/src/accounts/openAccount';
import {signAccessToken} from '../../../server/src/auth/accessTokens';
import {readRefreshToken} from '../../../server/src/auth/refreshTokens';
import {startSession} from '../../../server/src/auth/sessions';
import {createServer} from '../../../server/src/createServer';
import {createLogger} from '../../../server/src/logger';
import type {Mailer} from '../../../server/src/mail/mailer';
import {createDiskStorage} from '../../../server/src/media/diskStorage';
import type {Storage} from '../../../server/src/media/storage';
import {readSettings} from '../../../server/src/settings';
import {createClient, type Client} from './client';
import {copyDatabase} from './databases';
import {TEST_ENVIRONMENT} from './environment';
import {createMovableClock, createRecordingMailer, type MovableClock} from './fakes';

interface Options {
  /** A database or folder that is handed in outlives the server. */
  databaseUrl?: string;
  mediaDir?: string;
  environment?: Record<string, string>;
  clock?: MovableClock;
  /** In place of the recording one. */
  mailer?: Mailer;
  storage?: Storage;
}

interface Person {
  email?: string;
  language?: Language;
}

export interface SignedIn extends Client, Session {
  /** A token that is valid wherever the clock stands. */
  currentToken(): Promise<string>;
}

const DUE_JOBS = `select from pgboss.job where state <= 'active' and start_after <= now()`;

export async function startTestServer(options: Options = {}) {
  const databaseUrl = options.databaseUrl ?? (await copyDatabase());
  const mediaDir = options.mediaDir ?? (await mkdtemp(join(tmpdir(), 'heemfolio-media-')));
  const clock = options.clock ?? createMovableClock();
  const mailer = createRecordingMailer();
  const logs: string[] = [];

  async function removeOwnData() {
    await Promise.all([
      options.databaseUrl ?? dropDatabase(databaseUrl),
      options.mediaDir ?? rm(mediaDir, {recursive: true, force: true}),
    ]);
  }

  const server = await createServer({
    settings: readSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      ...options.environment,
    }),
    clock,
    mailer: options.mailer ?? mailer,
    storage: options.storage ?? createDiskStorage(mediaDir),
    logger: createLogger('info', {write: line => logs.push(line)}),
  }).catch(async error => {
    await removeOwnData();
    throw error;
  });
  const {context, app} = server;
  const listener = await server.listen();
  // Plays the proxy that ends TLS.
  listener.prependListener('request', req => (req.headers['x-forwarded-proto'] ??= 'https'));
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  async function query(text: string, values?: unknown[]): Promise<any[]> {
    return (await context.db.$client.query(text, values)).rows;
  }

  /** Resolves once no job is due or running, so that queued mail has been sent. */
  async function waitForJobs(): Promise<void> {
    while ((await query(DUE_JOBS)).length > 0) {
      await sleep(10);
    }
  }

  async function signIn(role: Role, person: Person = {}): Promise<SignedIn> {
    const {email = `${role}-${randomUUID()}@example.com`, language = 'en'} = person;
    if (role === 'expert') {
      await addExpert(context, email);
    }
    const user = await openAccount(context.db, context, email, language);
    const session = await startSession(context.db, context, user);
    const {sessionId} = readRefreshToken(context.settings, session.refreshToken)!;
    const currentToken = () => signAccessToken(context, user, sessionId);
    return {...session, ...createClient(url, currentToken), currentToken};
  }

  await waitForJobs();
  return {
    url,
    app,
    listener,
    context,
    databaseUrl,
    mediaDir,
    clock,
    mailer,
    logs,
    query,
    waitForJobs,
    anonymous: createClient(url),
    signInOwner: (person?: Person) => signIn('owner', person),
    signInExpert: (person?: Person) => signIn('expert', person),
    /** Stops the server and keeps its data, for a restart. */
    stop: server.close,
    async close() {
      await server.close();
      await removeOwnData();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
