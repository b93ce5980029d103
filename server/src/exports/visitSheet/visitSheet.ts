import {Readable} from 'node:stream';
import {
  TERMS,
  luxembourgDay,
  type ExpertFile,
  type Firm,
  type Language,
  type Property,
} from '@heemfolio/contract';
import {BRAND, PRODUCT_NAME} from '../../texts/brand';
import {FORMATS, formatAddressLines, joinFacts} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import type {ArchiveEntry} from '../zip';
import {
  drawDocumentChecklist,
  drawInspectionChecklist,
  drawNoteLines,
  listDocumentFacts,
} from './checklist';
import {listPhotoFacts, streamContactSheet, type ThumbnailReader} from './contactSheet';
import {
  buildOwnerSection,
  buildPropertySection,
  buildSituationSection,
  buildVisitSection,
} from './facts';
import {PLACEHOLDER, isPrintable} from './fonts';
import {FULL, LEFT, PageLayout, RIGHT, type Fact} from './pageLayout';
import {drawRose} from './rose';

/** Makes desktop editors decode the text file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

interface VisitSheetData {
  file: ExpertFile & {property: Property};
  firm: Firm;
  language: Language;
  today: string;
  readThumbnail: ThumbnailReader;
}

function drawHeader(layout: PageLayout, title: string, {file, firm}: VisitSheetData): void {
  const [street, town] = formatAddressLines(file.property);
  layout.drawRow(
    {...LEFT, text: firm.name ?? PRODUCT_NAME, style: 'heading', maxLines: 2},
    {...RIGHT, text: title, style: 'reference', align: 'right'},
  );
  layout.y += 4;
  layout.drawLine(FULL, BRAND.navy, 2);
  layout.y += 12;
  layout.drawRow({...FULL, text: street, style: 'title'});
  layout.drawRow({...FULL, text: town, style: 'subtitle'});
}

function formatFooter({file, language}: VisitSheetData): string {
  const day = file.eraseAt && FORMATS[language].day(luxembourgDay(file.eraseAt));
  return joinFacts(file.fileNumber, day && fill(TEXTS[language].sheet.eraseBy, {day}));
}

/** `notice` is printed below the header. */
async function* streamVisitSheet(data: VisitSheetData, notice?: string): AsyncGenerator<Buffer> {
  const {file, language, today} = data;
  const {sheet} = TEXTS[language];
  const title = joinFacts(sheet.title, file.fileNumber);
  const visitDay = file.appointment ? luxembourgDay(file.appointment.startsAt) : today;

  const layout = new PageLayout(title, language);
  drawHeader(layout, title, data);
  if (notice) {
    layout.drawRow({...FULL, text: notice, style: 'strong'});
  }
  layout.drawSection(buildVisitSection(file, today, language));
  layout.drawSectionPair(
    buildPropertySection(file.property, language),
    buildOwnerSection(file, language),
  );
  layout.drawSection(buildSituationSection(file, language));
  drawRose(layout, file.orientations, {day: visitDay, position: file.property}, language);
  drawDocumentChecklist(layout, file.documents, language);
  drawInspectionChecklist(layout, file.property.type, language);
  yield* streamContactSheet(layout, file.rooms, language, data.readThumbnail);
  drawNoteLines(layout, language);
  layout.drawFooters(formatFooter(data));

  layout.pdf.end();
  yield* layout.pdf as AsyncIterable<Buffer>;
}

/** Returns a labelled line for each text on the sheet that the font cannot print in full. */
function listUnprintableLines({file, firm, language, today}: VisitSheetData): string[] {
  const facts: Fact[] = [
    [PRODUCT_NAME, firm.name],
    [TERMS[language].field.address, ...formatAddressLines(file.property)],
    ...buildVisitSection(file, today, language).facts,
    ...buildPropertySection(file.property, language).facts,
    ...buildOwnerSection(file, language).facts,
    ...buildSituationSection(file, language).facts,
    ...listDocumentFacts(file.documents, language),
    ...listPhotoFacts(file.rooms),
  ];
  return facts
    .flatMap(([label, ...values]) => values.map(value => (value ? `${label}: ${value}` : label)))
    .filter(line => !isPrintable(line));
}

function buildPdfEntry(data: VisitSheetData, notice?: string): ArchiveEntry {
  return {
    path: `${TEXTS[data.language].sheet.title}.pdf`,
    open: () => Readable.from(streamVisitSheet(data, notice), {objectMode: false}),
  };
}

/** Returns the PDF and, if the font lacks any of its characters, a text file with those texts. */
export function buildVisitSheetEntries(data: VisitSheetData): ArchiveEntry[] {
  const unprintableLines = listUnprintableLines(data);
  if (unprintableLines.length === 0) {
    return [buildPdfEntry(data)];
  }
  const {sheet} = TEXTS[data.language];
  const fileName = `${sheet.title}.txt`;
  const text = [formatFooter(data), '', ...unprintableLines, ''].join('\n');
  return [
    buildPdfEntry(data, fill(sheet.unprintable, {placeholder: PLACEHOLDER, fileName})),
    {path: fileName, open: () => Readable.from(Buffer.from(BYTE_ORDER_MARK + text))},
  ];
}
