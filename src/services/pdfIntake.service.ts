import {LIMITS, checkRoomForOneMore} from '@heemfolio/contract';
import type {Device} from '../device';
import type {PickedFile} from '../device/filePicker';
import type {PermissionRefusal} from '../device/permission';
import type {LocalPdf, LocalPhoto} from '../types/media.types';
import {totalBytes} from '../utils/draftMedia';
import {mediaProblemOf, type MediaProblem} from '../utils/mediaProblem';
import {bindPages, importPdf} from './documents.service';
import {removePhotos, storePhoto} from './photos.service';

const MOST_PAGES_AT_ONCE = 50;

export type CameraTrouble = PermissionRefusal | 'unavailable';

export interface PdfRequest {
  title: string;
  folder: string;
  onPdf(pdf: LocalPdf): void;
  /** How many PDFs are welcome; one unless said. */
  most?: number;
  /** What the file's quota leaves for them all. */
  spareBytes?: number;
}

/** One go at adding documents. Each move below takes it and answers what it has become. */
export interface Intake {
  request: PdfRequest;
  /** False where only a ready PDF will do. */
  takesPictures: boolean;
  /** Pictures that wait to be bound into one PDF. */
  pages: LocalPhoto[];
  pdfs: LocalPdf[];
  problems: MediaProblem[];
  cameraTrouble: CameraTrouble | null;
}

function spareBytesAfter({spareBytes = LIMITS.fileBytes}: PdfRequest, pdfs: LocalPdf[]): number {
  return spareBytes - totalBytes(pdfs);
}

async function addPages(
  device: Device,
  intake: Intake,
  pictures: {uri: string; name?: string}[],
): Promise<Intake> {
  const [pages, problems] = [[...intake.pages], [...intake.problems]];
  for (const {uri, name} of pictures) {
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

export const intakeMoves = {
  async scan(device, intake) {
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
      );
    }
    return scan.outcome === 'unavailable' ? {...intake, cameraTrouble: 'unavailable'} : intake;
  },

  async files(device, intake) {
    const {takesPictures} = intake;
    const picked = await device.filePicker.pick({
      accept: takesPictures ? 'pdfOrPictures' : 'pdf',
      multiple: takesPictures,
    });
    const pictures = picked.filter(
      file => takesPictures && file.sizeBytes > 0 && file.mimeType?.startsWith('image/'),
    );
    const others = picked.filter(file => !pictures.includes(file));
    return addPdfs(device, await addPages(device, intake, pictures), others);
  },

  async gallery(device, intake) {
    return addPages(device, intake, await device.gallery.pick(MOST_PAGES_AT_ONCE));
  },

  async bind({files}, intake) {
    const {request, pages, pdfs} = intake;
    const pdf = await bindPages(files, pages, request.folder, spareBytesAfter(request, pdfs));
    await removePhotos(files, pages);
    return {...intake, pages: [], pdfs: [...pdfs, pdf]};
  },
} satisfies Record<string, (device: Device, intake: Intake) => Promise<Intake>>;

export type IntakeMove = keyof typeof intakeMoves;
