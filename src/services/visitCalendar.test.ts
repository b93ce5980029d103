import {MINUTE_MS} from '@heemfolio/contract';
import {beforeEach, expect, test} from 'vitest';
import {
  bookVisit,
  createReceivedFile,
  getServerFile,
  startReview,
} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';

let app: TestApp;
let fileId: string;

const listEvents = () => [...app.phone.events.values()];

async function addToCalendar(): Promise<void> {
  const file = await getServerFile(app, fileId);
  await app.waitFor(app.account.calendar.add(file, file.appointment!));
}

beforeEach(async () => {
  app = await startSignedInApp();
  fileId = (await createReceivedFile(app)).id;
  await startReview(app, fileId);
  await bookVisit(app, fileId);
  await addToCalendar();
});

test('adding a visit twice creates one event', async () => {
  await addToCalendar();
  expect(listEvents()).toMatchObject([
    {startsAt: new Date('2027-03-17T09:00Z'), endsAt: new Date('2027-03-17T10:00Z')},
  ]);
});

test('the event does not state the reason for the valuation', () => {
  expect(JSON.stringify(listEvents()[0])).not.toMatch(/inheritance/i);
});

test('the event follows a moved visit', async () => {
  await bookVisit(app, fileId, 3);
  await app.clock.advanceBy(MINUTE_MS);
  expect(listEvents()).toMatchObject([{startsAt: new Date('2027-03-18T09:00Z')}]);
});

test('a move does not recreate an event that the owner deleted', async () => {
  app.phone.events.clear();
  await bookVisit(app, fileId, 3);
  await app.clock.advanceBy(MINUTE_MS);
  expect(listEvents()).toEqual([]);
});

test('the event is removed after a deletion request', async () => {
  await app.server.owner.call('requestDeletion', {params: {id: fileId}});
  await app.clock.advanceBy(MINUTE_MS);
  expect(listEvents()).toEqual([]);
});

test('the event is removed with the account', async () => {
  await app.waitFor(app.runtime.session.deleteAccount());
  expect(listEvents()).toEqual([]);
});
