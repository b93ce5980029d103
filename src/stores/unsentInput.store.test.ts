import {Refusal} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {writePhoto} from '../../test/app/support/draftFixtures';
import {EXPERT_EMAIL} from '../../test/app/support/memoryServer';
import {createReceivedFile} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';
import type {LocalPhoto} from '../types/media.types';
import type {UnsentInput} from '../types/unsentInput.types';

const TEXT = 'An unfinished message';

let app: TestApp;
let fileId: string;
let page: LocalPhoto;

const readInput = () => app.account.unsentInputs.read(fileId);
const changeInput = (changes: Partial<UnsentInput>) =>
  app.waitFor(app.account.unsentInputs.change(fileId, changes));

async function findInputOnDisk(): Promise<string[]> {
  return [...(await app.findOnDisk(TEXT)), ...(await app.findOnDisk(page.id))];
}

beforeEach(async () => {
  app = await startSignedInApp();
  fileId = (await createReceivedFile(app)).id;
  page = writePhoto(app.phone, app.account.queue.folderOf(fileId));
  const kind = {docType: 'plans', otherKind: null, title: null} as const;
  await changeInput({scan: {kind, pages: [page]}});
  await changeInput({messages: TEXT});
});

test('typed text survives a restart', async () => {
  await app.launch();
  expect(readInput()?.messages).toBe(TEXT);
});

test('scanned pages survive a restart', async () => {
  await app.launch();
  expect(readInput()?.scan?.pages).toMatchObject([{path: page.path}]);
  expect(app.phone.files.has(page.path)).toBe(true);
});

test('input is kept across a sign-out', async () => {
  await app.signOut();
  await app.signIn();
  expect(readInput()?.messages).toBe(TEXT);
});

test('another account that can open the file does not see the input', async () => {
  await app.signIn(EXPERT_EMAIL);
  expect(readInput()).toBeUndefined();
});

test('emptied input leaves no record', async () => {
  await changeInput({scan: null, messages: ''});
  expect(await app.findOnDisk('/unsentInputs/')).toEqual([]);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    app.phone.isDiskFull = true;
    await changeInput({messages: 'A'});
    await changeInput({messages: 'AB'});
  });

  test('the failure is reported once', () => {
    expect(app.runtime.status.getState().failedSaves).toBe(1);
  });

  test('the text is written when the app returns with free space', async () => {
    app.phone.isDiskFull = false;
    await app.waitFor(app.runtime.resume());
    await app.clock.advanceBy(1_000);
    await app.launch();
    expect(readInput()?.messages).toBe('AB');
  });
});

describe('input is erased', () => {
  test('after a deletion request', async () => {
    const {api, acceptFile} = app.account;
    await app.waitFor(api.call('requestDeletion', {params: {id: fileId}}).then(acceptFile));
    expect(await findInputOnDisk()).toEqual([]);
  });

  test('when its file was erased during a sign-out', async () => {
    await app.signOut();
    app.network.injectFault('getFile', new Refusal('not_found'), Infinity);
    await app.signIn();
    expect(await findInputOnDisk()).toEqual([]);
  });

  test('with the account', async () => {
    await app.waitFor(app.runtime.session.deleteAccount());
    expect(await findInputOnDisk()).toEqual([]);
  });
});
