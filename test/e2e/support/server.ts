import {fork, type ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {on, once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {connectTo} from '../../../dev/server/connection';
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  withDatabaseName,
} from '../../../dev/server/database';
import type {StackOptions} from '../../../dev/server/stack';
import {findFreePort} from '../../server/support/findFreePort';

async function waitForMessage(child: ChildProcess, expected: string): Promise<void> {
  for await (const [message] of on(child, 'message', {close: ['exit']})) {
    if (message === expected) {
      return;
    }
  }
  throw new Error(`The server process exited before sending "${expected}".`);
}

export function generateDatabaseUrl(): string {
  return withDatabaseName(devDatabaseUrl(), `heemfolio_e2e_${randomBytes(6).toString('hex')}`);
}

/** The dev stack in a process of its own, on an empty throw-away database. */
export async function startServer(buildDirectory: string) {
  const options: StackOptions = {
    buildDirectory,
    port: await findFreePort(),
    databaseUrl: generateDatabaseUrl(),
    mediaDirectory: await mkdtemp(join(tmpdir(), 'heemfolio-media-')),
  };
  const origin = `http://localhost:${options.port}`;
  let child: ChildProcess;

  function launch() {
    const execArgv = ['--import', 'tsx'];
    child = fork(join(__dirname, 'serverProcess.ts'), [JSON.stringify(options)], {execArgv});
    return waitForMessage(child, 'ready');
  }

  async function kill() {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }

  async function stop() {
    await kill();
    await dropDatabase(options.databaseUrl);
    await rm(options.mediaDirectory, {recursive: true});
  }

  await createDatabase(options.databaseUrl);
  await launch().catch(async error => {
    await stop();
    throw error;
  });

  return {
    origin,
    databaseUrl: options.databaseUrl,
    connection: connectTo(origin),
    stop,
    /** Kills the process and starts another on the same database, media and port. */
    restart: () => kill().then(launch),
    addExpert(email: string) {
      child.send(email);
      return waitForMessage(child, email);
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
