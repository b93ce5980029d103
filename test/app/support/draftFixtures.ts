import {LIMITS, type FileContentInput} from '@heemfolio/contract';
import {randomUUID} from 'node:crypto';
import {sampleContent, sampleDocuments} from '../../../dev/samples/content';
import type {DraftStore} from '../../../src/stores/draft.store';
import type {DraftDocument, DraftPhoto, DraftRoom} from '../../../src/types/draft.types';
import type {LocalMedia, LocalPdf} from '../../../src/types/media.types';
import {sha256Of, type PhoneState} from '../fakeDevice';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Unique bytes with a JPEG signature, which is all that the in-memory backend checks. */
export function createJpegBytes(sizeBytes = 64): Uint8Array {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(randomUUID())], sizeBytes);
}

export function createPdfBytes(sizeBytes = 100): Uint8Array {
  return Buffer.concat([Buffer.from(`%PDF-1.7 ${randomUUID()}`)], sizeBytes);
}

function writeMedia(phone: PhoneState, directory: string, bytes: Uint8Array): LocalMedia {
  const id = randomUUID();
  const path = `${directory}/${id}`;
  phone.files.set(path, bytes);
  return {id, path, sizeBytes: bytes.length, sha256: sha256Of(bytes)};
}

export function writePhoto(
  phone: PhoneState,
  directory: string,
  bytes = createJpegBytes(),
): DraftPhoto {
  const media = writeMedia(phone, directory, bytes);
  return {...media, thumbnailPath: media.path, width: 2_048, height: 1_536, caption: ''};
}

export function writePdf(phone: PhoneState, directory: string, bytes = createPdfBytes()): LocalPdf {
  return {...writeMedia(phone, directory, bytes), pages: 1};
}

function groupIntoRooms(photos: DraftPhoto[]): DraftRoom[] {
  const {photosPerRoom} = LIMITS;
  return Array.from({length: Math.ceil(photos.length / photosPerRoom)}, (_, index) => ({
    id: randomUUID(),
    name: `Bedroom ${index + 1}`,
    roomType: 'bedroom',
    photos: photos.slice(index * photosPerRoom, (index + 1) * photosPerRoom),
  }));
}

export interface DraftMediaBytes {
  photos?: Uint8Array[];
  pdfs?: Uint8Array[];
}

/** Stores a draft with media, and returns the content to submit. Its energy certificate is pending. */
export async function writeDraft(drafts: DraftStore, phone: PhoneState, bytes: DraftMediaBytes) {
  const id = drafts.create();
  const directory = drafts.folderOf(id);
  const photos = (bytes.photos ?? [createJpegBytes(), createJpegBytes()]).map(photo =>
    writePhoto(phone, directory, photo),
  );
  const pdfs = (bytes.pdfs ?? [createPdfBytes()]).map(pdf => writePdf(phone, directory, pdf));
  const rooms = groupIntoRooms(photos);
  const documents = pdfs.map((pdf): DraftDocument => ({
    id: randomUUID(),
    docType: 'plans',
    otherKind: null,
    title: null,
    pdf,
  }));
  await drafts.change(id, 'rooms', () => rooms);
  await drafts.change(id, 'documents', () => documents);

  const pendingDocuments = sampleDocuments([], ['energy_certificate']);
  const content: FileContentInput = sampleContent({
    rooms: rooms.map((room, order) => ({
      ...room,
      order,
      photos: room.photos.map(photo => ({id: photo.id})),
    })),
    documents: [
      ...documents.map(({pdf, ...document}) => ({...document, state: 'local' as const})),
      ...pendingDocuments,
    ],
  });
  const pendingDocument = {
    documentId: pendingDocuments[0]!.id,
    docType: 'energy_certificate',
    otherKind: null,
    title: null,
  } as const;
  return {id, content, photos, pdfs, media: [...pdfs, ...photos], pendingDocument};
}

export type DraftFixture = Awaited<ReturnType<typeof writeDraft>>;
