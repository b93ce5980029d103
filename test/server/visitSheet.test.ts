import {randomUUID} from 'node:crypto';
import {LANGUAGES, LIMITS, type FileContentInput, type Language} from '@heemfolio/contract';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {TEXTS} from '../../server/src/texts/texts';
import {extractArchive} from './archiveFixtures';
import {CONTACT, HOUSE, fileIn, roomWith} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;

async function exportArchive(content: Partial<FileContentInput>, language: Language) {
  const file = await fileIn('received', {owner}, content);
  await expert.call('changeAccount', {body: {language}});
  return extractArchive(await expert.call('exportFile', {params: file}));
}

async function exportVisitSheet(content: Partial<FileContentInput>, language: Language) {
  const entries = await exportArchive(content, language);
  return entries[`${TEXTS[language].sheet.title}.pdf`];
}

/** pdf.js omits text that lies outside its page. */
async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const document = await getDocument({data: new Uint8Array(pdf)}).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const {items} = await page.getTextContent();
    const fragments = items.map(item => ('str' in item ? item.str : ''));
    pageTexts.push(fragments.join(' ').replace(/\s+/g, ' '));
  }
  return pageTexts;
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInOwner();
  expert = await server.signInExpert();
});
afterAll(() => server.close());

describe("a house's sheet in German", () => {
  const roomNames = ['<b>', '../x', 'Küch; "1"'];
  const contact = {...CONTACT, name: '<b>Zoë (\\) Łukasz'};
  let sheet: Buffer;
  let text: string;

  beforeAll(async () => {
    const rooms = roomNames.map((name, order) => ({...roomWith(2, order), name}));
    sheet = await exportVisitSheet({rooms, contact, situationNote: 'Haus am See'}, 'de');
    text = (await extractPageTexts(sheet)).join(' ');
  });

  test.each([
    ['the facts', 'Wohnfläche 164,5 m²'],
    ['the reason', 'Erbschaft'],
    ['the phone number', '+352 621 123 456'],
    ['the orientation', 'Süden · 190°'],
    ['the missing document', 'Energiepass Wird nachgereicht'],
    ['the checks for a house', 'Dach, Fassade und Rohbau'],
    ['the note', 'Haus am See'],
  ])('shows %s', (_, expected) => {
    expect(text).toContain(expected);
  });

  test.each([...roomNames, contact.name])('prints the name %s literally', name => {
    expect(text).toContain(name);
  });

  test('embeds one image per photo', () => {
    expect(sheet.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(6);
  });
});

test('the sheet for land has no facts or checks about a building', async () => {
  const sheet = await exportVisitSheet(
    {property: {...HOUSE, type: 'land'}, orientations: []},
    'en',
  );
  const text = (await extractPageTexts(sheet)).join(' ');

  expect(text).toContain('Land area 625 m²');
  expect(text).not.toMatch(/Floor area|Year built|Energy class|Heating/);
});

describe('text that the font has no glyphs for', () => {
  let sheetText: string;
  let textFileLines: string[] | undefined;

  beforeAll(async () => {
    const content: Partial<FileContentInput> = {
      situationNote: 'Beware of the 🐕 in the garden',
      property: {...HOUSE, addressLine: '12, Rue 北'},
      contact: {...CONTACT, name: '王伟', keyHolder: {name: 'محمد', phone: CONTACT.phone}},
      documents: [{id: randomUUID(), docType: 'plans', title: '图纸', state: 'pending_later'}],
      rooms: [{...roomWith(0), name: '厨房', photos: [{id: randomUUID(), caption: 'ጠሊ'}]}],
    };
    const entries = await exportArchive(content, 'en');
    sheetText = (await extractPageTexts(entries['Visit sheet.pdf'])).join(' ');
    textFileLines = entries['Visit sheet.txt']?.toString().split('\n');
  });

  test.each(['Name […]', 'Beware of the […] in the garden'])('is marked as "%s"', expected => {
    expect(sheetText).toContain(expected);
  });

  test('makes the sheet refer to the text file', () => {
    expect(sheetText).toContain('Visit sheet.txt');
  });

  test.each([
    'Address: 12, Rue 北',
    'Name: 王伟',
    'Opens the door: محمد',
    'Owner’s note: Beware of the 🐕 in the garden',
    '01 Plans: 图纸',
    '01/01 厨房: ጠሊ',
  ])('is in the text file as "%s"', expected => {
    expect(textFileLines).toContain(expected);
  });
});

test.each(LANGUAGES)('a sheet in %s with only printable text has no text file', async language => {
  // Includes a decomposed accent and the invisible direction mark that pasted text often carries.
  const situationNote = 'Nguyễn, Іван\u200e, Ελένη, Rene\u0301';
  const property = {...HOUSE, landArea: 12_500};

  const entries = await exportArchive({situationNote, property}, language);

  expect(Object.keys(entries).filter(path => path.endsWith('.txt'))).toEqual([]);
});

describe('a sheet with every text at its maximum length', () => {
  const createText = (length: number) => `${'W\n'.repeat(length / 2 - 2)}Last`;
  let pageTexts: string[];

  beforeAll(async () => {
    const name = createText(LIMITS.nameLength);
    const addressLine = createText(LIMITS.addressLength);
    const content: Partial<FileContentInput> = {
      situationNote: createText(LIMITS.noteLength),
      property: {...HOUSE, addressLine, cadastralReference: addressLine},
      contact: {...CONTACT, name, keyHolder: {name, phone: CONTACT.phone}},
      documents: Array.from({length: LIMITS.documents}, () => ({
        id: randomUUID(),
        docType: 'other',
        title: name,
        state: 'pending_later',
      })),
    };
    pageTexts = await extractPageTexts(await exportVisitSheet(content, 'en'));
  });

  test('prints each text to its end', () => {
    const otherTextCount = 5;

    expect(pageTexts.join().match(/Last/g)).toHaveLength(LIMITS.documents + otherTextCount);
  });

  test('has the confidentiality footer and the page number on every page', () => {
    expect(pageTexts.length).toBeGreaterThan(2);
    pageTexts.forEach((text, index) => {
      expect(text).toMatch(new RegExp(`Confidential\\..* ${index + 1} / ${pageTexts.length}$`));
    });
  });
});
