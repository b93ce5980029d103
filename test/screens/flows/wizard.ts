import {DOCUMENT_TYPE} from '@heemfolio/contract';
import {drawnJpeg, type Phone} from '../../e2e/support';
import {importDocument, startWizard} from '../../e2e/wizardSteps';
import {closeDialog, createDialogVisitor, type Flow, type VisitState} from '../flow';

async function visitReasonStep(phone: Phone, visitState: VisitState) {
  await visitState('reason-empty', phone.radio('Inheritance'));
  await phone.set({diskFull: true});
  await phone.radio('Inheritance').click();
  await visitState('reason-not-saved', phone.text('Not saved'));
  await phone.set({diskFull: false});
  await phone.button('Retry').click();
  await phone.button(/^Dates and tenants/).click();
  await visitState('reason', phone.field(/^Date of death/));
  await createDialogVisitor(phone, visitState)('delete-draft', phone.button('Delete draft'));
}

async function visitPropertyStep(phone: Phone, visitState: VisitState) {
  await visitState('property-empty', phone.radio('House'));
  await phone.radio('Land').click();
  await phone.field('Address').fill('54290 Trier');
  await phone.button(/^Trier/).click();
  await visitState('property-land-abroad', phone.text('Luxembourg only'));

  await phone.button('Type it by hand').click();
  await phone.field('Number and street').fill('1, Sample Lane');
  await phone.field('Postcode').fill('9999');
  await phone.field('Town or village').fill('Sample Hamlet');
  await phone.field('Town or village').blur();
  await visitState('property-nearest-town', phone.heading('Where is that?'));

  await phone.button('Search the list instead').click();
  await phone.radio('Apartment').click();
  await phone.field('Address').fill('tisserands');
  const suggestion = phone.button(/Avenue des Tisserands/).first();
  await visitState('property-suggestions', suggestion);
  await suggestion.click();
  await phone.field('Floor area').fill('3');
  await phone.field('Year built').fill('1996');
  await visitState('property-invalid', phone.text(/^Enter 10 to/));

  await phone.field('Floor area').fill('78,5');
  await phone.field('Rooms').fill('3');
  await phone.radio('Good').click();
  await phone.radio('D').click();
  await visitState('property', phone.heading('The property'));
}

async function visitOrientationStep(phone: Phone, visitState: VisitState) {
  await visitState('orientation-compass', phone.text(/190°/));
  await phone.set({compass: 'low'});
  await visitState('orientation-calibrate', phone.text('figure eight'));
  await phone.button('Capture').click();
  await visitState('orientation-recorded', phone.button('Now the balcony'));
  await phone.button('Now the balcony').click();
  await phone.set({compass: 'missing'});
  await visitState('orientation-no-sensor', phone.text('has no compass'));
}

async function visitDocumentsStep(phone: Phone, visitState: VisitState) {
  const visitDialog = createDialogVisitor(phone, visitState);
  await visitState('documents-empty', phone.heading('Your documents'));
  await visitDialog('documents-import', phone.button('Import, Cadastral extract'));
  await phone.button('Scan, Cadastral extract').click();
  await visitState('documents-pages', phone.button('Save 2 pages'));
  await closeDialog(phone);
  await visitState('documents-discard-pages', phone.dialog('Discard these pages?'));
  await closeDialog(phone, 'Back');
  await closeDialog(phone, 'Save 2 pages');

  const emptyPdf = {name: 'empty.pdf', mimeType: DOCUMENT_TYPE, buffer: Buffer.alloc(0)};
  await importDocument(phone, 'Energy certificate', emptyPdf);
  await visitState('documents-refused', phone.text('It is empty.'));
  await closeDialog(phone);
  await phone.button('Send later, Energy certificate').click();
  await phone.button(/^Cadastral extract/).click();
  await visitState('documents', phone.button(/^Remove: Cadastral extract/));
  await visitDialog('documents-remove', phone.button(/^Remove: Cadastral extract/));
  await visitDialog('documents-name', phone.button('Another document'));
}

async function visitPhotosStep(phone: Phone, visitState: VisitState) {
  const visitDialog = createDialogVisitor(phone, visitState);
  await visitState('photos-empty', phone.button('Add: Living room'));
  await phone.button('Add: Living room').click();
  await phone.set({camera: 'blocked'});
  await phone.button('Camera, Living room').click();
  await visitState('photos-camera-blocked', phone.button('Open Settings'));

  await phone.set({camera: 'granted'});
  await phone.button('Camera, Living room').click();
  await phone.button('Take a photo').click();
  await visitState('camera', phone.text('1 of 20 photos'));
  await phone.set({hasCamera: false});
  await visitState('camera-unavailable', phone.text('The camera is not available.'));
  await phone.button('Done').click();

  await phone.button('Add: Kitchen').click();
  await phone.pick(phone.button('Gallery, Kitchen'), await drawnJpeg('kitchen'));
  await visitState('photos', phone.button('Kitchen, photo 1'));
  await visitDialog('photos-add-room', phone.button('Add: Other room'));
  await phone.button('Kitchen, photo 1').click();
  await visitState('photos-caption', phone.field(/^Caption/));
  await phone.button('Remove photo').click();
  await visitState('photos-remove', phone.dialog('Remove this photo?'));
  await closeDialog(phone, 'Cancel');
  await closeDialog(phone);

  await phone.button('Options: Kitchen').click();
  await visitState('photos-room-options', phone.button('Rename'));
  await closeDialog(phone, 'Remove');
  await visitState('photos-remove-room', phone.dialog('Remove “Kitchen”?'));
  await closeDialog(phone);
}

async function visitAvailabilityStep(phone: Phone, visitState: VisitState) {
  await visitState('availability-empty', phone.field('Your name'));
  await phone.page
    .getByRole('checkbox', {name: /Morning$/})
    .first()
    .click();
  await phone.field('Your name').fill('Sample Owner');
  await phone.field('Your phone number').fill('621 123 456');
  await phone.page.getByRole('checkbox', {name: /^Someone else/}).click();
  await phone.field('That person’s name').fill('Sample Neighbour');
  await phone.field('That person’s phone number').fill('621 123 457');
  await visitState('availability', phone.field('That person’s name'));
  await createDialogVisitor(phone, visitState)(
    'availability-country',
    phone.button(/^Change the country/).first(),
  );
}

export const wizardFlow: Flow = async ({newAccount, openPhone}, visitState) => {
  const phone = await openPhone(await newAccount('owner'));
  phone.allowError(/ENOSPC/);
  await phone.heading('No file yet').waitFor();
  await startWizard(phone);
  for (const visitStep of [
    visitReasonStep,
    visitPropertyStep,
    visitOrientationStep,
    visitDocumentsStep,
    visitPhotosStep,
    visitAvailabilityStep,
  ]) {
    await visitStep(phone, visitState);
    await phone.button('Next').click();
  }
  await visitState('review', phone.button('Submit'));
};
