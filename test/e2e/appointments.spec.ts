import {DAY_MS, luxembourgInstant, type OwnerFile} from '@heemfolio/contract';
import {getDialogButton, getRow, openFile, waitForNotification} from './fileSteps';
import {expect, test} from './support';

/** `time` on the morning that `file` offers first. */
function getFirstSlotTime(file: OwnerFile, time: string) {
  return luxembourgInstant(file.slots[0]!.date, time);
}

test('Acceptance 9: appointment', async ({owner, expert, newFile, mail}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openFile(expert, file);
  await expert.button('Start the file').click();
  await expert.button('Set the appointment').click();
  await expert.radio('10:00').click();
  await expert.button('Confirm').click();

  await waitForNotification(owner, 'Appointment confirmed');
  await owner.tapLatestNotification();
  await expect(owner.text('Appointment confirmed').first()).toBeVisible();
  await owner.button('Add to calendar').click();

  await expect
    .poll(async () => (await owner.state()).calendarEvents)
    .toMatchObject([
      {
        startsAt: getFirstSlotTime(file, '10:00').toISOString(),
        endsAt: getFirstSlotTime(file, '11:00').toISOString(),
      },
    ]);
  const {text} = await mail.waitFor(owner.api.email, /Appointment confirmed/);
  expect(text).toContain('10:00');
});

test('moving a visit updates the calendar event', async ({owner, expert, newFile}) => {
  const file = await newFile({
    owner: owner.api,
    expert: expert.api,
    status: 'appointment_confirmed',
  });
  await openFile(owner, file);
  await owner.button('Add to calendar').click();
  await expect.poll(async () => (await owner.state()).calendarEvents).toHaveLength(1);

  await openFile(expert, file);
  await expert.button('Move the visit').click();
  await expert.radio('11:00').click();
  await expert.button('Confirm').click();

  await expect
    .poll(async () => (await owner.state()).calendarEvents)
    .toMatchObject([{startsAt: getFirstSlotTime(file, '11:00').toISOString()}]);
});

test('a proposal becomes the visit when the owner accepts it', async ({owner, expert, newFile}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'in_progress'});
  await openFile(owner, file);
  await openFile(expert, file);
  await expert.button('Set the appointment').click();
  await expert.radio('Another day or time').click();
  await expert.radio('17:15').click();
  await expect(expert.text('The owner did not offer this time.')).toBeVisible();
  await expert.button('Propose').click();
  await expect(expert.text('Proposed time')).toBeVisible();

  await owner.button('Accept this time').click();

  await expect(expert.text('Owner confirmed')).toBeVisible();
  await expect(expert.button('Upload the report')).toBeVisible();
});

test('both sides read "New time needed" after a cancellation', async ({owner, expert, newFile}) => {
  const file = await newFile({
    owner: owner.api,
    expert: expert.api,
    status: 'appointment_confirmed',
  });
  await openFile(expert, file);
  await expert.button('Cancel the visit').click();
  await getDialogButton(expert, 'Cancel the visit').click();

  await expect(expert.text('New time needed')).toBeVisible();
  await expect(getRow(owner, file.fileNumber!)).toContainText('New time needed');
});

test('other visits and proposals disable their start times', async ({
  expert,
  newAccount,
  newFile,
}) => {
  const accounts = {owner: await newAccount('owner'), expert: expert.api};
  const file = await newFile({...accounts, status: 'in_progress'});
  await newFile({
    ...accounts,
    status: 'appointment_confirmed',
    visitAt: getFirstSlotTime(file, '08:00'),
  });
  const proposedFile = await newFile({...accounts, status: 'in_progress'});
  await expert.api.call('bookVisit', {
    params: {id: proposedFile.id},
    body: {
      id: crypto.randomUUID(),
      startsAt: getFirstSlotTime(file, '11:00').toISOString(),
      durationMin: 60,
      proposal: true,
    },
  });
  await openFile(expert, file);
  await expert.button('Set the appointment').click();

  await expect(expert.text('08:00 – 09:00')).toBeVisible();
  await expect(expert.text('11:00 – 12:00')).toBeVisible();
  await expect(expert.radio('08:30')).toBeDisabled();
  await expect(expert.radio('10:00')).toBeEnabled();
  await expect(expert.radio('10:30')).toBeDisabled();
});

test('the calendar opens the file of a visit offline', async ({newAccount, newFile, openPhone}) => {
  const accounts = {owner: await newAccount('owner'), expert: await newAccount('expert')};
  const visitAt = new Date(Date.now() + DAY_MS);
  const file = await newFile({...accounts, status: 'appointment_confirmed', visitAt});
  const expert = await openPhone(accounts.expert);
  const {mediaRef} = file.documents.find(({docType}) => docType === 'cadastral_extract')!;
  await expect
    .poll(() => expert.listStoredFiles())
    .toContainEqual(expect.stringContaining(mediaRef!));

  await expert.set({airplaneMode: true});
  await expert.launch();
  await expert.tab('Calendar').click();
  await getRow(expert, 'No answer yet').click();
  await getRow(expert, 'Cadastral extract').click();

  await expect(expert.text('Page 1 of 1')).toBeVisible();
});
