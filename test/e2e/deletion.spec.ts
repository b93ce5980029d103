import {fetchExpertFile, getDialogButton, openFile} from './fileSteps';
import {expect, test} from './support';

const EXPERT_ACTIONS = [
  'Start the file',
  'Set the appointment',
  'Upload the report',
  'Close the file',
];

test('Acceptance 12: deletion request', async ({owner, expert, newFile}) => {
  const file = await newFile({
    owner: owner.api,
    expert: expert.api,
    status: 'appointment_confirmed',
  });
  await openFile(expert, file);
  await expect(expert.button('Upload the report')).toBeEnabled();

  await openFile(owner, file);
  await owner.button('Request deletion').click();
  await getDialogButton(owner, 'Request deletion').click();

  await expect(owner.text('Deletion requested').first()).toBeVisible();
  await expect(expert.heading('Details withheld')).toBeVisible();
  await expect(expert.text(file.property!.addressLine)).toHaveCount(0);
  for (const action of EXPERT_ACTIONS) {
    await expect(expert.button(action)).toBeDisabled();
  }
  expect(await fetchExpertFile(expert.api, file)).toMatchObject({status: 'deletion_requested'});
});
