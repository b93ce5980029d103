import {readFile} from 'node:fs/promises';
import {signIn} from '../../dev/samples/client';
import {getDialogButton} from './fileSteps';
import {openAccount, signInByCode, signOut} from './signInSteps';
import {expect, test} from './support';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A ZIP stores its entry names uncompressed. */
function expectZipEntry(archive: Buffer, entryName: string) {
  expect(archive.toString('latin1', 0, ZIP_SIGNATURE.length)).toBe(ZIP_SIGNATURE);
  expect(archive.includes(entryName), `entry ${entryName}`).toBe(true);
}

test('name and phone are saved, the phone in E.164', async ({owner}) => {
  await openAccount(owner);
  await owner.button(/^Name and phone/).click();
  await owner.field('Name').fill(' Sample Owner ');
  await owner.field('Phone').fill('00352 621-123-456');
  await owner.button('Save').click();
  await expect(owner.button(/^Name and phone/)).toContainText('Sample Owner +352 621 123 456');
  expect(await owner.api.call('getAccount', {})).toMatchObject({
    name: 'Sample Owner',
    phone: '+352621123456',
  });
});

test('a failed save is shown and keeps the typed details', async ({owner}) => {
  await openAccount(owner);
  await owner.button(/^Name and phone/).click();
  await owner.field('Name').fill('Sample Owner');
  await owner.set({airplaneMode: true});
  await owner.button('Save').click();
  await expect(owner.page.getByRole('alert')).toContainText('We cannot reach the server.');
  await expect(owner.field('Name')).toHaveValue('Sample Owner');
});

test('Download my data saves a ZIP of the submitted files', async ({owner, newFile}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openAccount(owner);
  await owner.button('Download my data').click();
  const [download] = await Promise.all([
    owner.page.waitForEvent('download'),
    owner.button('Save on this device').click(),
  ]);
  expect(download.suggestedFilename()).toBe('heemfolio.zip');
  expectZipEntry(await readFile(await download.path()), file.fileNumber!);
});

test('Download my data mails a link to the ZIP', async ({owner, newFile, mail, request}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openAccount(owner);
  await owner.button('Download my data').click();
  await owner.button('E-mail me a link').click();
  const linkPattern = /http:\/\/localhost\S+/;
  const {text} = await mail.waitFor(owner.api.email, linkPattern);
  const response = await request.post(linkPattern.exec(text)![0]);
  expectZipEntry(await response.body(), file.fileNumber!);
});

test('signing out ends the session on the phone and on the server', async ({owner}) => {
  const response = owner.page.waitForResponse('**/auth/sign-out');
  await signOut(owner);
  await response;
  await expect(owner.api.call('getAccount', {})).rejects.toMatchObject({status: 401});
  await owner.launch();
  await expect(owner.field('E-mail')).toBeVisible();
});

test('signing out everywhere returns another phone to sign-in', async ({
  owner,
  openPhone,
  server,
}) => {
  const otherPhone = await openPhone(await signIn(server.connection, owner.api.email));
  [owner, otherPhone].forEach(phone => phone.allowError(/401/));
  await expect(otherPhone.heading('No file yet')).toBeVisible();
  await openAccount(owner);
  await owner.button('Sign out').click();
  await owner.button('Sign out everywhere').click();
  await expect(owner.field('E-mail')).toBeVisible();
  await expect(owner.text('Your sign-in has ended.')).toBeHidden();
  await otherPhone.wake();
  await expect(otherPhone.text('Your sign-in has ended.')).toBeVisible();
});

test('after deleting the account, its e-mail starts an empty one', async ({
  owner,
  newFile,
  mail,
}) => {
  owner.allowError(/401/);
  await newFile({owner: owner.api, status: 'received'});
  await openAccount(owner);
  await owner.button('Delete account').click();
  await getDialogButton(owner, 'Delete my account').click();
  await expect(owner.text('Your account is closed.')).toBeVisible();
  await expect(owner.api.call('getAccount', {})).rejects.toMatchObject({status: 401});

  await signInByCode(owner, mail, owner.api.email);
  await expect(owner.heading('No file yet')).toBeVisible();
});
