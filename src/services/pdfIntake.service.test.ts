import {PDFDocument} from '@cantoo/pdf-lib';
import {LIMITS} from '@heemfolio/contract';
import {buffer} from 'node:stream/consumers';
import PdfKit from 'pdfkit';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createFakeDevice, sha256Of} from '../../test/app/fakeDevice';
import {intakeMoves, type Intake, type PdfRequest} from './pdfIntake.service';

function pdfOf(options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PdfKit(options).text('One').addPage().text('Two');
  pdf.end();
  return buffer(pdf);
}

const pictureOf = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})
    .png()
    .toBuffer();

/** Imports the files on a phone whose resizer does real work. */
async function importing(picked: Record<string, Uint8Array>, request: Partial<PdfRequest> = {}) {
  const device = createFakeDevice();
  const disk = device.state.files;
  device.imageResizer.toJpeg = async (uri, {longEdge}) => {
    const {data, info} = await sharp(disk.get(uri.replace('file:///', '')))
      .resize(longEdge, longEdge, {fit: 'inside', withoutEnlargement: true})
      .jpeg()
      .toBuffer({resolveWithObject: true});
    disk.set(`resized:${uri}`, data);
    return {uri: `resized:${uri}`, width: info.width, height: info.height};
  };
  device.filePicker.pick = async () =>
    Object.entries(picked).map(([name, bytes]) => {
      disk.set(`picked:${name}`, bytes);
      return {
        uri: `picked:${name}`,
        name,
        sizeBytes: bytes.length,
        mimeType: name.endsWith('.png') ? 'image/png' : null,
      };
    });
  const start: Intake = {
    request: {title: 'Plans', folder: 'draft', most: 10, onPdf() {}, ...request},
    takesPictures: true,
    pages: [],
    pdfs: [],
    problems: [],
    cameraTrouble: null,
  };
  return {device, disk, intake: await intakeMoves.files(device, start)};
}

test('each bad file is explained by name, costs the good one nothing and leaves nothing behind', async () => {
  const good = await pdfOf();
  const {intake, disk} = await importing({
    'empty.pdf': new Uint8Array(),
    'letter.docx': Buffer.from('PK not a PDF'),
    'cut.pdf': good.subarray(0, 300),
    'huge.pdf': Buffer.concat([good], LIMITS.mediaBytes + 1),
    'broken.png': Buffer.from('no picture'),
    'good.pdf': good,
  });
  expect(Object.fromEntries(intake.problems.map(({name, reason}) => [name, reason]))).toEqual({
    'empty.pdf': 'media_empty',
    'letter.docx': 'not_a_pdf',
    'cut.pdf': 'damaged',
    'huge.pdf': 'media_too_large',
    'broken.png': 'unreadable_picture',
  });
  expect(intake.pdfs).toMatchObject([{pages: 2, sizeBytes: good.length, sha256: sha256Of(good)}]);
  expect([...disk.keys()]).toEqual([intake.pdfs[0]!.path]);
});

test.each(['1.3', '1.5', '1.7', '1.7ext3'] as const)(
  'with the cipher of PDF %s, only a password to open is refused',
  async pdfVersion => {
    const guarded = await pdfOf({pdfVersion, ownerPassword: 'owner'});
    const {intake} = await importing({
      'guarded.pdf': guarded,
      'locked.pdf': await pdfOf({pdfVersion, userPassword: 'open'}),
    });
    expect(intake.problems).toEqual([{name: 'locked.pdf', reason: 'locked'}]);
    expect(intake.pdfs).toMatchObject([{pages: 2, sha256: sha256Of(guarded)}]);
  },
);

test('PDFs picked together share what is left of the quota, to the byte', async () => {
  const pdf = await pdfOf();
  const {intake} = await importing(
    {'a.pdf': pdf, 'b.pdf': pdf, 'c.pdf': pdf},
    {spareBytes: 2 * pdf.length},
  );
  expect(intake.pdfs).toHaveLength(2);
  expect(intake.problems).toEqual([{name: 'c.pdf', reason: 'file_too_large'}]);
});

test('where one document is wanted, waiting pages hold its place', async () => {
  const {intake} = await importing(
    {'a.pdf': await pdfOf(), 'page.png': await pictureOf(30, 40)},
    {most: 1},
  );
  expect(intake).toMatchObject({
    pdfs: [],
    pages: [{width: 30}],
    problems: [{reason: 'too_many_items'}],
  });
});

test('pictures become one PDF in their order and shape, and only the PDF stays', async () => {
  const {device, disk, intake} = await importing({
    'tall.png': await pictureOf(300, 600),
    'wide.png': await pictureOf(4096, 1024),
  });
  const [pdf] = (await intakeMoves.bind(device, intake)).pdfs;
  const pages = (await PDFDocument.load(disk.get(pdf!.path)!)).getPages();
  expect(pages.map(page => page.getWidth() / page.getHeight())).toEqual([0.5, 4]);
  expect([...disk.keys()]).toEqual([pdf!.path]);
});

test('pages outlive a full disk, and are bound once there is space', async () => {
  const {device, intake} = await importing({'page.png': await pictureOf(30, 40)});
  device.state.isDiskFull = true;
  await expect(intakeMoves.bind(device, intake)).rejects.toThrow('No space');
  device.state.isDiskFull = false;
  expect((await intakeMoves.bind(device, intake)).pdfs).toMatchObject([{pages: 1}]);
});
