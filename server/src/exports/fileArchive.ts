import {buffer} from 'node:stream/consumers';
import {Refusal, isRedacted, luxembourgDay} from '@heemfolio/contract';
import type {Context} from '../context';
import {findFile, type FileHead} from '../files/findFile';
import {readFile, type Reader} from '../files/readFile';
import type {Viewer} from '../http/handlers';
import {openThumbnail} from '../media/openMedia';
import {mediaEntries} from './mediaEntries';
import type {Archive} from './zip';

export async function findExportableFile(
  {db}: Context,
  reader: Reader,
  fileId: string,
): Promise<FileHead> {
  const head = await findFile(db, reader, fileId);
  if (isRedacted(reader.role, head.status)) {
    throw new Refusal('status_forbids');
  }
  return head;
}

/** Null for a photo too damaged to shrink. */
async function readThumbnail(context: Context, file: FileHead, mediaRef: string) {
  try {
    return await buffer((await openThumbnail(context, file, mediaRef)).content);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unsupported_media') {
      return null;
    }
    throw error;
  }
}

/** What an expert takes to the desk: the visit sheet, the documents, and the photos by room. */
export async function fileArchive(
  context: Context,
  expert: Omit<Viewer, 'sessionId'>,
  fileId: string,
): Promise<Archive> {
  const {language} = expert;
  const head = await findExportableFile(context, expert, fileId);
  const {property, ...file} = await readFile(context.db, {id: expert.id, role: 'expert'}, fileId);
  if (!property || !file.fileNumber) {
    throw new Refusal('status_forbids');
  }

  // Loaded on first use, which spares every start the PDF library's time and memory.
  const {buildVisitSheetEntries} = await import('./visitSheet/visitSheet');
  const sheetEntries = buildVisitSheetEntries({
    file: {...file, property},
    language,
    firm: context.settings.firm,
    today: luxembourgDay(context.clock.now()),
    readThumbnail: (mediaRef: string) => readThumbnail(context, head, mediaRef),
  });
  return {
    name: file.fileNumber,
    entries: [...sheetEntries, ...mediaEntries(context, {...file, ...head}, language)],
  };
}
