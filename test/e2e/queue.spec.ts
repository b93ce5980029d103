import {getDialogButton, getRow} from './fileSteps';
import {signInByCode, signOut} from './signInSteps';
import {drawnJpeg, expect, newEmail, test, type Client, type Phone} from './support';
import {interceptUploads} from './uploadInterruption';
import {
  FILE_NUMBER,
  consentAndSubmit,
  fillAvailability,
  fillPhotos,
  reachStep,
  receivedFile,
} from './wizardSteps';

const ADDRESS = '12A, Om Bongert';
const FIRST_PHOTO = 'Living room, photo 1';
const SECOND_PHOTO = 'Living room, photo 2';

async function fillDraftWithTwoPhotos(phone: Phone) {
  await reachStep(phone, 'photos');
  await fillPhotos(phone, {'Living room': [await drawnJpeg(), await drawnJpeg('kitchen')]});
  await fillAvailability(phone);
}

async function submitOffline(phone: Phone) {
  await phone.set({airplaneMode: true});
  await consentAndSubmit(phone);
  await expect(phone.text('Queued')).toBeVisible();
}

async function listServerFiles(api: Client) {
  return (await api.call('listFiles', {query: {}})).items;
}

async function expectOneReceivedFile(owner: Phone & {api: Client}, {photoCount = 2} = {}) {
  const file = await receivedFile(owner, owner.api);
  expect(await listServerFiles(owner.api)).toMatchObject([{status: 'received'}]);
  const photoStates = file.rooms.flatMap(room => room.photos).map(photo => photo.state);
  expect(photoStates).toEqual(Array(photoCount).fill('uploaded'));
  return file;
}

test.beforeEach(({owner}) => fillDraftWithTwoPhotos(owner));

test('Acceptance 7: offline submit', async ({owner, mail}) => {
  await submitOffline(owner);
  await owner.button('Back').click();
  await expect(getRow(owner, ADDRESS)).toContainText('Queued');
  expect(await listServerFiles(owner.api)).toEqual([]);

  await owner.set({airplaneMode: false});

  await expect(getRow(owner, ADDRESS)).toContainText('Received');
  const {fileNumber} = await expectOneReceivedFile(owner);
  expect((await mail.waitFor(owner.api.email, /File received/)).subject).toContain(fileNumber);
});

test('Acceptance 7: offline submit, with a reload mid-upload', async ({owner}) => {
  await submitOffline(owner);
  const uploads = await interceptUploads(owner, {requestStage: 'Request', completedCount: 1});
  await owner.set({airplaneMode: false});
  await expect(owner.heading('1 of 2 sent')).toBeVisible();

  await uploads.reload();

  await expectOneReceivedFile(owner);
});

test('an item that failed five times is sent by Retry', async ({owner}) => {
  await owner.set({faults: {uploadMedia: {failure: 'internal'}}});
  await consentAndSubmit(owner);
  // The backoff between the five attempts adds up to 15 s at most.
  await expect(owner.button('Retry all')).toBeVisible({timeout: 60_000});
  await owner.set({faults: {}});

  await owner.button(`Retry: ${FIRST_PHOTO}`).click();
  await expect(owner.heading('1 of 2 sent')).toBeVisible();
  await owner.button(`Retry: ${SECOND_PHOTO}`).click();

  await expectOneReceivedFile(owner);
});

test('a refused item says why, and can be replaced or left out', async ({owner}) => {
  await owner.set({faults: {uploadMedia: {failure: 'media_too_large'}}});
  await consentAndSubmit(owner);
  await expect(owner.text('A photo or document can be 20 MB at most.')).toHaveCount(2);
  await owner.set({faults: {}});

  await owner.pick(owner.button(`Replace: ${FIRST_PHOTO}`), await drawnJpeg('bedroom'));
  await expect(owner.heading('1 of 2 sent')).toBeVisible();
  await owner.button(`Leave out: ${SECOND_PHOTO}`).click();
  await getDialogButton(owner, 'Leave out').click();

  await expectOneReceivedFile(owner, {photoCount: 1});
});

test('a queued file that is taken back stays a draft until it is submitted again', async ({
  owner,
}) => {
  await submitOffline(owner);
  await owner.button('Take back to edit').click();
  await getDialogButton(owner, 'Take back').click();
  await expect(owner.button('Submit')).toBeVisible();

  // The queue deletes the server's draft, which was never created.
  owner.allowError(/404/);
  await owner.set({airplaneMode: false});
  await owner.wake();
  expect(await listServerFiles(owner.api)).toEqual([]);

  await consentAndSubmit(owner);
  await expectOneReceivedFile(owner);
});

test('a second account on the phone neither sees nor sends a queued file', async ({
  owner,
  mail,
}) => {
  await submitOffline(owner);
  await owner.button('Back').click();
  await signOut(owner);
  await owner.set({airplaneMode: false});

  await signInByCode(owner, mail, newEmail());
  await expect(owner.heading('No file yet')).toBeVisible();
  await owner.wake();
  expect(await listServerFiles(owner.api)).toEqual([]);
  await expect(owner.text(FILE_NUMBER)).toBeHidden();

  await signOut(owner);
  await signInByCode(owner, mail, owner.api.email);
  await expectOneReceivedFile(owner);
});
