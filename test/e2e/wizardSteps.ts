// Each `fill…` completes the step on screen, in English, and presses Next.
import {drawnJpeg, expect, type Client, type Phone} from './support';

type Files = Parameters<Phone['pick']>[1];

export const FILE_NUMBER = /VAL-\d{4}-\d{5}/;

export function choose({page}: Phone, name: string) {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function next(phone: Phone) {
  return phone.button('Next').click();
}

export function startWizard(phone: Phone) {
  return phone.page.getByLabel('New file', {exact: true}).click();
}

export async function fillReason(phone: Phone, reason = 'Inheritance') {
  await choose(phone, reason);
  await next(phone);
}

/** The address is typed by hand, which works offline too. */
export async function fillProperty(phone: Phone, type: 'House' | 'Apartment' | 'Land' = 'House') {
  await choose(phone, type);
  await phone.button('Type it by hand').click();
  await phone.field('Number and street').fill('12A, Om Bongert');
  await phone.field('Postcode').fill('L-5682');
  await phone.field('Town or village').fill('Dalheim');
  if (type === 'Land') {
    await phone.field('Land area').fill('6 a 25 ca');
  } else {
    await phone.field('Floor area').fill('164');
    await phone.field('Year built').fill('1987');
    await phone.field('Rooms').fill('6');
    await choose(phone, 'Good');
    await choose(phone, 'E');
  }
  await next(phone);
}

export async function fillOrientation(phone: Phone) {
  await phone.button('Capture').click();
  await next(phone);
}

export async function openDocument(phone: Phone, name: string) {
  const entry = phone.button(new RegExp(`^${name}`));
  if ((await entry.getAttribute('aria-expanded')) === 'false') {
    await entry.click();
  }
}

export async function importDocument(phone: Phone, name: string, files: Files) {
  await openDocument(phone, name);
  await phone.button(new RegExp(`^(Import|Add another), ${name}$`)).click();
  await phone.pick(phone.button(/^Choose a file/), files);
}

/** Takes PDFs, or `later`, by the document's name. The rest stays untouched. */
export async function fillDocuments(phone: Phone, documents: Record<string, Files> = {}) {
  await expect(phone.heading('Your documents')).toBeVisible();
  for (const [name, files] of Object.entries(documents)) {
    if (files === 'later') {
      await openDocument(phone, name);
      await phone.button(`Send later, ${name}`).click();
    } else {
      await importDocument(phone, name, files);
      await expect(phone.page.getByRole('dialog')).toBeHidden();
    }
  }
  await next(phone);
}

export async function addRoom(phone: Phone, name: string, pictures: Files) {
  await phone.button(`Add: ${name}`).click();
  await phone.pick(phone.button(`Gallery, ${name}`), pictures);
}

/** Takes pictures by the name of a suggested room. */
export async function fillPhotos(phone: Phone, rooms?: Record<string, Files>) {
  for (const [name, pictures] of Object.entries(rooms ?? {'Living room': await drawnJpeg()})) {
    await addRoom(phone, name, pictures);
  }
  await next(phone);
}

/** Chooses the morning of the first working day. */
export async function fillAvailability(phone: Phone) {
  await phone.page
    .getByRole('checkbox', {name: /Morning$/})
    .first()
    .click();
  await phone.field('Your name').fill('Sample Owner');
  await phone.field('Your phone number').fill('621 123 456');
  await next(phone);
}

export function getConsentCheckbox({page}: Phone) {
  return page.getByRole('checkbox', {name: /^I agree/});
}

export async function consentAndSubmit(phone: Phone) {
  await getConsentCheckbox(phone).click();
  await phone.button('Submit').click();
}

const FILLERS = {
  reason: fillReason,
  property: fillProperty,
  orientation: fillOrientation,
  documents: fillDocuments,
  photos: fillPhotos,
  availability: fillAvailability,
};

/** Starts a file for a house, and fills every step before the one named. */
export async function reachStep(phone: Phone, step: keyof typeof FILLERS | 'review') {
  await startWizard(phone);
  for (const [name, fill] of Object.entries(FILLERS)) {
    if (name === step) {
      return;
    }
    await fill(phone);
  }
}

/** Waits for the file number, and answers the owner's latest file as the server holds it. */
export async function receivedFile(phone: Phone, api: Client) {
  await expect(phone.text(FILE_NUMBER).first()).toBeVisible();
  const {items} = await api.call('listFiles', {query: {}});
  return api.call('getFile', {params: {id: items[0]!.id}});
}
