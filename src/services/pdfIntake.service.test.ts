import {PDFDocument} from '@cantoo/pdf-lib';
import {LIMITS, MB} from '@heemfolio/contract';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createFakeDevice, sha256Of} from '../../test/app/fakeDevice';
import {createTwoPagePdf} from '../../test/app/samplePdf';
import {intakeActions, type Intake, type PdfRequest} from './pdfIntake.service';

const createPicture = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})
    .png()
    .toBuffer();

/** Imports the files on a phone whose resizer does real work. */
async function importFiles(picked: Record<string, Uint8Array>, request: Partial<PdfRequest> = {}) {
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
  const storedPageCounts: number[] = [];
  const intake = await intakeActions.files(device, start, pages =>
    storedPageCounts.push(pages.length),
  );
  return {device, disk, intake, storedPageCounts};
}

/** Five stored pages of 6 MB each. */
async function importLongScan(request: Partial<PdfRequest> = {}) {
  const picture = await createPicture(30, 40);
  const names = ['1.png', '2.png', '3.png', '4.png', '5.png'];
  const result = await importFiles(Object.fromEntries(names.map(name => [name, picture])), request);
  for (const page of result.intake.pages) {
    page.sizeBytes = 6 * MB;
    result.disk.set(page.path, Buffer.concat([result.disk.get(page.path)!], page.sizeBytes));
  }
  return result;
}

test('each bad file is explained by name, costs the good one nothing and leaves nothing behind', async () => {
  const good = await createTwoPagePdf();
  const {intake, disk} = await importFiles({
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
    const guarded = await createTwoPagePdf({pdfVersion, ownerPassword: 'owner'});
    const {intake} = await importFiles({
      'guarded.pdf': guarded,
      'locked.pdf': await createTwoPagePdf({pdfVersion, userPassword: 'open'}),
    });
    expect(intake.problems).toEqual([{name: 'locked.pdf', reason: 'locked'}]);
    expect(intake.pdfs).toMatchObject([{pages: 2, sha256: sha256Of(guarded)}]);
  },
);

test('PDFs picked together share what is left of the quota, to the byte', async () => {
  const pdf = await createTwoPagePdf();
  const {intake} = await importFiles(
    {'a.pdf': pdf, 'b.pdf': pdf, 'c.pdf': pdf},
    {spareBytes: 2 * pdf.length},
  );
  expect(intake.pdfs).toHaveLength(2);
  expect(intake.problems).toEqual([{name: 'c.pdf', reason: 'file_too_large'}]);
});

test('unsaved pages count as one document towards the limit', async () => {
  const {intake} = await importFiles(
    {'a.pdf': await createTwoPagePdf(), 'page.png': await createPicture(30, 40)},
    {most: 1},
  );
  expect(intake).toMatchObject({
    pdfs: [],
    pages: [{width: 30}],
    problems: [{reason: 'too_many_items'}],
  });
});

test('pictures become one PDF in their order and shape', async () => {
  const {device, disk, intake} = await importFiles({
    'tall.png': await createPicture(300, 600),
    'wide.png': await createPicture(4096, 1024),
  });
  const [pdf] = (await intakeActions.savePages(device, intake)).pdfs;
  const pages = (await PDFDocument.load(disk.get(pdf!.path)!)).getPages();
  expect(pages.map(page => page.getWidth() / page.getHeight())).toEqual([0.5, 4]);
});

test('saving pages adds only the PDF to the disk', async () => {
  const {device, disk, intake} = await importFiles({'page.png': await createPicture(30, 40)});
  const pagePaths = [...disk.keys()];
  const [pdf] = (await intakeActions.savePages(device, intake)).pdfs;
  expect([...disk.keys()]).toEqual([...pagePaths, pdf!.path]);
});

test('each stored page is reported before the next one is processed', async () => {
  expect((await importLongScan()).storedPageCounts).toEqual([0, 1, 2, 3, 4]);
});

test('a scan over 20 MB is split into several PDFs', async () => {
  const {device, intake} = await importLongScan();
  const {pdfs} = await intakeActions.savePages(device, intake);
  expect(pdfs).toMatchObject([{pages: 3}, {pages: 2}]);
});

test('a scan over 20 MB is rejected where only one PDF is accepted', async () => {
  const {device, intake} = await importLongScan({most: 1});
  await expect(intakeActions.savePages(device, intake)).rejects.toThrow('media_too_large');
});

test('a split scan whose second PDF exceeds the quota keeps all pages and no PDF', async () => {
  const {device, disk, intake} = await importLongScan({spareBytes: 25 * MB});
  const expectedPaths = [...disk.keys()];
  await expect(intakeActions.savePages(device, intake)).rejects.toThrow('file_too_large');
  expect([...disk.keys()]).toEqual(expectedPaths);
});

test('pages outlive a full disk, and are saved once there is space', async () => {
  const {device, intake} = await importFiles({'page.png': await createPicture(30, 40)});
  device.state.isDiskFull = true;
  await expect(intakeActions.savePages(device, intake)).rejects.toThrow('No space');
  device.state.isDiskFull = false;
  expect((await intakeActions.savePages(device, intake)).pdfs).toMatchObject([{pages: 1}]);
});
