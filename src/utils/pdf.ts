import {DOCUMENT_TYPE, mediaTypeOf} from '@heemfolio/contract';
import {MediaRejected} from './mediaProblem';
import {stripPdfStreams} from './stripPdfStreams';

const A4_LONG_EDGE_POINTS = 842;
const TAIL_BYTES = 1_024;
/** The library's words for a PDF that opens only with a password or a certificate. */
const LOCKED = /NEEDS PASSWORD|encryption/;

// The library is large, so it is loaded when the first document is added.
function loadLibrary() {
  return import('@cantoo/pdf-lib');
}

/**
 * Rejects a PDF that the expert could not open. One that is whole but beyond the library passes
 * with zero pages. A password that only guards editing is no obstacle.
 */
export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  if (mediaTypeOf(bytes) !== DOCUMENT_TYPE) {
    throw new MediaRejected('not_a_pdf');
  }
  const {PDFDocument, ParseSpeeds} = await loadLibrary();
  try {
    const pdf = await PDFDocument.load(stripPdfStreams(bytes), {
      password: '',
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Medium,
    });
    return pdf.getPageCount();
  } catch (error) {
    if (LOCKED.test(String(error))) {
      throw new MediaRejected('locked');
    }
    if (!String.fromCharCode(...bytes.subarray(-TAIL_BYTES)).includes('%%EOF')) {
      throw new MediaRejected('damaged');
    }
    return 0;
  }
}

/** One page for each JPEG, in the picture's own shape, without compressing it again. */
export async function pdfOfJpegs(jpegs: readonly Uint8Array[]): Promise<Uint8Array> {
  const {PDFDocument} = await loadLibrary();
  const pdf = await PDFDocument.create({updateMetadata: false});
  for (const jpeg of jpegs) {
    const picture = await pdf.embedJpg(jpeg);
    const size = picture.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(picture, size);
  }
  return pdf.save();
}
