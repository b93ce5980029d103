import {DOCUMENT_TYPE, type Role} from '@heemfolio/contract';
import {createMailbox} from '../../../dev/mail';
import {createMemoryBackend} from '../../../dev/memory/createMemoryBackend';
import {SAMPLE_ACCOUNTS, SAMPLE_EXPERT_EMAILS} from '../../../dev/samples/accounts';
import {signIn} from '../../../dev/samples/client';
import {sampleContent, sampleRooms} from '../../../dev/samples/content';
import type {Device} from '../../../src/device';
import {createRuntime} from '../../../src/runtime/createRuntime';
import type {WizardStep} from '../../../src/types/draft.types';
import {createFakeDevice, sha256Of} from '../../app/fakeDevice';

// The real module loads its CSV through a `?raw` import, which only Vite resolves.
jest.mock('../../../dev/sampleAddressBook', () => ({
  sampleAddressBook: {search: () => [], nearby: () => [], place: () => null},
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7'));

function describeLocalMedia(path: string, bytes: Uint8Array) {
  return {id: crypto.randomUUID(), path, sizeBytes: bytes.length, sha256: sha256Of(bytes)};
}

export const localPdf = {...describeLocalMedia('deed.pdf', PDF_BYTES), pages: 1};
const localPhoto = {
  ...describeLocalMedia('room.jpg', JPEG_BYTES),
  thumbnailPath: 'room.jpg',
  width: 4,
  height: 3,
  caption: '',
};

export const fileId = crypto.randomUUID();
const content = sampleContent({
  rooms: sampleRooms({kitchen: 1}),
  contact: {
    name: 'Sample Owner',
    phone: '+352621123456',
    channel: 'phone',
    keyHolder: {name: 'Sample Neighbour', phone: '+352621123457'},
  },
});
export const [room] = content.rooms;
export const [document] = content.documents;

const mailbox = createMailbox();
const {files} = createFakeDevice();
export const backend = createMemoryBackend({
  files,
  expertEmails: SAMPLE_EXPERT_EMAILS,
  onMail: mailbox.deliver,
});

// One session per role, shared by all tests, because the backend rate-limits sign-in codes.
const connection = {backend, files, readMail: mailbox.readMail, toJpeg: async () => JPEG_BYTES};
export const clients = {
  owner: signIn(connection, SAMPLE_ACCOUNTS.owner.email),
  expert: signIn(connection, SAMPLE_ACCOUNTS.expert.email),
};

/** Creates file `fileId` in `in_progress`, with a photo, a document, a message and a private note. */
export async function seedBackend(): Promise<void> {
  const owner = await clients.owner;
  const expert = await clients.expert;
  const params = {id: fileId};
  const photoFields = {id: room.photos[0].id, roomId: room.id};
  const documentFields = {id: document.id, docType: document.docType};

  await owner.call('createFile', {body: params});
  await owner.call('saveFile', {params, body: content});
  await owner.upload('uploadMedia', {params, body: photoFields}, 'image/jpeg', JPEG_BYTES);
  await owner.upload('uploadMedia', {params, body: documentFields}, DOCUMENT_TYPE, PDF_BYTES);
  await owner.call('submitFile', {params, body: {consent: true}});
  await expert.call('changeStatus', {params, body: {status: 'in_progress'}});
  await expert.call('sendMessage', {params, body: {id: crypto.randomUUID(), text: 'A message'}});
  await expert.call('addPrivateNote', {params, body: {id: crypto.randomUUID(), text: 'A note'}});
}

/** Persists a session for `role` and a partly filled draft at `step`. Returns the draft's id. */
export async function seedDevice(device: Device, role: Role, step: WizardStep): Promise<string> {
  await device.files.write(localPdf.path, PDF_BYTES);
  await device.files.write(localPhoto.path, JPEG_BYTES);

  const runtime = await createRuntime({backend, device});
  await runtime.session.signIn((await clients[role]).session);
  const {drafts} = runtime.session.store.getState().account!;
  const {type, addressLine, postcode, locality, lat, lon} = content.property;
  const draftId = drafts.create();

  await drafts.change(draftId, 'step', () => step);
  await drafts.change(draftId, 'property', emptyProperty => ({
    ...emptyProperty,
    type,
    addressLine,
    postcode,
    locality,
    position: {lat, lon},
  }));
  await drafts.change(draftId, 'documents', () => [
    {id: document.id, docType: document.docType, otherKind: null, title: null, pdf: localPdf},
  ]);
  await drafts.change(draftId, 'rooms', () => [{...room, photos: [localPhoto]}]);
  await drafts.change(draftId, 'slots', () => content.slots);
  await runtime.stop();
  return draftId;
}
