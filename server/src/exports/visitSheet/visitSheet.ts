import {
  luxembourgDay,
  type ExpertFile,
  type Firm,
  type Language,
  type Property,
} from '@heemfolio/contract';
import {BRAND, PRODUCT_NAME} from '../../texts/brand';
import {FORMATS, formatAddressLines, joinFacts} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import {drawDocumentChecklist, drawInspectionChecklist, drawNoteLines} from './checklist';
import {streamContactSheet, type ThumbnailReader} from './contactSheet';
import {
  buildOwnerSection,
  buildPropertySection,
  buildSituationSection,
  buildVisitSection,
} from './facts';
import {FULL, LEFT, PageLayout, RIGHT} from './pageLayout';
import {drawRose} from './rose';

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

export async function* streamVisitSheet(data: VisitSheetData): AsyncGenerator<Buffer> {
  const {file, language, today} = data;
  const {sheet} = TEXTS[language];
  const title = joinFacts(sheet.title, file.fileNumber);
  const visitDay = file.appointment ? luxembourgDay(file.appointment.startsAt) : today;
  const eraseDay = file.eraseAt && FORMATS[language].day(luxembourgDay(file.eraseAt));

  const layout = new PageLayout(title, language);
  drawHeader(layout, title, data);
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
  layout.drawFooters(joinFacts(file.fileNumber, eraseDay && fill(sheet.eraseBy, {day: eraseDay})));

  layout.pdf.end();
  yield* layout.pdf as AsyncIterable<Buffer>;
}
