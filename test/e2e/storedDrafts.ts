import {randomUUID} from 'node:crypto';
import type {DraftSections} from '../../src/types/draft.types';
import type {UnsentInput} from '../../src/types/unsentInput.types';
import {createSampleDraft} from '../app/sampleDraft';
import {drawnJpeg, expect, type Phone} from './support';
import {choose, startWizard} from './wizardSteps';

const THUMBNAIL_WIDTH = 400;

async function findKey({page}: Phone, suffix: string) {
  const keys = await page.evaluate(() => window.phone.storage.keys());
  return keys.find(key => key.endsWith(`/${suffix}`)) ?? '';
}

async function readRecord({page}: Phone, key: string) {
  return JSON.parse((await page.evaluate(name => window.phone.storage.get(name), key)) ?? 'null');
}

/** Reads `section` of the phone's only draft from storage. */
export async function readStoredSection<Section extends keyof DraftSections>(
  phone: Phone,
  section: Section,
): Promise<DraftSections[Section] | undefined> {
  return (await readRecord(phone, await findKey(phone, section)))?.value[section];
}

/** Reads what the phone has stored of the scan and the composers of the submitted `file`. */
export async function readUnsentInput(
  phone: Phone,
  file: {id: string},
): Promise<UnsentInput | undefined> {
  return (await readRecord(phone, await findKey(phone, `unsentInputs/${file.id}`)))?.value;
}

/** Writes `drafts` and their thumbnails to a phone that has no draft, then restarts the app. */
export async function storeDrafts(phone: Phone, drafts: DraftSections[]): Promise<void> {
  // A draft that the app stored itself gives the key prefix and the record version.
  await startWizard(phone);
  await choose(phone, 'Inheritance');
  await expect.poll(() => findKey(phone, 'situation')).not.toBe('');
  const templateKey = await findKey(phone, 'situation');
  const {
    version,
    value: {updatedAt},
  } = await readRecord(phone, templateKey);
  const keyPrefix = templateKey.split('/').slice(0, -2).join('/');

  const records = drafts.flatMap(draft => {
    const draftId = randomUUID();
    return Object.entries(draft).map(([section, value]) => ({
      key: `${keyPrefix}/${draftId}/${section}`,
      json: JSON.stringify({version, value: {[section]: value, updatedAt}}),
    }));
  });
  const photos = drafts.flatMap(draft => draft.rooms).flatMap(room => room.photos);
  const thumbnail = await drawnJpeg('livingRoom', {width: THUMBNAIL_WIDTH});
  await phone.page.evaluate(
    async input => {
      const {storage, files} = window.phone;
      const bytes = new Uint8Array(input.thumbnailBytes);
      await storage.remove(input.templateKey);
      await Promise.all(input.records.map(({key, json}) => storage.set(key, json)));
      await Promise.all(input.photos.map(({thumbnailPath}) => files.write(thumbnailPath, bytes)));
    },
    {templateKey, records, photos, thumbnailBytes: [...thumbnail.buffer]},
  );
  await phone.launch();
}

export function reopenDraft(phone: Phone) {
  return phone
    .button(/Om Bongert/)
    .first()
    .click();
}

/** Opens the wizard on a complete draft with `overrides`. The draft cannot be uploaded. */
export async function openSampleDraft(phone: Phone, overrides: Partial<DraftSections>) {
  await storeDrafts(phone, [createSampleDraft(overrides)]);
  await reopenDraft(phone);
}
