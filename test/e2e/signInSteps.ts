import {expect, type Fixtures, type Phone} from './support';

/** Asks for a code on the sign-in screen, and returns the code from the mail. */
export async function requestCode(phone: Phone, mail: Fixtures['mail'], email: string) {
  await phone.field('E-mail').fill(email);
  return mail.codeAfter(email, () => phone.button('Send me a code').click());
}

export async function signInByCode(phone: Phone, mail: Fixtures['mail'], email: string) {
  await phone.field('Code').fill(await requestCode(phone, mail, email));
}

/** Account is a tab for owners, and a button in the Inbox header for experts. */
export function openAccount(phone: Phone) {
  return phone.tab('Account').or(phone.button('Account')).click();
}

export async function signOut(phone: Phone) {
  await openAccount(phone);
  await phone.button('Sign out').click();
  await phone.dialog('Sign out').locator(phone.button('Sign out')).click();
  await expect(phone.field('E-mail')).toBeVisible();
}
