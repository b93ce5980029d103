import {buffer} from 'node:stream/consumers';
import PdfKit from 'pdfkit';

export function createTwoPagePdf(options: PDFKit.PDFDocumentOptions = {}): Promise<Buffer> {
  const pdf = new PdfKit(options).text('One').addPage().text('Two');
  pdf.end();
  return buffer(pdf);
}
