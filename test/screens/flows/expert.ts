import {SUBMITTED_STATUSES} from '@heemfolio/contract';
import {PROPERTIES} from '../../../dev/samples/properties';
import {openFile} from '../../e2e/fileSteps';
import {drawnPdf, sampleRooms, weekdayAhead} from '../../e2e/support';
import {
  closeDialog,
  createDialogVisitor,
  createOwnerAndExpert,
  NEVER_ANSWERS,
  visitQueryStates,
  type Flow,
} from '../flow';

export const expertListsFlow: Flow = async ({newAccount, newFile, openPhone}, visitState) => {
  const [owner, expert] = await createOwnerAndExpert(newAccount);
  const phone = await openPhone(expert, {
    conditions: {faults: {listFiles: NEVER_ANSWERS, listVisits: NEVER_ANSWERS}},
  });
  // Experts see every file on the shared server, so the empty inbox needs stubbed responses.
  await phone.page.route(
    url => url.pathname === '/files',
    route => route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.page.route('**/inbox/counts*', route =>
    route.fulfill({json: Object.fromEntries(SUBMITTED_STATUSES.map(status => [status, 0]))}),
  );
  await visitQueryStates(phone, visitState, {
    name: 'inbox',
    call: 'listFiles',
    openScreen: () => phone.tab('Inbox').click(),
  });
  await visitState('inbox-empty', phone.heading('No file has arrived'));
  await phone.page.unrouteAll();
  await visitQueryStates(phone, visitState, {
    name: 'calendar',
    call: 'listVisits',
    openScreen: () => phone.tab('Calendar').click(),
  });
  await visitState('calendar-empty', phone.heading('No visit planned'));

  // A running app would request the thumbnail of `deletedFile` just as it is withheld.
  await phone.kill();
  const accounts = {owner, expert};
  const [deletedFile] = await Promise.all([
    newFile({...accounts, status: 'deletion_requested'}),
    newFile({...accounts, status: 'appointment_confirmed'}),
    newFile({
      ...accounts,
      status: 'received',
      content: {reason: 'divorce', property: PROPERTIES.letFlat, deadline: weekdayAhead(5)},
    }),
  ]);
  await phone.launch();
  await visitState('inbox', phone.text('Rue des Fondeurs'));
  await openFile(phone, deletedFile);
  await visitState('file-deletion-requested', phone.heading('Details withheld'));
  await phone.button('Back').click();

  await phone.field('Number, name or address').fill('no such street');
  await visitState('inbox-no-match', phone.heading('No file matches'));
  await phone.button('Account').click();
  await visitState('account', phone.button('Sign out'));
  await phone.button('Back').click();
  await phone.tab('Calendar').click();
  await visitState('calendar', phone.button(/Om Bongert/));

  await phone.set({airplaneMode: true});
  await phone.launch();
  await visitState('inbox-cached', phone.text('You are offline.'));
};

export const expertFileFlow: Flow = async ({newAccount, newFile, openPhone}, visitState) => {
  const [owner, expert, colleague] = await Promise.all([
    newAccount('owner'),
    newAccount('expert', {name: 'Sample Expert'}),
    newAccount('expert', {name: 'Sample Colleague'}),
  ]);
  const property = PROPERTIES.familyHouse;
  const file = await newFile({
    owner,
    expert,
    status: 'received',
    content: {
      property,
      situationNote: 'We are three heirs, and the notary needs the value of the house.',
      deadline: weekdayAhead(8),
      rooms: sampleRooms({exterior: 1, living_room: 4}),
    },
  });
  const phone = await openPhone(expert);
  const visitDialog = createDialogVisitor(phone, visitState);
  await visitQueryStates(phone, visitState, {
    name: 'file',
    call: 'getFile',
    openScreen: () => openFile(phone, file),
  });
  await visitState('received', phone.button('Start the file'));
  await visitDialog('menu', phone.button('More actions'));
  await visitDialog('request-document', phone.button('Request a document'));

  await phone.button(/^Cadastral extract/).click();
  await visitState('document', phone.text(/^Page 1 of/));
  await visitDialog('document-reject', phone.button('Reject'));
  await phone.button('Back').click();

  await phone.button(/^Private notes/).click();
  await visitState('notes-empty', phone.heading('No note yet'));
  await phone.field('Your note').fill('Check the age of the roof.');
  await phone.button('Add the note').click();
  await visitState('notes', phone.text('age of the roof').and(phone.page.locator('div')));
  await phone.button('Back').click();

  await phone.button('Start the file').click();
  await phone.button('Set the appointment').click();
  await visitState('booking', phone.radio('09:30'));
  await phone.radio('Another day or time').click();
  await phone.radio('15:00').click();
  await visitState('booking-custom', phone.button('Next week'));
  await phone.button('Confirm').click();
  await visitState('appointment-confirmed', phone.button('Upload the report'));
  await visitDialog('cancel-visit', phone.button('Cancel the visit'));

  await phone.pick(phone.button('Upload the report'), await drawnPdf('report'));
  await visitState('report-preview', phone.text(/^Page 1 of/));
  await phone.button('Publish to the owner').click();
  await visitState('report-ready', phone.button('Close the file'));
  await phone.button('Close the file').click();
  await visitState('close', phone.dialog('Close this file?'));
  await closeDialog(phone);

  const otherFile = await newFile({
    owner,
    expert: colleague,
    status: 'in_progress',
    content: {property},
  });
  await phone.launch();
  await openFile(phone, otherFile);
  await visitState('assigned-to-colleague', phone.button('Take it over'));
};
