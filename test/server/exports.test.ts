import {randomUUID} from 'node:crypto';
import {PassThrough} from 'node:stream';
import {MINUTE_MS, type OwnerFile} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {removeExpert} from '../../server/src/accounts/experts';
import {LINK_MINUTES} from '../../server/src/exports/links';
import {extractArchive} from './archiveFixtures';
import {fileIn, pdf, roomWith} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const WAIT_TIMEOUT_MS = 30_000;

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
  expert = await server.signInExpert();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signInOwner();
});

describe('the file archive', () => {
  const exportFile = async (file: OwnerFile) =>
    extractArchive(await expert.call('exportFile', {params: file}));

  test('contains the visit sheet, and the documents, photos and report unchanged', async () => {
    const file = await fileIn('report_ready', {owner, expert}, {documents: []});
    const deed = pdf();
    await owner.call('uploadMedia', {
      params: file,
      body: {id: randomUUID(), docType: 'notarial_deed'},
      file: deed,
    });
    const photoParams = {id: file.id, mediaRef: file.rooms[0].photos[0].mediaRef!};

    expect(await exportFile(file)).toEqual({
      'Visit sheet.pdf': expect.any(Buffer),
      'Documents/01 Notarial deed.pdf': deed,
      'Photos/01 Kitchen/01.jpg': await owner.call('downloadMedia', {params: photoParams}),
      'Valuation report.pdf': await owner.call('downloadReport', {params: file}),
    });
  });

  test('gives every room a distinct, portable directory whatever its name', async () => {
    const names = [
      '<b>',
      '../x',
      'Küch; "1"',
      'Küch; "1"',
      'C:\\..\\NUL.',
      'a\nb',
      'ü'.repeat(120),
    ];
    const rooms = names.map((name, order) => ({...roomWith(1, order), name}));
    const entries = await exportFile(await fileIn('received', {owner}, {rooms, documents: []}));

    expect(Object.keys(entries)).toEqual([
      'Photos/01 _b_/01.jpg',
      'Photos/02 .._x/01.jpg',
      'Photos/03 Küch; _1_/01.jpg',
      'Photos/04 Küch; _1_/01.jpg',
      'Photos/05 C__.._NUL_/01.jpg',
      'Photos/06 a b/01.jpg',
      `Photos/07 ${'ü'.repeat(48)}/01.jpg`,
      'Visit sheet.pdf',
    ]);
  });

  test.each(['exportFile', 'mailFileExport'] as const)(
    '%s is rejected after a deletion request',
    async callName => {
      const params = await fileIn('deletion_requested', {owner});

      await expect(expert.call(callName, {params})).rejects.toMatchObject({code: 'status_forbids'});
    },
  );

  test('aborts the response when a stored object is missing', async () => {
    const file = await fileIn('received', {owner});
    await server.context.storage.remove(`${file.id}/${file.documents[0].mediaRef}`);

    await expect(exportFile(file)).rejects.toThrow('terminated');
  });
});

describe('the account archive', () => {
  const exportAccount = async () => extractArchive(await owner.call('exportAccount'));

  test("contains the account and only the owner's files", async () => {
    const {fileNumber} = await fileIn('report_ready', {owner, expert});
    await fileIn('received', {owner: await server.signInOwner()});

    expect(Object.keys(await exportAccount())).toEqual([
      `${fileNumber}/Documents/01 Plans.pdf`,
      `${fileNumber}/Photos/01 Kitchen/01.jpg`,
      `${fileNumber}/Valuation report.pdf`,
      `${fileNumber}/file.json`,
      'account.json',
    ]);
  });

  test("has the owner's view of a file, without private notes", async () => {
    const file = await fileIn('in_progress', {owner, expert});
    await expert.call('addPrivateNote', {params: file, body: {id: randomUUID(), text: 'Damp'}});
    const json = (await exportAccount())[`${file.fileNumber}/file.json`].toString();

    expect(JSON.parse(json)).toEqual(await owner.call('getFile', {params: file}));
    expect(json).not.toContain('Damp');
  });

  test('has the details of an account without files', async () => {
    const json = (await exportAccount())['account.json'].toString();

    expect(JSON.parse(json)).toEqual({...owner.user, passkeys: []});
  });

  test('closes the storage stream when the client disconnects', async () => {
    await fileIn('received', {owner});
    const storageStream = new PassThrough();
    const readSpy = vi.spyOn(server.context.storage, 'read').mockResolvedValue(storageStream);
    onTestFinished(() => readSpy.mockRestore());

    const response = await fetch(`${server.url}/me/export`, {
      headers: {Authorization: `Bearer ${await owner.currentToken()}`},
    });
    await vi.waitFor(() => expect(readSpy).toHaveBeenCalled(), WAIT_TIMEOUT_MS);
    await response.body!.cancel();

    // The decrypting generator notices the disconnect only when its pending read resolves.
    await vi.waitFor(() => {
      storageStream.push('chunk');
      expect(storageStream.destroyed).toBe(true);
    }, WAIT_TIMEOUT_MS);
    expect(readSpy).toHaveBeenCalledOnce();
  });
});

describe('a mailed download link', () => {
  /** Returns the path and query of the link to `file`'s archive, or else to the account's. */
  async function requestLink(client: SignedIn, file?: OwnerFile): Promise<string> {
    await server.waitForJobs();
    await (file ? client.call('mailFileExport', {params: file}) : client.call('mailAccountExport'));
    await server.waitForJobs();
    const {text} = server.mailer.to(client.user.email).at(-1)!;
    return /^https:\/\/heemfolio\.example\.com(\S+)/m.exec(text)![1];
  }

  const openLink = (path: string, method = 'GET') =>
    server.anonymous.request(path, {method, headers: {'Accept-Language': 'fr-LU'}});

  async function expectInvalidLink(path: string): Promise<void> {
    for (const method of ['GET', 'POST']) {
      const {status, body} = await openLink(path, method);
      expect(status).toBe(410);
      expect(body.toString()).toContain('Ce lien n’est plus valable');
    }
  }

  test('returns a page without personal data on GET', async () => {
    const {body} = await openLink(await requestLink(expert, await fileIn('received', {owner})));

    expect(body.toString()).toContain('<form method="post"');
    expect(body.toString()).not.toMatch(/Bongert|Sample Owner/);
  });

  test("returns the expert's file archive on POST", async () => {
    const link = await requestLink(expert, await fileIn('received', {owner}));
    const {body} = await openLink(link, 'POST');

    expect(Object.keys(await extractArchive(body))).toContain('Visit sheet.pdf');
  });

  test("returns the owner's account archive on POST", async () => {
    const {body} = await openLink(await requestLink(owner), 'POST');

    expect(Object.keys(await extractArchive(body))).toEqual(['account.json']);
  });

  test('is logged without its token', async () => {
    const link = await requestLink(owner);
    server.logs.length = 0;
    await openLink(link);

    await expect.poll(() => server.logs.join()).toContain('/download');
    expect(server.logs.join()).not.toContain(link.split('=')[1]);
  });

  test('expires', async () => {
    const link = await requestLink(owner);

    server.clock.advance((LINK_MINUTES - 1) * MINUTE_MS);
    expect((await openLink(link)).status).toBe(200);
    server.clock.advance(MINUTE_MS);
    await expectInvalidLink(link);
  });

  test('is invalid with a truncated or missing token', async () => {
    await expectInvalidLink((await requestLink(owner)).slice(0, -4));
    await expectInvalidLink('/download');
  });

  test('is not interchangeable with an access token', async () => {
    const [, linkToken] = (await requestLink(owner)).split('=');
    const headers = {Authorization: `Bearer ${linkToken}`};

    expect((await server.anonymous.request('/me', {headers})).status).toBe(401);
    await expectInvalidLink(`/download?token=${await owner.currentToken()}`);
  });

  test('is invalid after a deletion request for its file', async () => {
    const file = await fileIn('received', {owner});
    const link = await requestLink(expert, file);
    await owner.call('requestDeletion', {params: file});

    await expectInvalidLink(link);
  });

  test('is invalid after its expert is removed', async () => {
    const formerExpert = await server.signInExpert();
    const link = await requestLink(formerExpert, await fileIn('received', {owner}));
    await removeExpert(server.context, formerExpert.user.email);

    await expectInvalidLink(link);
  });

  test('is invalid after its account is deleted', async () => {
    const link = await requestLink(owner);
    await owner.call('deleteAccount');

    await expectInvalidLink(link);
  });
});
