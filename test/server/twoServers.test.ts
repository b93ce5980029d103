import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {DAY_MS} from '@heemfolio/contract';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {addExpert, removeExpert} from '../../server/src/accounts/experts';
import {purge} from '../../server/src/retention/purge';
import {fileIn, pdf} from './fileFixtures';
import {createClient, type Client} from './support/client';
import {requestSignInCode} from './support/signInCodes';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let firstServer: TestServer;
let secondServer: TestServer;

beforeAll(async () => {
  firstServer = await startTestServer();
  const {databaseUrl, mediaDir, clock} = firstServer;
  secondServer = await startTestServer({databaseUrl, mediaDir, clock});
});
afterAll(async () => {
  await secondServer.close();
  await firstServer.close();
});

function createRoundRobinClient({accessToken}: {accessToken: string}): Pick<Client, 'call'> {
  const clients = [firstServer, secondServer].map(({url}) => createClient(url, () => accessToken));
  let callCount = 0;
  return {call: (name, input) => clients[callCount++ % clients.length].call(name, input)};
}

function connectToSecondServer({currentToken}: SignedIn): Client {
  return createClient(secondServer.url, currentToken);
}

function getAccountFromSecondServer(session: SignedIn) {
  return connectToSecondServer(session).call('getAccount');
}

test('a journey from sign-in to erasure across both servers sends each mail once', async () => {
  const email = 'journey@example.com';
  const code = await requestSignInCode(firstServer, email);
  const ownerSession = await secondServer.anonymous.call('verifyCode', {body: {email, code}});
  const owner = createRoundRobinClient(ownerSession);
  const expert = createRoundRobinClient(await secondServer.signInExpert());

  const file = await fileIn('appointment_confirmed', {owner, expert});
  await firstServer.waitForJobs();
  await expert.call('uploadReport', {params: file, body: {id: randomUUID()}, file: pdf()});
  await expert.call('changeStatus', {params: file, body: {status: 'closed'}});
  await owner.call('requestDeletion', {params: file});
  await firstServer.waitForJobs();
  firstServer.clock.advance(3 * DAY_MS);
  await Promise.all([purge(firstServer.context), purge(secondServer.context)]);
  await firstServer.waitForJobs();

  const mails = [...firstServer.mailer.to(email), ...secondServer.mailer.to(email)];
  expect(mails.map(mail => mail.subject.replace(` · ${file.fileNumber}`, '')).sort()).toEqual([
    'Appointment cancelled',
    'Appointment confirmed',
    'Deletion requested',
    'File closed',
    'File in progress',
    'File received',
    'Report ready',
    'Your file has been erased',
    'Your sign-in code',
  ]);
});

test('media uploaded to one server downloads from the other', async () => {
  const owner = await firstServer.signInOwner();
  const {id} = await fileIn('draft', {owner});
  const content = pdf();
  const {mediaRef} = await owner.call('uploadMedia', {
    params: {id},
    body: {id: randomUUID(), docType: 'other'},
    file: content,
  });

  const download = await connectToSecondServer(owner).call('downloadMedia', {
    params: {id, mediaRef},
    query: {},
  });

  expect(download).toEqual(content);
});

test('a change on one server completes a long poll on the other', async () => {
  const owner = await firstServer.signInOwner();
  await owner.call('registerDevice', {body: {token: randomUUID()}});
  const longPoll = connectToSecondServer(owner).call('listNotifications', {query: {wait: 55}});
  await once(secondServer.listener, 'request');

  await fileIn('received', {owner});

  expect((await longPoll).items).toMatchObject([{kind: 'received'}]);
});

test('concurrent requests that share one session query each get their own account', async () => {
  const sessions = await Promise.all(Array.from({length: 20}, () => firstServer.signInOwner()));

  const accounts = await Promise.all(sessions.map(getAccountFromSecondServer));

  expect(accounts).toEqual(sessions.map(session => session.user));
});

describe('revocation on one server applies to the next request on the other', () => {
  async function signInOnTwoDevices(signIn: TestServer['signInOwner']) {
    const phone = await signIn();
    const tablet = await signIn({email: phone.user.email});
    await Promise.all([phone, tablet].map(getAccountFromSecondServer));
    return {phone, tablet};
  }

  async function expectRevoked(...sessions: SignedIn[]) {
    for (const session of sessions) {
      const body = {refreshToken: session.refreshToken};
      await expect(getAccountFromSecondServer(session)).rejects.toThrow('session_ended');
      await expect(secondServer.anonymous.call('refreshSession', {body})).rejects.toThrow(
        'session_ended',
      );
    }
  }

  test('sign-out revokes only that device', async () => {
    const {phone, tablet} = await signInOnTwoDevices(firstServer.signInOwner);

    await phone.call('signOut', {body: {refreshToken: phone.refreshToken}});

    await expectRevoked(phone);
    expect(await getAccountFromSecondServer(tablet)).toEqual(tablet.user);
  });

  test('sign-out everywhere revokes every device of only that account', async () => {
    const {phone, tablet} = await signInOnTwoDevices(firstServer.signInOwner);
    const otherOwner = await firstServer.signInOwner();

    await phone.call('signOut', {body: {refreshToken: phone.refreshToken, everywhere: true}});

    await expectRevoked(phone, tablet);
    expect(await getAccountFromSecondServer(otherOwner)).toEqual(otherOwner.user);
  });

  test('account deletion revokes every device', async () => {
    const {phone, tablet} = await signInOnTwoDevices(firstServer.signInOwner);

    await phone.call('deleteAccount');

    await expectRevoked(phone, tablet);
  });

  test('promotion to expert revokes every device', async () => {
    const {phone, tablet} = await signInOnTwoDevices(firstServer.signInOwner);

    await addExpert(firstServer.context, phone.user.email);

    await expectRevoked(phone, tablet);
  });

  test('expert removal revokes every device', async () => {
    const {phone, tablet} = await signInOnTwoDevices(firstServer.signInExpert);

    await removeExpert(firstServer.context, phone.user.email);

    await expectRevoked(phone, tablet);
  });
});
