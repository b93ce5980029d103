import {randomInt, randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import type {OwnerFile} from '@heemfolio/contract';
import {fileIn, freeHour, HOUSE, pdf, roomWith} from './fileFixtures';
import type {SignedIn, TestServer} from './support/testServer';

/** Letters only, so that the search tokeniser does not split a marker. */
const MARKER_ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const MARKER_LENGTH = 8;

/** The expected result of `findMarkerLocations` after an erasure: the ledger keeps the id. */
export const LEDGER_ONLY = ['ledger'];

export interface MarkedFile {
  owner: SignedIn;
  file: OwnerFile;
  /** Matches the file's id and every value entered into it. */
  filePattern: RegExp;
  /** Matches the owner's id, e-mail address, name and phone number. */
  accountPattern: RegExp;
}

function generateMarker(): string {
  return Array.from(
    {length: MARKER_LENGTH},
    () => MARKER_ALPHABET[randomInt(MARKER_ALPHABET.length)],
  ).join('');
}

function generatePhoneNumber(): string {
  return `+352621${randomInt(100_000, 1_000_000)}`;
}

function createMarkedPdf(marker: string): Buffer {
  return Buffer.concat([pdf(), Buffer.from(marker)]);
}

function buildPattern(id: string, marker: string, phone: string): RegExp {
  return new RegExp(`${id}|${marker}|${phone.slice(1)}`, 'i');
}

async function createMarkedOwner(server: TestServer) {
  const marker = generateMarker();
  const phone = generatePhoneNumber();
  const owner = await server.signInOwner({email: `${marker}@example.com`});
  await owner.call('changeAccount', {body: {name: marker, phone}});
  await owner.call('registerDevice', {body: {token: marker}});
  await owner.call('requestCode', {body: {email: owner.user.email}});
  await owner.call('getPasskeyOptions', {body: {purpose: 'register'}});
  return {owner, accountPattern: buildPattern(owner.user.id, marker, phone)};
}

async function createMarkedDraft(owner: SignedIn, marker: string, phone: string) {
  await owner.call('searchAddresses', {query: {q: marker}});
  const draft = await fileIn(
    'draft',
    {owner},
    {
      situationNote: marker,
      property: {...HOUSE, addressLine: marker, locality: marker, cadastralReference: marker},
      documents: [{id: randomUUID(), docType: 'plans', title: marker, state: 'local'}],
      rooms: [{...roomWith(0), name: marker, photos: [{id: randomUUID(), caption: marker}]}],
      contact: {name: marker, phone, channel: 'sms', keyHolder: {name: marker, phone}},
    },
  );
  const params = {id: draft.id, mediaRef: draft.rooms[0].photos[0].mediaRef!};
  await owner.call('downloadMedia', {params, query: {size: 'thumb'}});
  await owner.call('uploadMedia', {
    params,
    body: {id: randomUUID(), docType: 'other', title: marker},
    file: createMarkedPdf(marker),
  });
  return draft;
}

async function advanceToReport(
  draft: OwnerFile,
  marker: string,
  owner: SignedIn,
  expert: SignedIn,
) {
  const params = {id: draft.id, documentId: draft.documents[0].id};
  const buildAction = () => ({id: randomUUID(), text: marker, note: marker});
  await owner.call('submitFile', {params, body: {consent: true}});
  await owner.call('sendMessage', {params, body: buildAction()});
  await expert.call('listFiles', {query: {q: marker}});
  await expert.call('markFileSeen', {params});
  await expert.call('changeStatus', {params, body: {...buildAction(), status: 'in_progress'}});
  await expert.call('sendMessage', {params, body: buildAction()});
  await expert.call('addPrivateNote', {params, body: buildAction()});
  await expert.call('requestDocument', {
    params,
    body: {...buildAction(), docType: 'notarial_deed'},
  });
  await expert.call('reviewDocument', {
    params,
    body: {...buildAction(), verdict: 'rejected', reason: 'outdated'},
  });
  await expert.call('bookVisit', {params, body: freeHour(draft.updatedAt)});
  await expert.call('uploadReport', {
    params,
    body: {id: randomUUID()},
    file: createMarkedPdf(marker),
  });
}

/**
 * Creates an owner and a file with a random marker in every text field and PDF.
 * With `expert` the file is advanced to `report_ready`; without, it stays a draft.
 */
export async function createMarkedFile(server: TestServer, expert?: SignedIn): Promise<MarkedFile> {
  const marker = generateMarker();
  const phone = generatePhoneNumber();
  const {owner, accountPattern} = await createMarkedOwner(server);
  const draft = await createMarkedDraft(owner, marker, phone);
  if (expert) {
    await advanceToReport(draft, marker, owner, expert);
  }
  await server.waitForJobs();
  const file = (await owner.call('getFile', {params: draft})) as OwnerFile;
  return {owner, file, filePattern: buildPattern(file.id, marker, phone), accountPattern};
}

/** Returns where `pattern` matches: a table name (job tables included), `log`, `ledger`, `object key` or `object`. */
export async function findMarkerLocations(server: TestServer, pattern: RegExp): Promise<string[]> {
  const sources: {location: string; content: string}[] = await server.query(`
    select tablename as location,
           query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  sources.push({location: 'log', content: server.logs.join('')});

  const {storage} = server.context;
  for await (const key of storage.list()) {
    const content = (await buffer(await storage.read(key))).toString('latin1');
    sources.push({location: 'object key', content: key});
    sources.push({location: key.startsWith('erased/') ? 'ledger' : 'object', content});
  }

  const matches = sources.filter(({content}) => pattern.test(content));
  return [...new Set(matches.map(({location}) => location))];
}
