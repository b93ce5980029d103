import {newEmail} from '../../e2e/support';
import {addVirtualAuthenticator} from '../../e2e/support/virtualAuthenticator';
import {createDialogVisitor, type Flow} from '../flow';

export const authFlow: Flow = async ({openPhone, mail}, visitState) => {
  const phone = await openPhone(null);
  const visitDialog = createDialogVisitor(phone, visitState);
  await addVirtualAuthenticator(phone.page);
  await visitState('sign-in', phone.button('Send me a code'));
  await visitDialog('language', phone.button(/^Language/));

  await phone.button('Continue with a passkey').click();
  await visitState('sign-in-no-passkey', phone.text('No passkey was used.'));

  await phone.field('E-mail').fill('sample.owner');
  await phone.button('Send me a code').click();
  await visitState('sign-in-invalid', phone.text('Enter an e-mail address'));

  const email = newEmail();
  await phone.field('E-mail').fill(email);
  await phone.set({airplaneMode: true});
  await phone.button('Send me a code').click();
  await visitState('sign-in-offline', phone.text('We cannot reach the server.'));

  await phone.button('How we protect it').click();
  await visitState('privacy-offline', phone.text('could not be loaded'));
  await phone.button('Back').click();

  await phone.set({airplaneMode: false, faults: {verifyCode: {failure: 'code_invalid'}}});
  const code = await mail.codeAfter(email, () => phone.button('Send me a code').click());
  await visitState('code', phone.field('Code'));
  await phone.field('Code').fill(code);
  await visitState('code-wrong', phone.text('This code is wrong'));

  await phone.set({
    faults: {listFiles: {failure: 'unauthenticated'}, refreshSession: {failure: 'session_ended'}},
  });
  await phone.button('Sign in').click();
  await visitState('sign-in-expired', phone.text('Sign in again to carry on'));
};
