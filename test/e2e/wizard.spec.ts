import {openSampleDraft, readStoredSection, reopenDraft} from './storedDrafts';
import {drawnJpeg, drawnPdf, expect, test} from './support';
import * as wizard from './wizardSteps';

test('Acceptance 6: missing document', async ({owner}) => {
  await wizard.reachStep(owner, 'documents');
  await wizard.fillDocuments(owner, {
    'Cadastral extract': await drawnPdf(),
    'Energy certificate': 'later',
    Plans: await drawnPdf('plans'),
    'Notarial deed': await drawnPdf('notarial_deed'),
  });
  await wizard.fillPhotos(owner);
  await wizard.fillAvailability(owner);
  await expect(owner.text('Missing: Energy certificate.')).toBeVisible();
  await expect(wizard.getConsentCheckbox(owner)).not.toBeChecked();
  await expect(owner.button('Submit')).toBeDisabled();
  await wizard.consentAndSubmit(owner);

  const {documents} = await wizard.receivedFile(owner, owner.api);
  expect(documents.filter(each => each.state !== 'uploaded')).toMatchObject([
    {docType: 'energy_certificate', state: 'pending_later'},
  ]);
  await expect(owner.button(/^Add now/)).toHaveAccessibleName(/Energy certificate/);
});

test('land needs no energy certificate and no rooms, only its plot', async ({owner}) => {
  await wizard.reachStep(owner, 'property');
  await wizard.fillProperty(owner, 'Land');
  await wizard.fillOrientation(owner);
  await expect(owner.button(/^Notarial deed/)).toBeVisible();
  await expect(owner.text('Energy certificate')).toBeHidden();
  await wizard.next(owner);
  await expect(owner.button('Next')).toBeDisabled();
  await owner.pick(owner.button('Gallery, Plot'), await drawnJpeg());
  await wizard.next(owner);
  await wizard.fillAvailability(owner);

  await owner.button(/^Inheritance/).click();
  await owner.button(/^Dates and tenants/).click();
  await owner.field('Date of death (optional)').fill('31.11.2026');
  await expect(owner.button('To the summary')).toBeDisabled();
  await owner.field('Date of death (optional)').fill('4.11.2026');
  await owner.button('To the summary').click();
  await expect(owner.text('Value on 4 November 2026')).toBeVisible();

  await owner.button(/^1 half-day/).click();
  await owner.field('Your phone number').fill('514 555 0123');
  await owner.button(/^Change the country/).click();
  await owner.field('Search all countries').fill('cana');
  await wizard.choose(owner, 'Canada +1');
  await expect(owner.text('+1 514 555 0123 · Canada')).toBeVisible();
  await owner.page.getByRole('checkbox', {name: /^Someone else/}).click();
  await owner.field('That person’s name').fill('Sample Neighbour');
  await owner.field('That person’s phone number').fill('00352 621123456');
  await owner.button('To the summary').click();
  await wizard.consentAndSubmit(owner);

  expect(await wizard.receivedFile(owner, owner.api)).toMatchObject({
    valuationDate: '2026-11-04',
    property: {type: 'land', landArea: 625, floorArea: null},
    rooms: [{roomType: 'plot', photos: [{state: 'uploaded'}]}],
    documents: ['cadastral_extract', 'plans', 'notarial_deed'].map(docType => ({
      docType,
      state: 'pending_later',
    })),
    contact: {phone: '+15145550123', keyHolder: {name: 'Sample Neighbour', phone: '+352621123456'}},
  });
});

test('with the camera refused, documents and photos are imported instead', async ({owner}) => {
  await owner.set({camera: 'denied'});
  await wizard.reachStep(owner, 'documents');
  await owner.button('Scan, Cadastral extract').click();
  await expect(owner.text('The camera was not allowed')).toBeVisible();
  const empty = {name: 'empty.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0)};
  await owner.pick(owner.button(/^Choose a file/), [await drawnJpeg(), empty]);
  await expect(owner.text(/empty\.pdf\s+It is empty/)).toBeVisible();
  await owner.button('Save 1 page').click();
  await wizard.next(owner);

  await owner.set({camera: 'blocked'});
  await owner.button('Add: Kitchen').click();
  await owner.button('Camera, Kitchen').click();
  await owner.button('Open Settings').click();
  expect((await owner.state()).openedLinks).toHaveLength(1);
  const broken = {name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture')};
  await owner.pick(owner.button('Gallery, Kitchen'), [broken, await drawnJpeg()]);
  await expect(owner.text(/broken\.jpg\s+The picture cannot be read/)).toBeVisible();
  await wizard.next(owner);
  await wizard.fillAvailability(owner);
  await wizard.consentAndSubmit(owner);

  const {documents, rooms} = await wizard.receivedFile(owner, owner.api);
  expect(documents[0]).toMatchObject({docType: 'cadastral_extract', state: 'uploaded', pages: 1});
  expect(rooms).toMatchObject([{name: 'Kitchen', photos: [{state: 'uploaded'}]}]);
});

test('the whole wizard works offline, scans and camera included', async ({owner}) => {
  await owner.set({airplaneMode: true});
  await wizard.reachStep(owner, 'documents');
  await owner.button('Scan, Cadastral extract').click();
  await owner.button('Save 2 pages').click();
  await wizard.next(owner);

  await wizard.addRoom(owner, 'Kitchen', await drawnJpeg());
  await owner.button('Add: Bedroom').click();
  await owner.button('Camera, Bedroom').click();
  for (const taken of [1, 2, 3]) {
    await owner.button('Take a photo').click();
    await expect(owner.text(`${taken} of 20 photos`)).toBeVisible();
  }
  await owner.button('Done').click();
  await owner.button('Bedroom, photo 3').click();
  await owner.button('Remove photo').click();
  await owner.button('Remove').click();
  await owner.field('Caption (optional)').fill('Damp by the window');
  await expect(owner.button('Close')).toHaveCount(1);
  await owner.button('Close').click();
  await wizard.next(owner);
  await wizard.fillAvailability(owner);
  await expect(owner.text('You are offline')).toBeVisible();
  await wizard.consentAndSubmit(owner);
  await expect(owner.text('Queued').first()).toBeVisible();

  await owner.set({airplaneMode: false});
  const {documents, rooms} = await wizard.receivedFile(owner, owner.api);
  expect(documents[0]).toMatchObject({state: 'uploaded', pages: 2});
  expect(rooms).toMatchObject([
    {name: 'Kitchen'},
    {name: 'Bedroom', photos: [{caption: null, width: 2_048}, {caption: 'Damp by the window'}]},
  ]);
});

test('only address look-ups leave the phone before Submit', async ({owner}) => {
  const requests: string[] = [];
  owner.page.on('request', request => {
    const {protocol, pathname, search} = new URL(request.url());
    if (protocol.startsWith('http') && !pathname.startsWith('/preview/')) {
      requests.push(`${request.method()} ${pathname}${search}`);
    }
  });
  // These concern the account, and are also sent when there is no draft.
  const accountRequest =
    /^(GET \/(me|files|firm|notifications|me\/passkeys)(\?|$)|POST \/devices$)/;
  const listDraftRequests = () =>
    requests.filter(line => !accountRequest.test(line) && !line.startsWith('GET /addresses'));

  await wizard.reachStep(owner, 'documents');
  await wizard.fillDocuments(owner, {Plans: await drawnPdf('plans')});
  await wizard.fillPhotos(owner);
  await wizard.fillAvailability(owner);
  await wizard.getConsentCheckbox(owner).click();
  expect(listDraftRequests()).toEqual([]);

  await owner.button('Submit').click();
  await wizard.receivedFile(owner, owner.api);
  expect(listDraftRequests()).toContainEqual(expect.stringMatching(/^POST \/files\/.*\/media/));
});

test('a failed save is shown until Retry succeeds', async ({owner}) => {
  await openSampleDraft(owner, {step: 'reason'});
  await owner.set({diskFull: true});
  await owner.radio('Bank financing').click();
  await expect(owner.text(/^Not saved$/)).toBeVisible();
  await expect(owner.text('Saved on this phone')).toBeHidden();

  await owner.set({diskFull: false});
  await owner.button('Retry').click();
  await expect(owner.text('Saved on this phone')).toBeVisible();
  expect(await readStoredSection(owner, 'situation')).toMatchObject({reason: 'financing'});
});

test('a draft resumes at its step after the app is killed', async ({owner}) => {
  await openSampleDraft(owner, {step: 'photos'});
  await wizard.next(owner);
  await expect.poll(() => readStoredSection(owner, 'step')).toBe('availability');
  await owner.launch();
  await reopenDraft(owner);
  await expect(owner.heading('When can we visit?')).toBeVisible();
});

test('deleting a draft deletes its media', async ({owner}) => {
  await openSampleDraft(owner, {step: 'documents', rooms: []});
  await wizard.fillDocuments(owner, {Plans: await drawnPdf('plans')});
  await wizard.fillPhotos(owner);
  expect(await owner.listStoredFiles()).toHaveLength(3);

  await owner.button('Delete draft').click();
  await owner.button('Delete').click();
  await expect(owner.text('No file yet')).toBeVisible();
  await expect.poll(() => owner.listStoredFiles()).toEqual([]);
});
