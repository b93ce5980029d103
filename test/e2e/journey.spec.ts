import {openFile} from './fileSteps';
import {signInByCode} from './signInSteps';
import {drawnJpeg, drawnPdf, expect, newEmail, test, type Phone} from './support';
import * as wizard from './wizardSteps';

function getPdfPage({page}: Phone, text: string) {
  return page.getByRole('img', {name: new RegExp(`^PDF page 1 .*${text}`, 'i')});
}

/** Opens the photo and the document that the owner submitted, and checks that both are drawn. */
async function expectSubmittedMedia(phone: Phone) {
  await phone.button('Living room, photo 1').click();
  const images = phone.page.getByRole('dialog').locator('img');
  await expect
    .poll(() =>
      images.evaluateAll((all: HTMLImageElement[]) => all.map(image => image.naturalWidth)),
    )
    .toContain(2_048);
  await phone.button('Close').click();
  await phone.button(/^Cadastral extract/).click();
  await expect(getPdfPage(phone, 'cadastral')).toBeVisible();
  await phone.button('Back').click();
}

async function expectReport(phone: Phone) {
  await phone.button('View report').click();
  await expect(getPdfPage(phone, 'Valuation report')).toBeVisible();
  await phone.button('Back').click();
}

test('an owner submits a file, an expert delivers the report, and both outlive a server restart', async ({
  openPhone,
  mail,
  server,
}) => {
  test.slow();
  const [ownerEmail, expertEmail] = [newEmail('owner'), newEmail('expert')];
  await server.addExpert(expertEmail);
  const owner = await openPhone(null);
  const expert = await openPhone(null);

  const fileNumber = await test.step('the owner submits a file', async () => {
    await signInByCode(owner, mail, ownerEmail);
    await owner.button('Start').click();
    await wizard.fillReason(owner);
    await wizard.fillProperty(owner);
    await wizard.fillOrientation(owner);
    await wizard.fillDocuments(owner, {'Cadastral extract': await drawnPdf()});
    await wizard.fillPhotos(owner, {'Living room': await drawnJpeg('livingRoom', {width: 3_000})});
    await wizard.fillAvailability(owner);
    await wizard.consentAndSubmit(owner);
    await expect(owner.text('Your file has arrived')).toBeVisible();
    return owner.text(wizard.FILE_NUMBER).innerText();
  });

  await test.step('the expert reads it, confirms a visit and publishes the report', async () => {
    await signInByCode(expert, mail, expertEmail);
    await openFile(expert, {fileNumber});
    await expectSubmittedMedia(expert);
    await expert.button('Start the file').click();
    await expert.button('Set the appointment').click();
    await expert.radio('09:30').click();
    await expert.button('Confirm').click();
    await expect(owner.text(/, 09:30$/).first()).toBeVisible();
    await expert.pick(expert.button('Upload the report'), await drawnPdf('report'));
    await expert.button('Publish to the owner').click();
    await expect(expert.button('Close the file')).toBeVisible();
    await expert.page.close();
  });

  await test.step('the owner reads the report', async () => {
    await expectReport(owner);
    await owner.page.close();
  });

  await test.step('after a server restart, a new phone finds everything', async () => {
    await server.restart();
    const newPhone = await openPhone(null);
    await signInByCode(newPhone, mail, ownerEmail);
    await openFile(newPhone, {fileNumber});
    await expectReport(newPhone);
    await newPhone.button(/^What you sent/).click();
    await expectSubmittedMedia(newPhone);
  });
});
