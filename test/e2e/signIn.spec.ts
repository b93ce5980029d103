import {RATE_LIMITS} from '../../server/src/auth/rateLimits';
import {openAccount, requestCode} from './signInSteps';
import {expect, newEmail, test} from './support';

const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

test('a wrong code is refused, and typing on enters a new one', async ({openPhone, mail}) => {
  const phone = await openPhone(null);
  phone.allowError(/otp\/verify/);
  const code = await requestCode(phone, mail, newEmail());
  await expect(phone.field('Code')).toBeFocused();
  await phone.page.keyboard.type(getWrongCode(code));
  await expect(phone.page.getByRole('alert')).toContainText('This code is wrong or has expired.');
  await phone.page.keyboard.type(code);
  await expect(phone.heading('My files')).toBeVisible();
});

test('a code pasted with a space replaces the digits typed before', async ({openPhone, mail}) => {
  const phone = await openPhone(null);
  const code = await requestCode(phone, mail, newEmail());
  await phone.field('Code').pressSequentially('12');
  await phone.page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.heading('My files')).toBeVisible();
});

test('a resent code signs in', async ({openPhone, mail}) => {
  const phone = await openPhone(null);
  const email = newEmail();
  await requestCode(phone, mail, email);
  const code = await mail.codeAfter(email, () => phone.button('Send a new code').click());
  await expect(phone.text('A new code is on its way.')).toBeVisible();
  await phone.field('Code').fill(code);
  await expect(phone.heading('My files')).toBeVisible();
});

test('capitals and spaces in the e-mail open the same account', async ({
  newAccount,
  openPhone,
  mail,
}) => {
  const {email} = await newAccount('owner', {name: 'Sample Returning Owner'});
  const phone = await openPhone(null);
  await phone.field('E-mail').fill(` ${email.toUpperCase()} `);
  await phone
    .field('Code')
    .fill(await mail.codeAfter(email, () => phone.field('E-mail').press('Enter')));
  await openAccount(phone);
  await expect(phone.button(/^Name and phone/)).toContainText('Sample Returning Owner');
});

test('the language chosen before signing in reaches the mail and the account', async ({
  openPhone,
  mail,
}) => {
  const phone = await openPhone(null);
  const email = newEmail();
  await phone.field('E-mail').fill(email);
  await phone.button('Language, English').click();
  await phone.radio('Deutsch').click();
  const code = await mail.codeAfter(email, () => phone.field('E-Mail').press('Enter'));
  expect((await mail.to(email))[0]!.subject).toContain('Anmeldecode');

  const response = phone.page.waitForResponse('**/auth/otp/verify');
  await phone.field('Code').fill(code);
  expect(await (await response).json()).toMatchObject({user: {language: 'de'}});
  await expect(phone.tab('Konto')).toBeVisible();
});

for (const [locale, languageName] of [
  ['lb-LU', 'Lëtzebuergesch'],
  ['nl-NL', 'English'],
] as const) {
  test(`a phone set to ${locale} starts in ${languageName}`, async ({openPhone}) => {
    const phone = await openPhone(null, {locale});
    await expect(phone.button(new RegExp(`, ${languageName}$`))).toBeVisible();
  });
}

test('a 429 says how long to wait', async ({openPhone, server}) => {
  const email = newEmail();
  for (let count = 0; count < RATE_LIMITS.codesByEmail.most; count++) {
    await server.connection.backend.call('requestCode', {body: {email}});
  }
  const phone = await openPhone(null);
  phone.allowError(/429/);
  await phone.field('E-mail').fill(email);
  await phone.button('Send me a code').click();
  await expect(phone.page.getByRole('alert')).toContainText(/Try again in \d+ minutes/);
});

test('a 502 from a proxy shows a retry message and keeps the code', async ({openPhone, mail}) => {
  const phone = await openPhone(null);
  phone.allowError(/502/);
  await phone.page.route(
    '**/auth/otp/verify',
    route => route.fulfill({status: 502, body: '<h1>Bad Gateway</h1>'}),
    {times: 1},
  );
  await phone.field('Code').fill(await requestCode(phone, mail, newEmail()));
  await expect(phone.page.getByRole('alert')).toContainText('Please try again in a moment.');
  await phone.button('Sign in').click();
  await expect(phone.heading('My files')).toBeVisible();
});
