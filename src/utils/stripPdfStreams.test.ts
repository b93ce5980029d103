import {PDFDocument} from '@cantoo/pdf-lib';
import {expect, test} from 'vitest';
import {countPdfPages} from './pdf';
import {stripPdfStreams} from './stripPdfStreams';

const stripText = (text: string) => Buffer.from(stripPdfStreams(Buffer.from(text))).toString();

test('the data of an image stream is removed, and its dictionary kept', () => {
  expect(stripText('<</Subtype/Image/Length 5 0 R>>\r\nstream\r\nDATA\nendstream endobj')).toBe(
    '<</Subtype/Image/Length 5 0 R>>\r\nstreamendstream endobj',
  );
});

test.each([
  ['an object stream', '<</Type/ObjStm>>stream\nDATA\nendstream'],
  ['a cross-reference stream', '<</Type /XRef>>stream\nDATA\nendstream'],
  ['the word in a string', '<</Title(upstream)>> <</Type/ObjStm>>stream\nDATA\nendstream'],
  ['a truncated stream', '<</Subtype/Image>>stream\nDA'],
])('%s is unchanged', (_description, text) => {
  expect(stripText(text)).toBe(text);
});

test('pages inside object streams are still counted', async () => {
  const pdf = await PDFDocument.create();
  ['One', 'Two', 'Three'].forEach(text => pdf.addPage().drawText(text));
  expect(await countPdfPages(await pdf.save({useObjectStreams: true}))).toBe(3);
});
