import './support/screenLibraries';
import {luxembourgInstant} from '@heemfolio/contract';
import {screen} from '@testing-library/react-native';
import {weekdayAhead} from '../../dev/samples/content';
import {clients, fileId, localPdf, seedBackend} from './support/appFixtures';
import {openRoute, renderApp} from './support/renderApp';

const params = {id: fileId};

async function bookVisit({proposal}: {proposal: boolean}): Promise<string> {
  const expert = await clients.expert;
  const id = crypto.randomUUID();
  const startsAt = luxembourgInstant(weekdayAhead(3), '09:00').toISOString();
  await expert.call('bookVisit', {params, body: {id, startsAt, durationMin: 60, proposal}});
  return id;
}

beforeAll(seedBackend);

describe('a declined proposal', () => {
  beforeAll(async () => {
    const owner = await clients.owner;
    await owner.call('answerVisit', {
      params,
      body: {
        id: crypto.randomUUID(),
        appointmentId: await bookVisit({proposal: true}),
        answer: 'other_time',
        slots: [{date: weekdayAhead(5), half: 'pm'}],
      },
    });
  });

  it('is flagged in the inbox', async () => {
    await renderApp('expert');
    expect(screen.getByText('Owner asks for another time')).toBeOnTheScreen();
  });

  it("is named in the expert's file view", async () => {
    await renderApp('expert');
    const fileView = await openRoute('ExpertFile', {fileId});
    expect(fileView.getByText(/^Proposal declined: .*09:00$/)).toBeOnTheScreen();
  });

  it('is acknowledged to the owner', async () => {
    await renderApp('owner');
    const fileDetail = await openRoute('FileDetail', {fileId});
    expect(fileDetail.getByText(/^You asked for another time/)).toBeOnTheScreen();
  });
});

it("confirms a visit in the key holder's name", async () => {
  await bookVisit({proposal: false});
  await renderApp('owner');
  const fileDetail = await openRoute('FileDetail', {fileId});
  expect(fileDetail.getByText('Sample Neighbour will be there')).toBeOnTheScreen();
});

it('warns the expert that publishing the report cancels an upcoming visit', async () => {
  await bookVisit({proposal: false});
  await renderApp('expert');
  const preview = await openRoute('ReportPreview', {fileId, pdf: localPdf});
  expect(preview.getByText(/^Publishing cancels the planned visit: .*09:00$/)).toBeOnTheScreen();
});

it('lists a requested document before the postponed ones', async () => {
  const expert = await clients.expert;
  await expert.call('requestDocument', {params, body: {id: crypto.randomUUID(), docType: 'plans'}});
  await renderApp('owner');
  const fileDetail = await openRoute('FileDetail', {fileId});
  expect(fileDetail.getAllByLabelText(/^Add now/)[0]).toHaveAccessibleName('Add now: Plans');
});

it("shows the owner's unanswered message in the expert's file view", async () => {
  const owner = await clients.owner;
  await owner.call('sendMessage', {params, body: {id: crypto.randomUUID(), text: 'Ring twice'}});
  await renderApp('expert');
  const fileView = await openRoute('ExpertFile', {fileId});
  expect(fileView.getByText('Ring twice')).toBeOnTheScreen();
});
