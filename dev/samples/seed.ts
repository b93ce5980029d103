import {addDays, luxembourgDay, luxembourgInstant} from '@heemfolio/contract';
import {SAMPLE_ACCOUNTS} from './accounts';
import {signIn, type Connection} from './client';
import {sampleDocuments, sampleRooms, weekdayAhead} from './content';
import {makeFile} from './makeFile';
import {PROPERTIES} from './properties';

const wholeHome = () =>
  sampleRooms({exterior: 1, living_room: 3, kitchen: 2, bedroom: 1, bathroom: 1});
const allPapers = () =>
  sampleDocuments(['cadastral_extract', 'energy_certificate', 'plans', 'notarial_deed']);
const writing = (text: string) => ({id: crypto.randomUUID(), text});

/** One file in each status. The sample experts must have their role already. */
export async function seed(connection: Connection): Promise<void> {
  async function open({email, ...details}: typeof SAMPLE_ACCOUNTS.owner) {
    const client = await signIn(connection, email);
    await client.call('changeAccount', {body: details});
    return client;
  }
  const [owner, expert] = await Promise.all([
    open(SAMPLE_ACCOUNTS.owner),
    open(SAMPLE_ACCOUNTS.expert),
    open(SAMPLE_ACCOUNTS.colleague),
  ]);
  const people = {owner, expert};

  await makeFile({
    ...people,
    status: 'deletion_requested',
    content: {reason: 'tax', property: PROPERTIES.shop},
  });
  await makeFile({
    ...people,
    status: 'closed',
    content: {
      reason: 'gift',
      property: PROPERTIES.plot,
      orientations: [],
      rooms: sampleRooms({plot: 3}),
      documents: sampleDocuments(['cadastral_extract', 'notarial_deed']),
    },
  });
  await makeFile({
    ...people,
    status: 'report_ready',
    palette: 2,
    content: {
      reason: 'sale',
      property: PROPERTIES.cityFlat,
      rooms: wholeHome(),
      documents: allPapers(),
    },
  });

  const {id: inherited} = await makeFile({
    ...people,
    status: 'appointment_confirmed',
    visitAt: luxembourgInstant(weekdayAhead(3), '09:30'),
    content: {
      situationNote: 'Our mother’s house. We are three heirs, and the notary needs its value.',
      valuationDate: addDays(luxembourgDay(Date.now()), -160),
      deadline: weekdayAhead(15),
      rooms: wholeHome(),
      documents: sampleDocuments(
        ['cadastral_extract', 'plans', 'notarial_deed'],
        ['energy_certificate'],
      ),
    },
  });
  const params = {id: inherited};
  await expert.call('sendMessage', {
    params,
    body: writing('Can I see the attic and the cellar too?'),
  });
  await owner.call('sendMessage', {params, body: writing('Yes, I will bring both keys.')});
  await expert.call('addPrivateNote', {params, body: writing('Check the age of the roof.')});

  const {id: financed} = await makeFile({
    ...people,
    status: 'in_progress',
    palette: 1,
    content: {reason: 'financing', isLet: true, property: PROPERTIES.letFlat, rooms: wholeHome()},
  });
  await expert.call('requestDocument', {
    params: {id: financed},
    body: {id: crypto.randomUUID(), docType: 'plans', note: 'The plan of your floor is enough.'},
  });

  await makeFile({
    ...people,
    status: 'received',
    palette: 2,
    content: {
      reason: 'divorce',
      property: PROPERTIES.familyHouse,
      rooms: wholeHome(),
      documents: allPapers(),
    },
  });
}
