import {LIMITS, MB} from '@heemfolio/contract';
import {createSampleDocument, createSampleRoom} from '../app/sampleDraft';
import {createTwoPagePdf} from '../app/samplePdf';
import {openSampleDraft, readStoredSection, reopenDraft} from './storedDrafts';
import {drawnPdf, expect, test, type Phone} from './support';
import {importDocument, openDocument} from './wizardSteps';

async function scanTwoPages(phone: Phone) {
  await openSampleDraft(phone, {step: 'documents', rooms: []});
  await phone.button('Scan, Cadastral extract').click();
  await expect(phone.button('Save 2 pages')).toBeVisible();
}

async function readPageIds(phone: Phone) {
  return (await readStoredSection(phone, 'scan'))?.pages.map(page => page.id) ?? [];
}

test('scanned pages can be added, reordered and removed', async ({owner}) => {
  await scanTwoPages(owner);
  await owner.button('Scan').click();
  await expect.poll(() => readPageIds(owner)).toHaveLength(4);
  const [, second, third, fourth] = await readPageIds(owner);

  await owner.button('Move up, Page 3').click();
  await owner.button('Remove: Page 1').click();
  await owner.button('Remove').click();
  await expect.poll(() => readPageIds(owner)).toEqual([third, second, fourth]);
  await owner.button('Save 3 pages').click();
  await expect(owner.button(/^Cadastral extract/)).toContainText('3 pages');
});

test('an unsaved scan is resumed after the app is killed', async ({owner}) => {
  await scanTwoPages(owner);
  await expect.poll(() => readPageIds(owner)).toHaveLength(2);

  await owner.launch();
  await reopenDraft(owner);
  await owner.button('Save 2 pages').click();
  await expect(owner.button(/^Cadastral extract/)).toContainText('2 pages');
  await expect.poll(() => readStoredSection(owner, 'scan')).toBeNull();
});

test('discarding a scan deletes its pages', async ({owner}) => {
  await scanTwoPages(owner);
  await owner.button('Close').click();
  await owner.button('Discard').click();
  await expect.poll(() => owner.listStoredFiles()).toEqual([]);
  await expect.poll(() => readStoredSection(owner, 'scan')).toBeNull();
});

test('empty, locked and oversize PDFs are each explained by name', async ({owner}) => {
  const buffers = {
    'empty.pdf': Buffer.alloc(0),
    'locked.pdf': await createTwoPagePdf({userPassword: 'open'}),
    'large.pdf': Buffer.concat([await createTwoPagePdf()], LIMITS.mediaBytes + 1),
  };
  await openSampleDraft(owner, {step: 'documents'});
  await importDocument(
    owner,
    'Plans',
    Object.entries(buffers).map(([name, buffer]) => ({name, buffer, mimeType: 'application/pdf'})),
  );
  await expect(owner.page.getByRole('alert')).toContainText([
    /empty\.pdf\s+It is empty/,
    /locked\.pdf\s+It needs a password/,
    /large\.pdf\s+A document can be 20 MB at most/,
  ]);
});

test('a PDF beyond the 400 MB total is rejected when it is picked', async ({owner}) => {
  await openSampleDraft(owner, {step: 'documents', rooms: [createSampleRoom('Hall', 20, 20 * MB)]});
  await importDocument(owner, 'Plans', await drawnPdf('plans'));
  await expect(owner.page.getByRole('alert')).toContainText('400 MB in all');
});

test('"Send later" opens the next document with its title in view', async ({owner}) => {
  await owner.set({textScale: 2});
  await openSampleDraft(owner, {step: 'documents'});
  await owner.button('Another document').scrollIntoViewIfNeeded();
  await owner.button('Send later, Cadastral extract').click();
  await expect(owner.button('Scan, Energy certificate')).toBeVisible();
  await expect(owner.button(/^Energy certificate/)).toBeInViewport({ratio: 1});
});

test('removing one of two documents of a type keeps the other', async ({owner}) => {
  const documents = [createSampleDocument('plans'), createSampleDocument('plans')];
  await openSampleDraft(owner, {step: 'documents', documents});
  await openDocument(owner, 'Plans');
  await owner.button('Remove: Plans 1').click();
  await owner.button('Remove').click();
  await expect.poll(() => readStoredSection(owner, 'documents')).toEqual([documents[1]]);
});
