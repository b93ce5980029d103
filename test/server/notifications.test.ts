import {randomUUID} from 'node:crypto';
import type {OwnerFile, PushNotification} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {fileIn, pdf} from './fileFixtures';
import {drainNotifications, getKinds, registerDevice, startFile} from './pushFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';
import {acceptVisit, bookVisit, cancelVisit, proposeVisit, requestOtherTime} from './visitFixtures';

const PRIVATE_TEXT = 'Confidential text';

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;
let colleague: SignedIn;
let file: OwnerFile;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-03-03T09:00:00Z');
  expert = await registerDevice(await server.signInExpert());
  colleague = await registerDevice(await server.signInExpert());
});
afterAll(() => server.close());

/** Performs every action on `file`, with `PRIVATE_TEXT` in each free-text field. */
async function runFileLifecycle(): Promise<void> {
  const params = {id: file.id};
  const createBody = () => ({id: randomUUID(), note: PRIVATE_TEXT, text: PRIVATE_TEXT});
  const createProposal = () => proposeVisit(expert, file, '2031-03-10 09:00');

  await expert.call('changeStatus', {params, body: {...createBody(), status: 'in_progress'}});
  await expert.call('requestDocument', {params, body: {...createBody(), docType: 'notarial_deed'}});
  await expert.call('reviewDocument', {
    params: {...params, documentId: file.documents[0].id},
    body: {...createBody(), verdict: 'rejected', reason: 'unreadable'},
  });
  await expert.call('addPrivateNote', {params, body: createBody()});
  await expert.call('sendMessage', {params, body: createBody()});
  await owner.call('sendMessage', {params, body: createBody()});
  await owner.call('uploadMedia', {
    params,
    body: {id: randomUUID(), docType: 'other', title: PRIVATE_TEXT},
    file: pdf(),
  });
  await owner.call('changeSlots', {params, body: {slots: [{date: '2031-03-11', half: 'am'}]}});
  await cancelVisit(expert, await flushMailAfter(createProposal()));
  await server.waitForJobs();
  await requestOtherTime(owner, await flushMailAfter(createProposal()), '2031-03-12');
  await flushMailAfter(acceptVisit(owner, await flushMailAfter(createProposal())));
  await cancelVisit(expert, await flushMailAfter(bookVisit(expert, file, '2031-03-12 09:00')));
  await expert.call('uploadReport', {params, body: {id: randomUUID()}, file: pdf()});
  await expert.call('uploadReport', {params, body: {id: randomUUID()}, file: pdf()});
  await expert.call('changeStatus', {params, body: {status: 'closed'}});
  await flushMailAfter(owner.call('requestDeletion', {params}));
}

/** Keeps the next action's mail from superseding this one's. */
async function flushMailAfter<Result>(action: Promise<Result>): Promise<Result> {
  const result = await action;
  await server.waitForJobs();
  return result;
}

describe("over a file's whole lifecycle", () => {
  const pushes = new Map<SignedIn, PushNotification[]>();

  beforeAll(async () => {
    owner = await registerDevice(await server.signInOwner());
    file = await fileIn('received', {owner}, {reason: 'divorce', situationNote: PRIVATE_TEXT});
    await runFileLifecycle();
    for (const device of [owner, expert, colleague]) {
      pushes.set(device, await drainNotifications(device));
    }
  });

  test('the owner is notified of each status, document, appointment and message event', () => {
    expect(getKinds(pushes.get(owner)!)).toEqual([
      'received',
      'in_progress',
      'document_requested',
      'document_rejected',
      'message_from_expert',
      'visit_proposed',
      'proposal_withdrawn',
      'visit_proposed',
      'visit_proposed',
      'appointment_confirmed',
      'visit_moved',
      'visit_cancelled',
      'report_ready',
      'report_replaced',
      'closed',
      'deletion_requested',
    ]);
  });

  test("the assignee is notified of each of the owner's actions", () => {
    expect(getKinds(pushes.get(expert)!)).toEqual([
      'new_file',
      'message_from_owner',
      'document_added',
      'slots_changed',
      'other_time_asked',
      'visit_accepted',
      'file_withdrawn',
    ]);
  });

  test('other experts are notified only of the new file and of its deletion', () => {
    expect(pushes.get(colleague)).toMatchObject([
      {kind: 'new_file', fileId: file.id},
      {kind: 'file_withdrawn', fileId: file.id},
    ]);
  });

  test('each push has exactly one matching mail', () => {
    for (const [device, notifications] of pushes) {
      const subjects = server.mailer.to(device.user.email).map(mail => mail.subject);
      const expectedSubjects = notifications.map(({title}) => `${title} · ${file.fileNumber}`);
      expect(subjects.sort()).toEqual(expectedSubjects.sort());
    }
  });

  test('no push, mail or calendar file contains the reason or any free text', () => {
    const sentContent = JSON.stringify([...pushes.values(), server.mailer.mails]);

    expect(sentContent).toContain('BEGIN:VCALENDAR');
    expect(sentContent).not.toMatch(/divorce|separation|confidential/i);
  });

  test("no mail to an expert contains the owner's name or address", () => {
    const sentContent = JSON.stringify(server.mailer.to(expert.user.email));

    expect(sentContent).not.toContain(file.contact!.name);
    expect(sentContent).not.toContain(file.property!.addressLine);
  });
});

describe('on a received file', () => {
  beforeEach(async () => {
    owner = await registerDevice(await server.signInOwner({language: 'lb'}));
    file = await flushMailAfter(fileIn('received', {owner}));
    await drainNotifications(owner);
  });

  test("a rejection reason is in the owner's language, not the expert's", async () => {
    await expert.call('reviewDocument', {
      params: {id: file.id, documentId: file.documents[0].id},
      body: {id: randomUUID(), verdict: 'rejected', reason: 'incomplete'},
    });
    await server.waitForJobs();

    const [push] = await drainNotifications(owner);
    expect(push.body).toBe(`${file.fileNumber} · Pläng · Net komplett`);
    expect(server.mailer.to(owner.user.email).at(-1)!.text).toContain('Pläng\nNet komplett');
  });

  test('a failed push prevents neither the status change nor the mail', async () => {
    await server.query('alter table notifications add constraint failing check (false) not valid');
    onTestFinished(async () => {
      await server.query('alter table notifications drop constraint failing');
    });

    expect(await flushMailAfter(startFile(expert, file))).toMatchObject({status: 'in_progress'});
    expect(await drainNotifications(owner)).toEqual([]);
    expect(server.mailer.to(owner.user.email).at(-1)!.subject).toContain('Dossier a Beaarbechtung');
  });
});

describe('after a colleague takes the file over, the visiting expert is notified', () => {
  const drainExpertKinds = async () => getKinds(await drainNotifications(expert));

  beforeEach(async () => {
    owner = await server.signInOwner();
    file = await fileIn('appointment_confirmed', {owner, expert});
    await colleague.call('takeOverFile', {params: file, body: {}});
    await Promise.all([drainNotifications(expert), drainNotifications(colleague)]);
  });

  test("of the owner's answer, as is the colleague", async () => {
    await acceptVisit(owner, file.appointment!);

    expect(await drainExpertKinds()).toEqual(['visit_accepted']);
    expect(getKinds(await drainNotifications(colleague))).toEqual(['visit_accepted']);
  });

  test('when the colleague cancels the visit', async () => {
    await cancelVisit(colleague, file.appointment!);

    expect(await drainExpertKinds()).toEqual(['visit_removed']);
  });

  test('when the colleague books a replacement', async () => {
    await bookVisit(colleague, file, '2031-03-10 09:00');

    expect(await drainExpertKinds()).toEqual(['visit_removed']);
  });

  test("when the owner accepts the colleague's proposal", async () => {
    await acceptVisit(owner, await proposeVisit(colleague, file, '2031-03-11 09:00'));

    expect(await drainExpertKinds()).toEqual(['visit_removed']);
  });

  test('when the colleague publishes the report before the visit', async () => {
    await colleague.call('uploadReport', {params: file, body: {id: randomUUID()}, file: pdf()});

    expect(await drainExpertKinds()).toEqual(['visit_removed']);
  });

  test('when the owner requests deletion', async () => {
    await owner.call('requestDeletion', {params: file});

    expect(await drainExpertKinds()).toEqual(['file_withdrawn']);
  });
});

test('a deletion request for a draft notifies no expert', async () => {
  owner = await server.signInOwner();
  const draft = await fileIn('draft', {owner});
  await drainNotifications(expert);

  await owner.call('requestDeletion', {params: draft});

  expect(await drainNotifications(expert)).toEqual([]);
});
