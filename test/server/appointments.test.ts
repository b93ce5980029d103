import {randomUUID} from 'node:crypto';
import {LIMITS, addDays, visitSchema, type CallInput, type OwnerFile} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {HOUSE, fileIn, pdf} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';
import {acceptVisit, bookVisit, cancelVisit, proposeVisit, requestOtherTime} from './visitFixtures';

const OVERLAP_ERROR = {code: 'appointment_overlap', status: 409};
const CHANGED_ERROR = {code: 'appointment_changed', status: 409};

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;
let colleague: SignedIn;
let file: OwnerFile;

const createStartedFile = () => fileIn('in_progress', {owner, expert}, {documents: []});
const reloadFile = () => owner.call('getFile', {params: file});

async function listVisits(viewer: SignedIn, query: CallInput<'listVisits'>['query'] = {}) {
  return (await viewer.call('listVisits', {query})).items;
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInOwner();
  expert = await server.signInExpert();
  colleague = await server.signInExpert();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2031-03-03T09:00:00Z');
  await server.query('delete from appointments');
  file = await createStartedFile();
});

describe('booking', () => {
  test('a confirmation moves the status at once', async () => {
    await bookVisit(expert, file, '2031-03-10 09:00');

    expect(await reloadFile()).toMatchObject({
      status: 'appointment_confirmed',
      appointment: {startsAt: '2031-03-10T08:00:00.000Z', confirmedBy: expert.user.id},
    });
  });

  test('a visit can move to a time that overlaps its previous one', async () => {
    await bookVisit(expert, file, '2031-03-10 09:00');
    await bookVisit(expert, file, '2031-03-10 09:30');

    expect(await listVisits(expert)).toMatchObject([{startsAt: '2031-03-10T08:30:00.000Z'}]);
  });

  test('a cancellation does not move the status back', async () => {
    await cancelVisit(expert, await bookVisit(expert, file, '2031-03-10 09:00'));

    expect(await reloadFile()).toMatchObject({status: 'appointment_confirmed', appointment: null});
  });

  test('a booking after a cancellation adds no status event', async () => {
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');
    const {statusEvents} = await cancelVisit(expert, visit);
    const appointment = await bookVisit(expert, file, '2031-03-11 14:00');

    expect(await reloadFile()).toMatchObject({appointment, statusEvents});
  });

  test('cancelling a visit that has since moved is rejected', async () => {
    const staleVisit = await bookVisit(expert, file, '2031-03-10 09:00');
    await bookVisit(colleague, file, '2031-03-11 14:00');

    await expect(cancelVisit(expert, staleVisit)).rejects.toMatchObject(CHANGED_ERROR);
  });

  test('a report keeps a visit that has started', async () => {
    const appointment = await bookVisit(expert, file, '2031-03-10 09:00');
    server.clock.set(appointment.startsAt);
    await expert.call('uploadReport', {params: file, body: {id: randomUUID()}, file: pdf()});

    expect(await reloadFile()).toMatchObject({appointment});
  });

  test('a report withdraws a proposal, even one whose time has passed', async () => {
    await bookVisit(expert, file, '2031-03-10 09:00');
    const proposal = await proposeVisit(expert, file, '2031-03-11 09:00');
    server.clock.set(proposal.startsAt);
    await expert.call('uploadReport', {params: file, body: {id: randomUUID()}, file: pdf()});

    expect(await reloadFile()).toMatchObject({proposal: null});
  });

  test('a replayed booking does not undo a later move', async () => {
    const options = {id: randomUUID(), expectedVersion: file.version};
    await bookVisit(expert, file, '2031-03-10 09:00', options);
    const movedVisit = await bookVisit(expert, file, '2031-03-12 09:00');

    expect(await bookVisit(expert, file, '2031-03-10 09:00', options)).toEqual(movedVisit);
  });

  test('a stale expectedVersion is rejected', async () => {
    await bookVisit(expert, file, '2031-03-10 09:00');

    await expect(
      bookVisit(colleague, file, '2031-03-13 09:00', {expectedVersion: file.version}),
    ).rejects.toMatchObject({code: 'stale_version'});
  });

  test.each([
    ['2031-03-03 09:59', 'visit_in_past'],
    ['2032-03-03 09:00', 'visit_too_far'],
  ])('%s is rejected as %s', async (localStart, code) => {
    await expect(bookVisit(expert, file, localStart)).rejects.toMatchObject({
      status: 422,
      details: {fields: [{path: 'startsAt', code}]},
    });
  });
});

describe('overlaps', () => {
  test.each([
    ['visit', bookVisit],
    ['proposal', proposeVisit],
  ])("a booking cannot overlap the expert's %s for another file", async (_, reserveTime) => {
    await reserveTime(expert, await createStartedFile(), '2031-03-10 09:00');

    await expect(bookVisit(expert, file, '2031-03-10 09:59')).rejects.toMatchObject(OVERLAP_ERROR);
  });

  test('a rejected move keeps the current visit', async () => {
    await bookVisit(expert, await createStartedFile(), '2031-03-10 09:00');
    const appointment = await bookVisit(expert, file, '2031-03-10 10:00');

    await expect(bookVisit(expert, file, '2031-03-10 09:30')).rejects.toMatchObject(OVERLAP_ERROR);
    expect(await reloadFile()).toMatchObject({appointment});
  });

  test('two experts can book the same hour', async () => {
    await bookVisit(expert, await createStartedFile(), '2031-03-10 09:00');
    await bookVisit(colleague, file, '2031-03-10 09:00');

    expect(await listVisits(colleague)).toMatchObject([{fileId: file.id}]);
  });

  test('a deletion request releases the hour', async () => {
    const deletedFile = await createStartedFile();
    await bookVisit(expert, deletedFile, '2031-03-10 09:00');
    await owner.call('requestDeletion', {params: deletedFile});
    await bookVisit(expert, file, '2031-03-10 09:00');

    expect(await listVisits(expert)).toMatchObject([{fileId: file.id}]);
  });
});

describe("the owner's answer", () => {
  test('a proposal leaves the status unchanged until it is answered', async () => {
    const proposal = await proposeVisit(expert, file, '2031-03-10 09:00');

    expect(await reloadFile()).toMatchObject({status: 'in_progress', appointment: null, proposal});
  });

  test("accepting a proposal confirms it in the expert's name", async () => {
    const proposal = await proposeVisit(expert, file, '2031-03-10 09:00');

    expect(await acceptVisit(owner, proposal)).toMatchObject({
      status: 'appointment_confirmed',
      proposal: null,
      appointment: {...proposal, confirmedBy: expert.user.id, ownerAnswer: 'accepted'},
    });
  });

  test('accepting a proposal replaces the current visit', async () => {
    await bookVisit(expert, file, '2031-03-10 09:00');
    const proposal = await proposeVisit(expert, file, '2031-03-20 09:00');
    await acceptVisit(owner, proposal);

    expect(await listVisits(expert)).toMatchObject([{id: proposal.id}]);
  });

  test('declining a proposal keeps the current visit', async () => {
    const appointment = await bookVisit(expert, file, '2031-03-10 09:00');
    await requestOtherTime(
      owner,
      await proposeVisit(expert, file, '2031-03-10 09:30'),
      '2031-03-20',
    );

    expect(await reloadFile()).toMatchObject({appointment, proposal: null});
  });

  test('requesting another time flags the visit and replaces the slots', async () => {
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');

    expect(await requestOtherTime(owner, visit, '2031-03-12')).toMatchObject({
      appointment: {id: visit.id, ownerAnswer: 'other_time'},
      slots: [{date: '2031-03-12', half: 'am'}],
    });
  });

  test('a slot over 30 days ahead is rejected', async () => {
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');

    await expect(requestOtherTime(owner, visit, '2031-05-01')).rejects.toMatchObject({status: 422});
  });

  test('a move clears the answer', async () => {
    await acceptVisit(owner, await bookVisit(expert, file, '2031-03-10 09:00'));

    expect(await bookVisit(expert, file, '2031-03-12 09:00')).toMatchObject({ownerAnswer: null});
  });

  test('a proposal whose time has passed cannot be accepted', async () => {
    const proposal = await proposeVisit(expert, file, '2031-03-04 09:00');
    server.clock.set(proposal.startsAt);

    await expect(acceptVisit(owner, proposal)).rejects.toMatchObject(CHANGED_ERROR);
  });

  test("another file's proposal cannot be accepted", async () => {
    const proposal = await proposeVisit(expert, await createStartedFile(), '2031-03-04 09:00');

    await expect(acceptVisit(owner, {...proposal, fileId: file.id})).rejects.toMatchObject(
      CHANGED_ERROR,
    );
  });
});

describe('the calendar', () => {
  test("gives each visit its file's number and address", async () => {
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');
    const [item] = await listVisits(expert);

    expect(visitSchema.strict().parse(item)).toEqual({
      ...visit,
      fileNumber: file.fileNumber,
      addressLine: HOUSE.addressLine,
      locality: HOUSE.locality,
    });
  });

  test('lists confirmed visits and proposals separately', async () => {
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');
    const proposal = await proposeVisit(expert, file, '2031-03-11 09:00');

    expect(await listVisits(expert)).toMatchObject([visit]);
    expect(await listVisits(expert, {state: 'proposed'})).toMatchObject([proposal]);
  });

  test.each([
    ['2031-03-09', 0],
    ['2031-03-10', 1],
    ['2031-03-11', 0],
  ])('counts days in Luxembourg time: %s has %i visits', async (day, expectedCount) => {
    await bookVisit(expert, file, '2031-03-10 00:15');

    expect(await listVisits(expert, {from: day, until: day})).toHaveLength(expectedCount);
  });
});

describe('with more files than a page holds', () => {
  const files: OwnerFile[] = [];

  beforeAll(async () => {
    while (files.length <= LIMITS.pageSize) {
      files.push(await createStartedFile());
    }
  });

  test('twenty concurrent bookings of one hour create one appointment', async () => {
    const results = await Promise.allSettled(
      files.slice(0, 20).map(candidate => bookVisit(expert, candidate, '2031-03-10 09:00')),
    );
    const errors = results.flatMap(result => (result.status === 'rejected' ? result.reason : []));

    expect(errors).toMatchObject(Array(19).fill(OVERLAP_ERROR));
    expect(await listVisits(expert)).toHaveLength(1);
  });

  test('the calendar pages through every visit, earliest first', async () => {
    for (const [index, candidate] of files.entries()) {
      await bookVisit(expert, candidate, `${addDays('2031-06-01', -index)} 09:00`);
    }
    const firstPage = await expert.call('listVisits', {query: {}});
    const lastPage = await expert.call('listVisits', {query: {cursor: firstPage.nextCursor!}});
    const fileIds = [...firstPage.items, ...lastPage.items].map(visit => visit.fileId);

    expect(fileIds).toEqual(files.map(({id}) => id).reverse());
    expect(lastPage.nextCursor).toBeNull();
  });
});
