import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import {DAY_MS} from '@heemfolio/contract';
import {SMTPServer} from 'smtp-server';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {COMMANDS} from '../../server/src/admin/commands';
import {fileIn} from './fileFixtures';
import {TEST_ENVIRONMENT} from './support/environment';
import {signInByCode} from './support/signInCodes';
import {startTestServer, type TestServer} from './support/testServer';

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
});
let smtpAddress: string;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  // A failed TLS handshake resets the connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  smtpAddress = `127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
});
beforeEach(() => {
  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIR: server.mediaDir,
    SMTP_URL: `smtp://${smtpAddress}`,
    ADDRESS_LIST: 'dev/sampleAddresses.csv',
  };
  Object.entries(environment).forEach(([name, value]) => vi.stubEnv(name, value));
});
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  process.exitCode = 0;
});
afterAll(async () => {
  smtpServer.close();
  await server.close();
});

/** Returns the command's standard output. */
async function runCommand(name: string, argument?: string): Promise<string> {
  const lines: string[] = [];
  vi.spyOn(console, 'log').mockImplementation(line => lines.push(line));
  await COMMANDS.find(command => command.name === name)!.run(argument);
  return lines.join('\n');
}

describe('expert add', () => {
  test('creates an expert whose first sign-in sets the language', async () => {
    await runCommand('expert add', 'New.Expert@example.com');

    const {user} = await signInByCode(server, 'new.expert@example.com', 'lb');

    expect(user).toMatchObject({role: 'expert', language: 'lb'});
  });

  test('reports an existing expert', async () => {
    const {user} = await server.signInExpert();

    expect(await runCommand('expert add', user.email)).toContain('is an expert already');
  });

  test('rejects an invalid e-mail address', async () => {
    await expect(runCommand('expert add', 'nobody')).rejects.toThrow('is not an e-mail address');
  });

  test('rejects an owner who has files', async () => {
    const owner = await server.signInOwner();
    await fileIn('draft', {owner});

    await expect(runCommand('expert add', owner.user.email)).rejects.toThrow('owns files');
  });
});

describe('expert remove', () => {
  test('unassigns the open files, and counts them and the upcoming visits', async () => {
    const expert = await server.signInExpert();
    const colleague = await server.signInExpert();
    const file = await fileIn('appointment_confirmed', {owner: await server.signInOwner(), expert});

    const output = await runCommand('expert remove', expert.user.email);

    expect(output).toMatch(/take over: +1\n.*cancel: +1/);
    expect(await colleague.call('getFile', {params: file})).toMatchObject({assignee: null});
  });

  test('denies access to files after a new sign-in', async () => {
    const expert = await server.signInExpert();
    const file = await fileIn('in_progress', {owner: await server.signInOwner(), expert});

    await runCommand('expert remove', expert.user.email);
    const formerExpert = await server.signInOwner(expert.user);

    await expect(formerExpert.call('getFile', {params: file})).rejects.toThrow('not_found');
  });

  test('rejects an owner', async () => {
    const {user} = await server.signInOwner();

    await expect(runCommand('expert remove', user.email)).rejects.toThrow('is not an expert');
  });
});

test('expert list prints experts only', async () => {
  const expert = await server.signInExpert();
  const owner = await server.signInOwner();

  const output = await runCommand('expert list');

  expect(output).toContain(expert.user.email);
  expect(output).not.toContain(owner.user.email);
});

test('purge erases a due file and leaves its confirmation mail to the running server', async () => {
  const owner = await server.signInOwner();
  server.clock.advance(-3 * DAY_MS);
  await fileIn('deletion_requested', {owner});
  await server.waitForJobs();

  const output = await runCommand('purge');
  await server.waitForJobs();

  expect(output).toMatch(/Files erased: +1\n/);
  expect(server.mailer.to(owner.user.email).at(-1)!.subject).toContain('has been erased');
});

describe('check', () => {
  test('passes with valid settings', async () => {
    expect((await runCommand('check')).match(/^ok/gm)).toHaveLength(4);
    expect(process.exitCode).toBeFalsy();
  });

  test.each([
    ['Database', 'MEDIA_KEY', () => randomBytes(32).toString('base64')],
    ['Storage', 'MEDIA_DIR', () => resolve('package.json')],
    ['SMTP', 'SMTP_URL', () => `smtps://${smtpAddress}`],
    ['Address list', 'ADDRESS_LIST', () => 'missing.csv'],
  ])('fails only %s for a wrong %s', async (checkName, setting, getWrongValue) => {
    vi.stubEnv(setting, getWrongValue());

    const output = await runCommand('check');

    expect(output.match(/^FAILED[^:]+/gm)).toEqual([`FAILED  ${checkName}`]);
    expect(process.exitCode).toBe(1);
  });
});

test('addresses import resolves a relative path against INIT_CWD', async () => {
  vi.stubEnv('INIT_CWD', resolve('docs'));

  await expect(runCommand('addresses import', 'missing.csv')).rejects.toThrow(
    resolve('docs/missing.csv'),
  );
});
