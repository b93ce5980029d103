import {
  TERMS,
  luxembourgDay,
  type ExpertFile,
  type Language,
  type Property,
} from '@heemfolio/contract';
import {BRAND, PRODUCT_NAME} from '../../texts/brand';
import {FORMATS, joinFacts, postalAddress} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import {numbered} from '../mediaEntries';
import {drawChecklist, drawNoteLines} from './checklist';
import {PHOTOS_PER_ROW, drawPhotoRow} from './contactSheet';
import {contactFacts, propertyFacts, situationFacts, visitFacts} from './facts';
import {FULL, LEFT, Paper, RIGHT, type Cell, type Column, type Fact} from './paper';
import {drawRose} from './rose';

const BANNER_PADDING = 16;

interface SheetSubject {
  file: ExpertFile & {property: Property};
  language: Language;
  now: Date;
  readThumbnail(mediaRef: string): Promise<Buffer | null>;
}

function drawBanner(paper: Paper, title: string, address: string): void {
  const inner = {x: FULL.x + BANNER_PADDING, width: FULL.width - 2 * BANNER_PADDING};
  const note: Cell = {...inner, text: title, style: 'bannerNote'};
  const place: Cell = {...inner, text: address, style: 'banner'};
  const top = paper.y + BANNER_PADDING;
  const height = paper.heightOf(note) + paper.heightOf(place) + 2 * BANNER_PADDING;

  paper.pdf.roundedRect(FULL.x, paper.y, FULL.width, height, 12).fill(BRAND.navy);
  paper.write(note, top);
  paper.write({...note, text: PRODUCT_NAME, align: 'right'}, top);
  paper.write(place, top + paper.heightOf(note));
  paper.y += height;
}

function drawFacts(paper: Paper, {file, language, now}: SheetSubject): void {
  const {sheet} = TEXTS[language];
  function section(title: string, facts: Fact[], column?: Column): void {
    paper.heading(title, column);
    paper.facts(facts, column);
  }

  paper.sideBySide(
    () => section(sheet.property, propertyFacts(file.property, language), LEFT),
    () => section(TERMS[language].role.owner, contactFacts(file, language), RIGHT),
  );
  section(sheet.visit, visitFacts(file, language));
  section(sheet.situation, situationFacts(file, language));

  const day = luxembourgDay(file.appointment?.startsAt ?? now);
  drawRose(paper, file.orientations, {day, position: file.property}, language);
  drawChecklist(paper, file.documents, language);
  drawNoteLines(paper, language);
}

/** The PDF's bytes. It draws a row of photos only when the row before has been read, so memory stays flat. */
export async function* visitSheet(subject: SheetSubject): AsyncGenerator<Buffer> {
  const {file, language} = subject;
  const {sheet} = TEXTS[language];
  const title = joinFacts(sheet.title, file.fileNumber);
  const eraseDay = file.eraseAt && FORMATS[language].day(luxembourgDay(file.eraseAt));
  const footer = joinFacts(file.fileNumber, eraseDay && fill(sheet.eraseBy, {day: eraseDay}));

  const paper = new Paper({title, language, footer});
  drawBanner(paper, title, postalAddress(file.property));
  drawFacts(paper, subject);

  for (const [roomIndex, room] of file.rooms.entries()) {
    const roomType = TERMS[language].roomType[room.roomType];
    const heading = joinFacts(
      `${numbered(roomIndex)} ${room.name}`,
      roomType !== room.name && roomType,
    );
    for (let first = 0; first < room.photos.length; first += PHOTOS_PER_ROW) {
      const row = room.photos.slice(first, first + PHOTOS_PER_ROW).map(async (photo, column) => ({
        index: first + column,
        caption: photo.caption,
        thumbnail: photo.mediaRef ? await subject.readThumbnail(photo.mediaRef) : null,
      }));
      drawPhotoRow(paper, await Promise.all(row), first === 0 ? heading : null);
      yield* paper.takeBytes();
    }
  }
  paper.pdf.end();
  yield* paper.pdf as AsyncIterable<Buffer>;
}
