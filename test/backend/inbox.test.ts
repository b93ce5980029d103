import {randomUUID} from 'node:crypto';
import type {CallInput, OwnerFile} from '@heemfolio/contract';
import {beforeAll, expect, it} from 'vitest';
import {CONTACT, HOUSE, fileIn, roomWith} from '../server/fileFixtures';
import {describeBackends, type UserClient} from './backends';

const RECEIVED_COUNT = 26;

describeBackends(signIn => {
  let owner: UserClient;
  let expert: UserClient;
  let startedFile: OwnerFile;
  let draft: OwnerFile;
  const receivedFiles: OwnerFile[] = [];

  beforeAll(async () => {
    owner = await signIn('owner');
    expert = await signIn('expert');
    startedFile = await fileIn(
      'in_progress',
      {owner, expert},
      {
        contact: {...CONTACT, name: 'Sämple Propriétaire-Weiß Образец'},
        property: {
          ...HOUSE,
          addressLine: '3, Cité "Pënscherbierg"',
          postcode: '9776',
          locality: 'Wilwerwiltz',
        },
        rooms: [roomWith(1), {...roomWith(1, 1), roomType: 'exterior'}],
      },
    );
    draft = await fileIn('draft', {owner});
    const otherOwner = await signIn('owner');
    while (receivedFiles.length < RECEIVED_COUNT) {
      receivedFiles.push(await fileIn('received', {owner: otherOwner}, {documents: []}));
    }
  });

  async function listIds(client: UserClient, query: CallInput<'listFiles'>['query']) {
    return (await client.call('listFiles', {query})).items.map(item => item.id);
  }

  it('pages through every submitted file once, newest first', async () => {
    const firstPage = await expert.call('listFiles', {query: {}});
    const lastPage = await expert.call('listFiles', {query: {cursor: firstPage.nextCursor!}});
    const getSortKey = (file: {id: string; submittedAt: string | null}) =>
      file.submittedAt + file.id;
    const expectedKeys = [startedFile, ...receivedFiles].map(getSortKey).sort().reverse();
    expect(firstPage.items.map(getSortKey)).toEqual(expectedKeys.slice(0, 25));
    expect(lastPage.items.map(getSortKey)).toEqual(expectedKeys.slice(25));
    expect(lastPage.nextCursor).toBeNull();
  });

  it("lists only an owner's own files and drafts", async () => {
    expect((await listIds(owner, {})).sort()).toEqual([draft.id, startedFile.id].sort());
  });

  it("does not let an owner search other owners' files", async () => {
    expect(await listIds(owner, {q: 'dalheim'})).toEqual([]);
  });

  it('lists no drafts for an expert', async () => {
    expect(await listIds(expert, {status: 'draft'})).toEqual([]);
  });

  it('filters by status and by assignee', async () => {
    expect(await listIds(expert, {status: 'in_progress'})).toEqual([startedFile.id]);
    expect(await listIds(expert, {scope: 'mine'})).toEqual([startedFile.id]);
    expect(await listIds(expert, {status: 'received', scope: 'mine'})).toEqual([]);
  });

  it('filters out a new file once the expert has seen it', async () => {
    const {id} = receivedFiles.at(-1)!;
    expect(await listIds(expert, {news: 'unseen'})).toContain(id);
    await expert.call('markFileSeen', {params: {id}});
    expect(await listIds(expert, {news: 'unseen'})).not.toContain(id);
  });

  it('lists a started file as unseen only after its owner has written', async () => {
    const colleague = await signIn('expert');
    const query = {news: 'unseen', status: 'in_progress'} as const;
    expect(await listIds(colleague, query)).toEqual([]);
    const body = {id: randomUUID(), text: 'Ring twice'};
    await owner.call('sendMessage', {params: {id: startedFile.id}, body});
    expect(await listIds(colleague, query)).toEqual([startedFile.id]);
  });

  it('summarises a file with its exterior photo as the cover', async () => {
    expect((await expert.call('listFiles', {query: {scope: 'mine'}})).items).toMatchObject([
      {
        fileNumber: startedFile.fileNumber,
        reason: 'inheritance',
        contactName: startedFile.contact!.name,
        property: {type: 'house', locality: 'Wilwerwiltz', floorArea: 164.5},
        coverMediaRef: startedFile.rooms[1].photos[0].mediaRef,
        assignee: {id: expert.user.id},
      },
    ]);
  });

  it.each([
    ['all', RECEIVED_COUNT],
    ['mine', 0],
  ] as const)('counts by status in scope %s', async (scope, received) => {
    expect(await expert.call('countInbox', {query: {scope}})).toEqual({
      received,
      in_progress: 1,
      appointment_confirmed: 0,
      report_ready: 0,
      closed: 0,
      deletion_requested: 0,
    });
  });

  it.each([
    'PROPRIETAIRE',
    'weiss sample',
    'образ',
    'cite pensch',
    'Wilwerwiltz 9776',
    'L-9776',
    '00001',
  ])('finds one file by "%s"', async q => {
    expect(await listIds(expert, {q})).toEqual([startedFile.id]);
  });

  it('finds a file by its full number', async () => {
    expect(await listIds(expert, {q: startedFile.fileNumber!.toLowerCase()})).toEqual([
      startedFile.id,
    ]);
  });

  it('finds a file by its sequence number without leading zeros', async () => {
    expect(await listIds(expert, {q: '27'})).toEqual([receivedFiles.at(-1)!.id]);
  });

  it.each(['wilwerwiltz dalheim', `w%z' or {"a"} \\`, '%', `'&|!:*\\`])(
    'finds nothing by "%s"',
    async q => {
      expect(await listIds(expert, {q})).toEqual([]);
    },
  );

  it.each([
    ['no timestamp', 'x'],
    ['a nonexistent date', '2027-02-30T00:00:00.000Z'],
    ['year 0000', '0000-01-01T00:00:00.000Z'],
    ['a 140-digit fraction', `2027-01-01T00:00:00.${'1'.repeat(140)}Z`],
  ])('rejects a cursor with %s', async (_description, timestamp) => {
    await expect(listIds(expert, {cursor: `${timestamp}_${randomUUID()}`})).rejects.toThrow(
      'validation_failed',
    );
  });
});
