import {luxembourgInstant} from '@heemfolio/contract';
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

export const ownerFlow: Flow = async ({newAccount, newFile, openPhone}, visitState) => {
  const [owner, expert] = await createOwnerAndExpert(newAccount);
  const phone = await openPhone(owner, {conditions: {faults: {listFiles: NEVER_ANSWERS}}});
  const visitDialog = createDialogVisitor(phone, visitState);
  await visitQueryStates(phone, visitState, {
    name: 'my-files',
    call: 'listFiles',
    openScreen: () => phone.tab('My files').click(),
  });
  await visitState('my-files-empty', phone.heading('No file yet'));

  await phone.set({faults: {getFile: NEVER_ANSWERS, downloadReport: NEVER_ANSWERS}});
  const accounts = {owner, expert};
  const [deletedFile, reportedFile, file] = await Promise.all([
    newFile({...accounts, status: 'deletion_requested', content: {property: PROPERTIES.shop}}),
    newFile({...accounts, status: 'report_ready', content: {property: PROPERTIES.cityFlat}}),
    newFile({
      ...accounts,
      status: 'received',
      content: {rooms: sampleRooms({exterior: 1, living_room: 4})},
    }),
  ]);
  const params = {id: file.id};
  await phone.launch();
  await visitState('my-files', phone.text('Report ready'));

  await visitQueryStates(phone, visitState, {
    name: 'file',
    call: 'getFile',
    openScreen: () => openFile(phone, file),
  });
  await visitState('file-received', phone.text('Your file has arrived'));
  await visitDialog('file-add-document', phone.button(/^Add now/).first());
  await visitDialog('file-document-origins', phone.button('Where to get documents'));
  await visitDialog('file-choose-document', phone.button('Add another document'));
  await visitDialog('file-availability', phone.button(/^Your availability/));
  await visitDialog('file-request-deletion', phone.button('Request deletion'));

  await phone.button(/^What you sent/).click();
  await visitState('sent', phone.heading('What you sent'));
  await visitDialog('sent-photo', phone.button('Living room, photo 1'));
  await phone.button('Back').click();

  await phone.button('Messages').click();
  await visitState('messages-empty', phone.heading('No message yet'));
  await phone.button('Back').click();

  await expert.call('changeStatus', {params, body: {status: 'in_progress'}});
  await visitState('file-in-progress', phone.heading('An expert is reading your file'));

  await phone.set({airplaneMode: true, faults: {uploadMedia: {failure: 'file_too_large'}}});
  await phone.button(/^Add now/).click();
  await phone.pick(phone.button(/^Choose a file/), await drawnPdf('energy_certificate'));
  await visitState('file-document-queued', phone.heading('Queued'));
  await phone.set({airplaneMode: false});
  await visitState('file-document-refused', phone.heading('Not sent'));
  await phone.set({faults: {}});
  await phone.button(/^Retry/).click();
  await visitState('file-document-uploaded', phone.text('Uploaded and added to your file'));

  await expert.call('requestDocument', {
    params,
    body: {id: crypto.randomUUID(), docType: 'plans', note: 'The ground floor is enough.'},
  });
  await expert.call('reviewDocument', {
    params: {...params, documentId: file.documents.find(({mediaRef}) => mediaRef)!.id},
    body: {id: crypto.randomUUID(), verdict: 'rejected', reason: 'outdated'},
  });
  await expert.call('sendMessage', {
    params,
    body: {id: crypto.randomUUID(), text: 'Can I see the attic and the cellar too?'},
  });
  const startsAt = luxembourgInstant(weekdayAhead(6), '09:30').toISOString();
  await expert.call('bookVisit', {
    params,
    body: {id: crypto.randomUUID(), startsAt, durationMin: 90, proposal: true},
  });
  await visitState('file-proposal', phone.button('Accept this time'));
  await phone.button('Accept this time').click();
  await visitState('file-appointment', phone.button('Add to calendar'));

  await phone.button('Messages').click();
  await phone.field('Your message').fill('Yes, I will bring both keys.');
  await phone.button('Send').click();
  await visitState('messages', phone.text(file.contact!.name));
  await phone.set({airplaneMode: true, faults: {sendMessage: {failure: 'too_many_items'}}});
  await phone.field('Your message').fill('One more thing');
  await phone.button('Send').click();
  await visitState('messages-queued', phone.text('Queued'));
  await phone.set({airplaneMode: false});
  await visitState('messages-refused', phone.button('Discard the text'));
  await phone.button('Back').click();
  await visitState('file-message-refused', phone.button('Show the messages'));
  await phone.button('Show the messages').click();
  await phone.button('Discard the text').click();
  await visitState('messages-discard', phone.dialog('Discard this text?'));
  await closeDialog(phone, 'Discard the text');
  await phone.button('Back').click();

  const {appointment} = await expert.call('getFile', {params});
  await expert.call('cancelVisit', {
    params,
    body: {id: crypto.randomUUID(), appointmentId: appointment!.id},
  });
  await visitState('file-new-time-needed', phone.button('Choose new times'));
  await expert.call('bookVisit', {
    params,
    body: {id: crypto.randomUUID(), startsAt, durationMin: 60},
  });
  await visitState('file-appointment-unanswered', phone.button('I’ll be there'));
  await phone.button('Back').click();

  await openFile(phone, deletedFile);
  await visitState('file-deletion-requested', phone.text('Your file is being erased'));
  await phone.button('Back').click();

  await openFile(phone, reportedFile);
  await visitState('file-report-ready', phone.button('View report'));
  await visitQueryStates(phone, visitState, {
    name: 'report',
    call: 'downloadReport',
    openScreen: () => phone.button('View report').click(),
  });
  await visitState('report', phone.text(/^Page 1 of/));
  await phone.button('Back').click();
  await expert.call('changeStatus', {params: {id: reportedFile.id}, body: {status: 'closed'}});
  await visitState('file-closed', phone.text('There is nothing left to do.'));

  await phone.set({airplaneMode: true});
  await phone.launch();
  await visitState('my-files-cached', phone.text('You are offline.'));
  await openFile(phone, reportedFile);
  await visitState('file-cached', phone.button('View report'));

  await phone.set({airplaneMode: false, faults: {getFile: {failure: 'not_found'}}});
  await visitState('file-erased', phone.heading(/^This file/));
};
