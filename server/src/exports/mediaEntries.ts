import type {Language, ValuationFile} from '@heemfolio/contract';
import sanitize from 'sanitize-filename';
import type {Context} from '../context';
import {openMedium} from '../media/openMedia';
import type {KeyedFile} from '../media/sealedObjects';
import {FORMATS} from '../texts/formats';
import {TEXTS} from '../texts/texts';
import type {ArchiveEntry} from './zip';

/** Keeps whole paths under the 260 characters that Windows unpacks. */
const LONGEST_NAME = 48;

export function formatPosition(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** The number keeps the order, and keeps equal names apart. */
function safeName(index: number, ...words: (string | null)[]): string {
  const label = words.filter(Boolean).join(' - ').replace(/\s+/g, ' ');
  return sanitize(`${formatPosition(index)} ${[...label].slice(0, LONGEST_NAME).join('')}`.trim(), {
    replacement: '_',
  });
}

/** A file's documents, photos and report, byte for byte as they were uploaded. */
export function mediaEntries(
  context: Context,
  file: KeyedFile & Pick<ValuationFile, 'documents' | 'rooms' | 'report'>,
  language: Language,
): ArchiveEntry[] {
  const {archive} = TEXTS[language];
  const {documentKind} = FORMATS[language];

  const documents = file.documents.map((document, index) => ({
    path: `${archive.documents}/${safeName(index, documentKind(document), document.title)}.pdf`,
    mediaRef: document.mediaRef,
  }));
  const photos = file.rooms.flatMap((room, roomIndex) =>
    room.photos.map((photo, index) => ({
      path: `${archive.photos}/${safeName(roomIndex, room.name)}/${safeName(index, photo.caption)}.jpg`,
      mediaRef: photo.mediaRef,
    })),
  );
  const report = {path: `${archive.report}.pdf`, mediaRef: file.report?.mediaRef};

  return [...documents, ...photos, report].flatMap(({path, mediaRef}) =>
    mediaRef ? [{path, open: async () => (await openMedium(context, file, mediaRef)).content}] : [],
  );
}
