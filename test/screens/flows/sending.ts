import {consentAndSubmit, reachStep} from '../../e2e/wizardSteps';
import {createDialogVisitor, NEVER_ANSWERS, type Flow} from '../flow';

export const sendingFlow: Flow = async ({newAccount, openPhone}, visitState) => {
  const phone = await openPhone(await newAccount('owner'));
  const visitDialog = createDialogVisitor(phone, visitState);
  await reachStep(phone, 'review');
  await phone.button('Close and continue later').click();
  await visitState('my-files-draft', phone.button(/Step 7 of 7/));

  await phone.button(/Step 7 of 7/).click();
  await phone.set({airplaneMode: true});
  await visitState('review-offline', phone.text('You can still submit'));
  await consentAndSubmit(phone);
  await visitState('queued', phone.button('Take back to edit'));
  await visitDialog('take-back', phone.button('Take back to edit'));
  await phone.button('Back').click();
  await visitState('my-files-queued', phone.button(/Queued/));

  await phone.button(/Queued/).click();
  await phone.set({airplaneMode: false, faults: {uploadMedia: {failure: 'media_too_large'}}});
  await visitState('failed', phone.text('needs your attention'));

  await phone.set({faults: {uploadMedia: NEVER_ANSWERS}});
  await phone
    .button(/^Retry/)
    .first()
    .click();
  await visitState('uploading', phone.text('Uploading'));
};
