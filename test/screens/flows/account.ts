import {SAMPLE_ACCOUNTS} from '../../../dev/samples/accounts';
import {addVirtualAuthenticator} from '../../e2e/support/virtualAuthenticator';
import {startWizard} from '../../e2e/wizardSteps';
import {
  closeDialog,
  createDialogVisitor,
  NEVER_ANSWERS,
  visitQueryStates,
  type Flow,
} from '../flow';

export const accountFlow: Flow = async ({newAccount, openPhone}, visitState) => {
  const {email: _email, ...details} = SAMPLE_ACCOUNTS.owner;
  const phone = await openPhone(await newAccount('owner', details), {
    conditions: {faults: {listPasskeys: NEVER_ANSWERS}},
  });
  const visitDialog = createDialogVisitor(phone, visitState);
  await addVirtualAuthenticator(phone.page);
  await phone.tab('Account').click();

  await visitQueryStates(phone, visitState, {
    name: 'passkeys',
    call: 'listPasskeys',
    openScreen: () => phone.button(/^Passkeys/).click(),
  });
  await visitState('passkeys-empty', phone.heading('No passkey yet'));
  await phone.button('Add a passkey').click();
  await visitState('passkeys', phone.text('Not used yet'));
  await visitDialog('passkeys-remove', phone.button(/^Remove/));
  await phone.button('Back').click();

  await visitState('overview', phone.heading('Account'));
  await visitDialog('download', phone.button('Download my data'));
  await visitDialog('sign-out', phone.button('Sign out'));
  await visitDialog('delete', phone.button('Delete account'));

  await phone.button('Privacy notice').click();
  await visitState('privacy', phone.text('Responsible for your data'));
  await phone.button('Back').click();

  await phone.button(/^Name and phone/).click();
  await visitState('details', phone.field('Name'));
  await phone.field('Phone').fill('12');
  await phone.button('Save').click();
  await visitState('details-invalid', phone.text('Check the number'));
  await phone.button('Back').click();
  await visitState('details-discard', phone.dialog('Leave without saving?'));
  await closeDialog(phone, 'Discard changes');

  await startWizard(phone);
  await phone.radio('Inheritance').click();
  await phone.button('Close and continue later').click();
  await phone.tab('Account').click();
  await visitDialog('sign-out-unsent', phone.button('Sign out'));
};
