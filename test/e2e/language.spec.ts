import {pt} from '../../src/i18n/locales/pt';
import {getRow} from './fileSteps';
import {openAccount} from './signInSteps';
import {expect, test, type Phone} from './support';

async function choosePortuguese(phone: Phone) {
  await openAccount(phone);
  await phone.button(/^Language/).click();
  await phone.radio('Português').click();
  await expect(phone.heading('Conta')).toBeVisible();
}

test('Acceptance 11: language switch', async ({newAccount, newFile, openPhone}) => {
  const owner = await newAccount('owner');
  const file = await newFile({owner, status: 'appointment_confirmed'});
  const phone = await openPhone(owner);
  await expect(getRow(phone, file.fileNumber!)).toContainText('Appointment confirmed');
  await choosePortuguese(phone);

  await phone.tab(pt.common.tab.myFiles).click();
  await expect(getRow(phone, file.fileNumber!)).toContainText(
    pt.terms.status.appointment_confirmed,
  );
  await getRow(phone, file.fileNumber!).click();
  await expect(phone.button(pt.owner.calendar.add)).toBeVisible();
  await expect(phone.text(pt.terms.docType.energy_certificate)).toBeVisible();
  await getRow(phone, pt.owner.sent.title).click();
  await expect(phone.text(pt.terms.field.floorArea)).toBeVisible();
  await phone.button(pt.common.back).click();
  await phone.button(pt.common.back).click();

  await phone.tab(pt.common.tab.newFile).click();
  await phone.radio(pt.terms.reason.inheritance).click();
  await phone.button(pt.common.next).click();
  await expect(phone.heading(pt.property.title)).toBeVisible();
});

test('a language chosen offline survives a restart and then reaches the server', async ({
  owner,
}) => {
  await owner.set({airplaneMode: true});
  await choosePortuguese(owner);
  await owner.launch();
  await expect(owner.tab('Conta')).toBeVisible();
  await owner.set({airplaneMode: false});
  await expect.poll(() => owner.api.call('getAccount', {})).toMatchObject({language: 'pt'});
});
