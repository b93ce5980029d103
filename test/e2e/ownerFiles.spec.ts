import {fetchExpertFile, getRow, openFile} from './fileSteps';
import {signInByCode} from './signInSteps';
import {readUnsentInput} from './storedDrafts';
import {drawnPdf, expect, newEmail, test, type Phone} from './support';
import {interceptUploads} from './uploadInterruption';

const CERTIFICATE = 'Energy certificate';

async function scanCertificate(phone: Phone) {
  await phone.button(`Add now: ${CERTIFICATE}`).click();
  await phone.button(/^Scan with the camera/).click();
  await phone.button('Save 2 pages').click();
}

async function expectCertificateUploaded(phone: Phone) {
  await phone.button(/^What you sent/).click();
  await expect(getRow(phone, CERTIFICATE)).toContainText('Uploaded');
}

test('Acceptance 1: empty start', async ({openPhone, mail}) => {
  const phone = await openPhone(null);
  await signInByCode(phone, mail, newEmail());

  await expect(phone.heading('My files')).toBeVisible();
  await expect(phone.heading('No file yet')).toBeVisible();
  await phone.button('Start').click();
  await expect(phone.radio('Inheritance')).toBeVisible();
});

test('Acceptance 8: late upload', async ({owner, expert, newFile, mail}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'received'});
  await Promise.all([openFile(owner, file), openFile(expert, file)]);
  await expect(expert.text('The owner will send it later')).toBeVisible();

  await scanCertificate(owner);

  await expect(owner.text(`Uploaded and added to your file: ${CERTIFICATE}`)).toBeVisible();
  await expectCertificateUploaded(owner);
  await getRow(expert, CERTIFICATE).click();
  await expect(expert.text('Page 1 of 2')).toBeVisible();
  expect((await mail.waitFor(expert.api.email, /New document/)).subject).toContain(file.fileNumber);
});

test('Acceptance 8: late upload, with a reload mid-upload', async ({owner, expert, newFile}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'received'});
  await Promise.all([openFile(owner, file), openFile(expert, file)]);
  const uploads = await interceptUploads(owner, {requestStage: 'Request'});
  await scanCertificate(owner);
  await expect(owner.text('Uploading')).toBeVisible();

  await uploads.reload();

  await openFile(owner, file);
  await expectCertificateUploaded(owner);
  await expect(getRow(expert, CERTIFICATE)).toContainText('2 pages');
});

test('an upload whose acknowledgement is lost in a reload is stored once', async ({
  owner,
  newAccount,
  newFile,
}) => {
  const expert = await newAccount('expert');
  const file = await newFile({owner: owner.api, expert, status: 'received'});
  await openFile(owner, file);
  const uploads = await interceptUploads(owner, {requestStage: 'Response'});
  await scanCertificate(owner);

  await uploads.reload();

  await expect.poll(async () => (await owner.listStoredFiles()).join()).not.toContain('/outbox/');
  const {documents, version} = await fetchExpertFile(expert, file);
  expect(documents.map(({state}) => state)).toEqual(['uploaded', 'uploaded']);
  expect(version).toBe(file.version + 1);
});

test('an unsaved late scan is resumed after the app is killed', async ({owner, newFile}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openFile(owner, file);
  await owner.button(`Add now: ${CERTIFICATE}`).click();
  await owner.button(/^Scan with the camera/).click();
  await expect.poll(async () => (await readUnsentInput(owner, file))?.scan?.pages.length).toBe(2);

  await owner.launch();

  await getRow(owner, file.fileNumber!).click();
  await owner.button('Save 2 pages').click();
  await expect(owner.text(`Uploaded and added to your file: ${CERTIFICATE}`)).toBeVisible();
  await expect(owner.button(`Add now: ${CERTIFICATE}`)).toBeHidden();
});

test('an unsent message is restored after leaving it and killing the app', async ({
  owner,
  newFile,
}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openFile(owner, file);
  await owner.button('Messages').click();
  await owner.field('Your message').fill('Unsent text');
  await owner.button('Back').click();
  await expect.poll(() => readUnsentInput(owner, file)).toBeDefined();

  await owner.launch();

  await openFile(owner, file);
  await owner.button('Messages').click();
  await expect(owner.field('Your message')).toHaveValue('Unsent text');
});

test('every PDF chosen for a pending document is uploaded', async ({owner, newFile}) => {
  await openFile(owner, await newFile({owner: owner.api, status: 'received'}));
  await owner.button(`Add now: ${CERTIFICATE}`).click();
  const pdfs = [await drawnPdf('energy_certificate'), await drawnPdf('plans')];
  await owner.pick(owner.button(/^Choose a file/), pdfs);

  await expect(owner.button(/^What you sent/)).toContainText('3 documents');
});

test('a file and its opened report can be read offline after a restart', async ({
  owner,
  newFile,
}) => {
  const file = await newFile({owner: owner.api, status: 'report_ready'});
  await openFile(owner, file);
  await owner.button('View report').click();
  await expect(owner.text('Page 1 of 2')).toBeVisible();

  await owner.set({airplaneMode: true});
  await owner.launch();

  await openFile(owner, file);
  await expect(owner.text('You are offline.')).toBeVisible();
  await owner.button('View report').click();
  await expect(owner.text('Page 1 of 2')).toBeVisible();
});

test('the cover that large text hides is not downloaded', async ({owner, newFile}) => {
  await owner.set({textScale: 2});
  await openFile(owner, await newFile({owner: owner.api, status: 'received'}));
  await expect(owner.text('Your file has arrived')).toBeVisible();
  expect(await owner.listStoredFiles()).toEqual([]);

  await owner.set({textScale: 1});
  await expect.poll(() => owner.listStoredFiles()).toHaveLength(1);
});
