import {box, line, shape, svg} from './shapes';

const A4 = {width: 595, height: 842};
const SCAN_PIXELS = 1_240;

/** Measured in points from the top left. A path without `stroke` is filled. */
export type Mark =
  | {text: string; x: number; y: number; size: number; color: string; bold: boolean}
  | {path: string; color: string; stroke?: number};

export function pageAsSvg(marks: Mark[]): string {
  return svg(A4, SCAN_PIXELS, [
    box(0, 0, A4.width, A4.height, '#FCFBF8'),
    ...marks.map(mark => {
      if ('path' in mark) {
        const {path, color, stroke} = mark;
        return stroke ? line(path, color, stroke) : shape(path, color);
      }
      const font = `font:${mark.bold ? 700 : 400} ${mark.size}px Helvetica,Arial,sans-serif`;
      return `<text x="${mark.x}" y="${mark.y}" fill="${mark.color}" style="${font}">${mark.text}</text>`;
    }),
  ]);
}

export async function pagesAsPdf(pages: Mark[][]): Promise<Uint8Array> {
  const {PDFDocument, StandardFonts, colorString} = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const marks of pages) {
    const page = pdf.addPage([A4.width, A4.height]);
    for (const mark of marks) {
      const color = colorString(mark.color).rgb;
      if ('path' in mark) {
        const paint = mark.stroke ? {borderColor: color, borderWidth: mark.stroke} : {color};
        page.drawSvgPath(mark.path, {x: 0, y: A4.height, ...paint});
      } else {
        const {text, x, y, size} = mark;
        page.drawText(text, {x, y: A4.height - y, size, color, font: mark.bold ? bold : regular});
      }
    }
  }
  return pdf.save();
}
