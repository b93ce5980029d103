import {randomBytes, randomUUID} from 'node:crypto';
import {
  HOUR_MS,
  STATUSES,
  addDays,
  luxembourgDay,
  type FileContentInput,
  type OwnerFile,
  type Status,
} from '@heemfolio/contract';
import sharp from 'sharp';
import type {Client} from './support/client';

type Caller = Pick<Client, 'call'>;

export const HOUSE = {
  type: 'house',
  addressLine: '12A, Om Bongert',
  postcode: '5682',
  locality: 'Dalheim',
  lat: 49.5452,
  lon: 6.2601,
  floorArea: 164.5,
  landArea: 625,
  yearBuilt: 1978,
  condition: 'good',
  energyClass: 'E',
  rooms: 6,
} as const;

export const CONTACT = {name: 'Sample Owner', phone: '+352621123456', channel: 'phone'} as const;

export function roomWith(photoCount: number, order = 0): FileContentInput['rooms'][number] {
  const photos = Array.from({length: photoCount}, () => ({id: randomUUID()}));
  return {id: randomUUID(), name: 'Kitchen', roomType: 'kitchen', order, photos};
}

/** One room with one photo, plans to upload, and an energy certificate to be sent later. */
export function fileContent(
  changes: Partial<FileContentInput> = {},
  now = new Date(),
): FileContentInput {
  return {
    reason: 'inheritance',
    property: HOUSE,
    orientations: [{element: 'facade', present: true, headingDeg: 190, accuracy: 'high'}],
    documents: [
      {id: randomUUID(), docType: 'plans', state: 'local'},
      {id: randomUUID(), docType: 'energy_certificate', state: 'pending_later'},
    ],
    rooms: [roomWith(1)],
    slots: [{date: addDays(luxembourgDay(now), 7), half: 'am'}],
    contact: CONTACT,
    ...changes,
  };
}

/** Other bytes on every call. */
export function jpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp(randomBytes(8 * 8 * 3), {raw: {width: 8, height: 8, channels: 3}})
    .resize(width, height)
    .jpeg()
    .toBuffer();
}

/** One empty page, padded to exactly `sizeBytes`; other bytes on every call. */
export function pdf(sizeBytes = 400): Buffer {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write(`%PDF-1.4
%${randomUUID()}
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>
%%EOF`);
  return bytes;
}

/** A saved draft with nothing uploaded. */
export async function saveDraft(
  owner: Caller,
  changes?: Partial<FileContentInput>,
): Promise<OwnerFile> {
  const {id, updatedAt} = await owner.call('createFile', {body: {id: randomUUID()}});
  return owner.call('saveFile', {params: {id}, body: fileContent(changes, new Date(updatedAt))});
}

async function uploadListed(owner: Caller, draft: OwnerFile): Promise<void> {
  const params = {id: draft.id};
  for (const room of draft.rooms) {
    for (const {id} of room.photos) {
      await owner.call('uploadMedia', {params, body: {id, roomId: room.id}, file: await jpeg()});
    }
  }
  for (const {id, docType} of draft.documents.filter(({state}) => state !== 'pending_later')) {
    await owner.call('uploadMedia', {params, body: {id, docType, pages: 1}, file: pdf()});
  }
}

let hoursBooked = 0;

/** An hour that no other fixture holds, 100 days or more ahead and so clear of a test's own visits. */
export function freeHour(now: Date | string = new Date()) {
  const hour = Math.ceil(new Date(now).getTime() / HOUR_MS) + 100 * 24 + hoursBooked++;
  return {id: randomUUID(), startsAt: new Date(hour * HOUR_MS).toISOString(), durationMin: 60};
}

/** Brings a new file to `status` through the API; from `in_progress` to `closed` it takes an expert. */
export async function fileIn(
  status: Status,
  {owner, expert}: {owner: Caller; expert?: Caller},
  changes?: Partial<FileContentInput>,
): Promise<OwnerFile> {
  const draft = await saveDraft(owner, changes);
  await uploadListed(owner, draft);
  const params = {id: draft.id};
  const submit = () => owner.call('submitFile', {params, body: {consent: true}});
  const journey = [
    submit,
    () => expert!.call('changeStatus', {params, body: {status: 'in_progress'}}),
    () => expert!.call('bookVisit', {params, body: freeHour(draft.updatedAt)}),
    () => expert!.call('uploadReport', {params, body: {id: randomUUID()}, file: pdf()}),
    () => expert!.call('changeStatus', {params, body: {status: 'closed'}}),
  ];
  const steps =
    status === 'deletion_requested'
      ? [submit, () => owner.call('requestDeletion', {params})]
      : journey.slice(0, STATUSES.indexOf(status));
  for (const step of steps) {
    await step();
  }
  return (await owner.call('getFile', {params})) as OwnerFile;
}
