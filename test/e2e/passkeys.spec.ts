import {getDialogButton} from './fileSteps';
import {openAccount, signInByCode, signOut} from './signInSteps';
import {expect, newEmail, test, type Phone} from './support';
import {addVirtualAuthenticator} from './support/virtualAuthenticator';

async function openPasskeys(phone: Phone) {
  await openAccount(phone);
  await phone.button(/^Passkeys/).click();
}

test('the passkey offered after a first sign-in opens the account next time', async ({
  openPhone,
  mail,
}) => {
  const phone = await openPhone(null);
  const authenticator = await addVirtualAuthenticator(phone.page);
  const email = newEmail();
  await signInByCode(phone, mail, email);
  await phone.button('Add a passkey').click();
  await expect(phone.text('Passkey added.')).toBeVisible();
  expect(await authenticator.listCredentials()).toMatchObject([{isResidentCredential: true}]);
  await mail.waitFor(email, /passkey/i);

  await signOut(phone);
  await phone.button('Continue with a passkey').click();
  await openPasskeys(phone);
  await expect(phone.text(/^Last used: /)).toBeVisible();
});

test('a removed passkey no longer signs in, and a code is sent instead', async ({owner, mail}) => {
  const {email} = owner.api;
  owner.allowError(/passkey\/verify/);
  await addVirtualAuthenticator(owner.page);
  await openPasskeys(owner);
  await owner.button('Add a passkey').click();
  await owner.button(/^Remove: Added on/).click();
  await getDialogButton(owner, 'Remove').click();
  await expect(owner.heading('No passkey yet')).toBeVisible();
  await owner.button('Back').click();
  await signOut(owner);

  await owner.field('E-mail').fill(email);
  const code = await mail.codeAfter(email, () => owner.button('Continue with a passkey').click());
  await expect(owner.text('No passkey was used, so we sent you a code.')).toBeVisible();
  await owner.field('Code').fill(code);
  await expect(owner.heading('My files')).toBeVisible();
});

test('with no passkey and no e-mail, sign-in asks for the e-mail without an error', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await addVirtualAuthenticator(phone.page);
  await phone.button('Continue with a passkey').click();
  await expect(phone.text('Enter your e-mail and ask for a code instead.')).toBeVisible();
  await expect(phone.field('E-mail')).toBeFocused();
  await expect(phone.page.getByRole('alert')).toBeHidden();
});

test('a declined passkey offer does not return', async ({owner}) => {
  await owner.button('Not now').click();
  await expect(owner.button('Not now')).toBeHidden();
  await owner.launch();
  // The offer needs the passkey list, so its absence counts only once that has loaded.
  await openPasskeys(owner);
  await expect(owner.heading('No passkey yet')).toBeVisible();
  await owner.button('Back').click();
  await owner.tab('My files').click();
  await expect(owner.heading('No file yet')).toBeVisible();
  await expect(owner.button('Not now')).toBeHidden();
});
