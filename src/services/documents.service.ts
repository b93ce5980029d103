import {LIMITS, Refusal, checkUploadSize} from '@heemfolio/contract';
import type {PickedFile} from '../device/filePicker';
import type {LocalFiles} from '../device/localFiles';
import type {LocalPdf, LocalPhoto} from '../types/media.types';
import {newId} from '../utils/newId';
import {countPdfPages, pdfOfJpegs} from '../utils/pdf';
import {totalBytes} from '../utils/draftMedia';

/** An upper bound on the PDF structure around one JPEG. */
const PAGE_OVERHEAD_BYTES = 2_048;

/** Leaves nothing at the new path when `fill` fails. */
async function storePdf(
  files: LocalFiles,
  folder: string,
  fill: (path: string) => Promise<Pick<LocalPdf, 'pages' | 'sizeBytes'>>,
): Promise<LocalPdf> {
  const id = newId();
  const path = `${folder}/${id}.pdf`;
  try {
    return {id, path, ...(await fill(path)), sha256: await files.sha256(path)};
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** Keeps the picked bytes as they are, so that signatures stay valid. */
export async function importPdf(
  files: LocalFiles,
  picked: PickedFile,
  folder: string,
  spareBytes: number,
): Promise<LocalPdf> {
  if (picked.sizeBytes === 0) {
    throw new Refusal('media_empty');
  }
  checkUploadSize(picked.sizeBytes, spareBytes);
  return storePdf(files, folder, async path => {
    await files.keep(picked.uri, path);
    const bytes = await files.read(path);
    return {pages: await countPdfPages(bytes), sizeBytes: bytes.length};
  });
}

/** Groups consecutive `pages` so that each group makes a PDF within `LIMITS.mediaBytes`. */
export function splitPagesBySize(pages: readonly LocalPhoto[]): LocalPhoto[][] {
  const groups: LocalPhoto[][] = [];
  let remainingBytes = 0;
  for (const page of pages) {
    const pageBytes = page.sizeBytes + PAGE_OVERHEAD_BYTES;
    if (pageBytes > remainingBytes) {
      groups.push([]);
      remainingBytes = LIMITS.mediaBytes;
    }
    groups.at(-1)?.push(page);
    remainingBytes -= pageBytes;
  }
  return groups;
}

export async function createPdf(
  files: LocalFiles,
  pages: readonly LocalPhoto[],
  directory: string,
  availableBytes: number,
): Promise<LocalPdf> {
  // Checked twice: the first avoids reading pages that cannot fit, the second is exact.
  checkUploadSize(totalBytes(pages), availableBytes);
  const bytes = await pdfOfJpegs(await Promise.all(pages.map(page => files.read(page.path))));
  checkUploadSize(bytes.length, availableBytes);
  return storePdf(files, directory, async path => {
    await files.write(path, bytes);
    return {pages: pages.length, sizeBytes: bytes.length};
  });
}
