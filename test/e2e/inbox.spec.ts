import {LIMITS, addDays, luxembourgDay} from '@heemfolio/contract';
import {getRow, openFile} from './fileSteps';
import {expect, sampleContent, sampleRooms, test} from './support';

test('search finds a file by name, whatever the accents', async ({expert, newAccount, newFile}) => {
  const owner = await newAccount('owner');
  const contact = {...sampleContent().contact, name: 'Sample Héritière'};
  const file = await newFile({owner, status: 'received', content: {contact}});
  const otherFile = await newFile({owner, status: 'received'});
  await expect(getRow(expert, otherFile.fileNumber!)).toBeVisible();

  await expert.field('Number, name or address').fill('HERITIERE');

  await expect(getRow(expert, otherFile.fileNumber!)).toBeHidden();
  await expect(getRow(expert, file.fileNumber!)).toBeVisible();
});

test('"Mine" lists and counts only the files of this expert', async ({
  newAccount,
  newFile,
  openPhone,
}) => {
  const [owner, account] = [await newAccount('owner'), await newAccount('expert')];
  const ownFile = await newFile({owner, expert: account, status: 'in_progress'});
  await newFile({owner, status: 'in_progress'});
  const expert = await openPhone(account);

  await expert.page.getByRole('checkbox', {name: 'Mine'}).click();
  await expert.radio('In progress 1').click();

  await expect(getRow(expert, 'VAL-')).toHaveText([new RegExp(ownFile.fileNumber!)]);
});

test('a row flags a message until the file is opened', async ({expert, newAccount, newFile}) => {
  const owner = await newAccount('owner');
  const file = await newFile({owner, expert: expert.api, status: 'in_progress'});
  const body = {id: crypto.randomUUID(), text: 'The key is next door.'};
  await owner.call('sendMessage', {params: {id: file.id}, body});
  const row = getRow(expert, file.fileNumber!);
  await expect(row).toContainText('New message');

  await openFile(expert, file);
  await expect(expert.text('The owner wrote last')).toBeVisible();
  await expert.button('Back').click();

  await expect(row).not.toContainText('New message');
});

test('a row flags a near deadline', async ({expert, newAccount, newFile}) => {
  const content = {deadline: addDays(luxembourgDay(Date.now()), 9)};
  const file = await newFile({owner: await newAccount('owner'), status: 'received', content});

  await expect(getRow(expert, file.fileNumber!)).toContainText('Due in 9 days');
});

test('scrolling loads the next page', async ({newAccount, newFile, openPhone}) => {
  const owner = await newAccount('owner');
  const submitFile = () =>
    newFile({owner, status: 'received', content: {documents: [], rooms: sampleRooms({plot: 1})}});
  const oldestFile = await submitFile();
  for (let index = 0; index < LIMITS.pageSize; index++) {
    await submitFile();
  }
  const expert = await openPhone(await newAccount('expert'));

  await expect(async () => {
    await getRow(expert, 'VAL-').last().scrollIntoViewIfNeeded();
    expect(await getRow(expert, oldestFile.fileNumber!).count()).toBe(1);
  }).toPass();
});

test('Retry reloads an inbox that failed to load', async ({newAccount, newFile, openPhone}) => {
  const file = await newFile({owner: await newAccount('owner'), status: 'received'});
  const expert = await openPhone(await newAccount('expert'), {
    conditions: {faults: {listFiles: {failure: 'internal'}}},
  });
  await expect(expert.heading('That did not work')).toBeVisible();

  await expert.set({faults: {}});
  await expert.button('Retry').click();

  await expect(getRow(expert, file.fileNumber!)).toBeVisible();
});
