import {getDialogButton, openFile} from './fileSteps';
import {drawnPdf, expect, test} from './support';

test('Acceptance 10: report', async ({owner, expert, newFile, mail}) => {
  const file = await newFile({
    owner: owner.api,
    expert: expert.api,
    status: 'appointment_confirmed',
  });
  await openFile(expert, file);
  await expert.pick(expert.button('Upload the report'), await drawnPdf('report'));
  await expect(expert.text(file.contact!.name)).toBeVisible();
  await expect(expert.text('Page 1 of 2')).toBeVisible();
  await expert.button('Publish to the owner').click();

  await expect(owner.text('Report ready')).toBeVisible();
  await openFile(owner, file);
  await owner.button('View report').click();

  await expect(owner.text('Page 1 of 2')).toBeVisible();
  const {subject} = await mail.waitFor(owner.api.email, /Report ready/);
  expect(subject).toContain(file.fileNumber);
});

test('a replaced report is also replaced in the owner’s open viewer', async ({
  owner,
  expert,
  newFile,
}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'report_ready'});
  // The running app may have prefetched the file before `newFile` published its report.
  await expert.launch();
  await openFile(owner, file);
  await owner.button('View report').click();
  await expect(owner.text('Page 1 of 2')).toBeVisible();

  await openFile(expert, file);
  await expert.pick(expert.button('Replace the report'), await drawnPdf('plans'));
  await expert.button('Publish in place of the old one').click();

  await expect(owner.text('Page 1 of 1')).toBeVisible();
});

test('the report stays readable after the file is closed', async ({owner, expert, newFile}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'report_ready'});
  // The running app may have prefetched the file before `newFile` published its report.
  await expert.launch();
  await openFile(expert, file);
  await expert.button('Close the file').click();
  await getDialogButton(expert, 'Close the file').click();

  await expect(owner.text('Closed')).toBeVisible();
  await openFile(owner, file);
  await owner.button('View report').click();
  await expect(owner.text('Page 1 of 2')).toBeVisible();
});
