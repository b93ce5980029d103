import {LIMITS, Refusal, checkRoomForOneMore} from '@heemfolio/contract';
import type {Device} from '../device';
import type {PickedFile} from '../device/filePicker';
import type {PermissionRefusal} from '../device/permission';
import type {LocalPdf, LocalPhoto} from '../types/media.types';
import {totalBytes} from '../utils/draftMedia';
import {mediaProblemOf, type MediaProblem} from '../utils/mediaProblem';
import {createPdf, importPdf, splitPagesBySize} from './documents.service';
import {storePhoto} from './photos.service';

const GALLERY_SELECTION_LIMIT = 50;

export type CameraTrouble = PermissionRefusal | 'unavailable';

export interface PdfRequest {
  title: string;
  folder: string;
  onPdf(pdf: LocalPdf): void;
  /** Persists the pages that are not in a PDF yet. Without it they are deleted on unmount. */
  onPagesChange?(pages: LocalPhoto[]): Promise<void>;
  /** The maximum number of PDFs; 1 by default. */
  most?: number;
  /** What the file's quota leaves for them all. */
  spareBytes?: number;
}

/** The state of one document import. Each of `intakeActions` takes it and returns the next. */
export interface Intake {
  request: PdfRequest;
  /** False where only a ready PDF will do. */
  takesPictures: boolean;
  /** Pictures that are not in a PDF yet. */
  pages: LocalPhoto[];
  pdfs: LocalPdf[];
  problems: MediaProblem[];
  cameraTrouble: CameraTrouble | null;
}

export interface PageProgress {
  /** The one-based position of the picture being processed. */
  number: number;
  total: number;
}

type ProgressListener = (storedPages: LocalPhoto[], progress: PageProgress) => void;

function spareBytesAfter({spareBytes = LIMITS.fileBytes}: PdfRequest, pdfs: LocalPdf[]): number {
  return spareBytes - totalBytes(pdfs);
}

async function addPages(
  device: Device,
  intake: Intake,
  pictures: {uri: string; name?: string}[],
  onProgress: ProgressListener,
): Promise<Intake> {
  const [pages, problems] = [[...intake.pages], [...intake.problems]];
  for (const [index, {uri, name}] of pictures.entries()) {
    onProgress([...pages], {number: index + 1, total: pictures.length});
    try {
      pages.push(await storePhoto(device, uri, intake.request.folder));
    } catch (error) {
      problems.push(mediaProblemOf(error, name));
    }
  }
  return {...intake, pages, problems};
}

async function addPdfs({files}: Device, intake: Intake, picked: PickedFile[]): Promise<Intake> {
  const {request, pages} = intake;
  const [pdfs, problems] = [[...intake.pdfs], [...intake.problems]];
  for (const file of picked) {
    try {
      checkRoomForOneMore(pdfs.length + Number(pages.length > 0), request.most ?? 1);
      pdfs.push(await importPdf(files, file, request.folder, spareBytesAfter(request, pdfs)));
    } catch (error) {
      problems.push(mediaProblemOf(error, file.name));
      await Promise.allSettled([files.discard(file.uri)]);
    }
  }
  return {...intake, pdfs, problems};
}

export const intakeActions = {
  async scan(device, intake, onProgress) {
    const permission = await device.camera.requestPermission();
    if (permission !== 'granted') {
      return {...intake, cameraTrouble: permission};
    }
    const scan = await device.scanner.scan();
    if (scan.outcome === 'scanned') {
      return addPages(
        device,
        intake,
        scan.pageUris.map(uri => ({uri})),
        onProgress,
      );
    }
    return scan.outcome === 'unavailable' ? {...intake, cameraTrouble: 'unavailable'} : intake;
  },

  async files(device, intake, onProgress) {
    const {takesPictures} = intake;
    const picked = await device.filePicker.pick({
      accept: takesPictures ? 'pdfOrPictures' : 'pdf',
      multiple: takesPictures,
    });
    const pictures = picked.filter(
      file => takesPictures && file.sizeBytes > 0 && file.mimeType?.startsWith('image/'),
    );
    const others = picked.filter(file => !pictures.includes(file));
    return addPdfs(device, await addPages(device, intake, pictures, onProgress), others);
  },

  async gallery(device, intake, onProgress) {
    return addPages(device, intake, await device.gallery.pick(GALLERY_SELECTION_LIMIT), onProgress);
  },

  /**
   * A scan over the size limit becomes several PDFs, and a failure leaves none.
   * The caller deletes the pages' files once it has stored the result.
   */
  async savePages({files}, intake) {
    const {request, pages, pdfs} = intake;
    const pageGroups = splitPagesBySize(pages);
    if (pdfs.length + pageGroups.length > (request.most ?? 1)) {
      throw new Refusal(pageGroups.length > 1 ? 'media_too_large' : 'too_many_items');
    }
    const createdPdfs: LocalPdf[] = [];
    try {
      for (const group of pageGroups) {
        const availableBytes = spareBytesAfter(request, [...pdfs, ...createdPdfs]);
        createdPdfs.push(await createPdf(files, group, request.folder, availableBytes));
      }
    } catch (error) {
      await Promise.allSettled(createdPdfs.map(pdf => files.remove(pdf.path)));
      throw error;
    }
    return {...intake, pages: [], pdfs: [...pdfs, ...createdPdfs]};
  },
} satisfies Record<
  string,
  (device: Device, intake: Intake, onProgress: ProgressListener) => Promise<Intake>
>;

export type IntakeAction = keyof typeof intakeActions;
