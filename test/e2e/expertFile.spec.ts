import {PROPERTIES} from '../../dev/samples/properties';
import {fetchExpertFile, getRow, openFile} from './fileSteps';
import {expect, test} from './support';

test('a document request reaches the owner with its note', async ({owner, expert, newFile}) => {
  const file = await newFile({owner: owner.api, status: 'received'});
  await openFile(owner, file);
  await openFile(expert, file);

  await expert.button('Request a document').click();
  await expert.radio('Plans').click();
  await expert.field('Note to the owner (optional)').fill('The attic <b>too</b>');
  await expert.button('Send to the owner').click();

  await expect(owner.text('The attic <b>too</b>')).toBeVisible();
});

test('the owner reads a rejection in their own language', async ({
  expert,
  newAccount,
  newFile,
  openPhone,
}) => {
  const account = await newAccount('owner', {language: 'fr'});
  const file = await newFile({owner: account, status: 'received'});
  await openFile(expert, file);
  await getRow(expert, 'Cadastral extract').click();
  await expect(expert.text('Page 1 of 1')).toBeVisible();
  await expert.button('Reject').click();
  await expert.radio('Unreadable').click();
  await expert.button('Send to the owner').click();
  await expect(expert.text('Rejected · Unreadable')).toBeVisible();

  const owner = await openPhone(account, {locale: 'fr-LU'});
  await getRow(owner, file.fileNumber!).click();

  await expect(owner.text(/illisible/i)).toBeVisible();
});

test('owner and expert exchange messages on open screens', async ({owner, expert, newFile}) => {
  const file = await newFile({owner: owner.api, expert: expert.api, status: 'in_progress'});
  for (const phone of [owner, expert]) {
    await openFile(phone, file);
    await phone.button(/^Messages/).click();
  }

  await expert.field('Your message').fill('Is there a cellar?');
  await expert.button('Send').click();
  await expect(owner.text('Is there a cellar?')).toBeVisible();
  await owner.field('Your message').fill('Yes, two.');
  await owner.button('Send').click();

  await expect(expert.text('Yes, two.')).toBeVisible();
});

test('a note written offline is sent on reconnecting', async ({expert, newAccount, newFile}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'received'});
  await openFile(expert, file);
  await getRow(expert, 'Private notes').click();
  await expert.set({airplaneMode: true});
  await expert.field('Your note').fill('Check the roof.');
  await expert.button('Add the note').click();
  await expect(expert.text('Queued')).toBeVisible();

  await expert.set({airplaneMode: false});

  await expect(expert.text(/^Sample Expert/)).toBeVisible();
  await expect(expert.text('Check the roof.')).toHaveCount(1);
  const {privateNotes} = await fetchExpertFile(expert.api, file);
  expect(privateNotes).toMatchObject([{text: 'Check the roof.'}]);
});

test('an action on a stale file refreshes it and explains', async ({
  newAccount,
  newFile,
  openPhone,
}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'received'});
  const colleague = await newAccount('expert', {name: 'Sample Colleague'});
  const expert = await openPhone(await newAccount('expert'), {
    conditions: {faults: {listNotifications: {failure: 'lost_request'}}},
  });
  await openFile(expert, file);
  await expect(expert.button('Start the file')).toBeVisible();
  await colleague.call('changeStatus', {params: {id: file.id}, body: {status: 'in_progress'}});

  expert.allowError(/409/);
  await expert.button('Start the file').click();

  await expect(expert.text('Someone has just changed this file')).toBeVisible();
  await expect(expert.text('Sample Colleague is handling this file.')).toBeVisible();
});

test('an expert takes over the file of a colleague', async ({expert, newAccount, newFile}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'in_progress'});
  await openFile(expert, file);

  await expert.button('Take it over').click();

  await expect(expert.button('Take it over')).toBeHidden();
  const {assignee} = await fetchExpertFile(expert.api, file);
  expect(assignee).toMatchObject({id: expert.api.session.user.id});
});

test('the same-address warning opens the other file', async ({expert, newAccount, newFile}) => {
  const addressLine = `${Date.now()}, Rue du Doublon`;
  const content = {property: {...PROPERTIES.villageHouse, addressLine}};
  const firstFile = await newFile({owner: await newAccount('owner'), status: 'received', content});
  const secondFile = await newFile({owner: await newAccount('owner'), status: 'received', content});
  await openFile(expert, secondFile);
  await expect(expert.text('Another open file has the same address')).toBeVisible();

  await expert.button(firstFile.fileNumber!).click();

  await expect(expert.button(secondFile.fileNumber!)).toBeVisible();
});

test('one tap calls the owner', async ({expert, newAccount, newFile}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'received'});
  await openFile(expert, file);

  await expert.button(`Call ${file.contact!.name}`).click();

  expect((await expert.state()).openedLinks).toEqual([`tel:${file.contact!.phone}`]);
});

test('the photo pager goes on to the next room', async ({expert, newAccount, newFile}) => {
  await openFile(expert, await newFile({owner: await newAccount('owner'), status: 'received'}));
  await expert.button('Exterior, photo 1').click();

  await expert.button('Next photo').click();

  await expect(expert.heading('Living room')).toBeVisible();
  await expect(expert.button('Next photo')).toBeDisabled();
});

test('a thumbnail that loads during a press still opens', async ({expert, newAccount, newFile}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'received'});
  let releaseDownloads!: () => void;
  const release = new Promise<void>(resolve => (releaseDownloads = resolve));
  await expert.page.route('**/media/*', route => release.then(() => route.continue()));
  await openFile(expert, file);
  const thumbnail = expert.button('Living room, photo 1');

  await thumbnail.hover();
  await expert.page.mouse.down();
  releaseDownloads();
  await thumbnail.locator('img').waitFor({state: 'attached'});
  await expert.page.mouse.up();

  await expect(expert.heading('Living room')).toBeVisible();
});

test('"Send to my desk" mails a link to the ZIP', async ({expert, newAccount, newFile, mail}) => {
  await openFile(expert, await newFile({owner: await newAccount('owner'), status: 'received'}));
  await expert.button('More actions').click();
  await getRow(expert, 'Send to my desk').click();

  const {text} = await mail.waitFor(expert.api.email, /Download the file/);
  const response = await fetch(/http\S+/.exec(text)![0], {method: 'POST'});

  expect(response.headers.get('content-type')).toBe('application/zip');
  expect((await response.text()).slice(0, 2)).toBe('PK');
});
