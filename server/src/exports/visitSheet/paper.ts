import PDFDocument from 'pdfkit';
import {packedPath} from '../../assets';
import {BRAND, PRODUCT_NAME} from '../../texts/brand';

export const PAGE = {width: 595.28, height: 841.89, margin: 40};
const FOOTER_TOP = PAGE.height - 36;
const CONTENT_BOTTOM = FOOTER_TOP - 12;
const GUTTER = 24;
const LABEL_WIDTH = 92;
const ROW_GAP = 4;
const HEADING_GAP = 14;

export interface Column {
  x: number;
  width: number;
}

export const FULL: Column = {x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin};
export const LEFT: Column = {x: FULL.x, width: (FULL.width - GUTTER) / 2};
export const RIGHT: Column = {x: LEFT.x + LEFT.width + GUTTER, width: LEFT.width};

const MEDIUM = packedPath('assets/fonts/Manrope-Medium.ttf');
const HEAVY = packedPath('assets/fonts/Manrope-ExtraBold.ttf');

const STYLES = {
  bannerNote: {font: HEAVY, size: 10, color: BRAND.gold},
  banner: {font: HEAVY, size: 18, color: BRAND.white},
  heading: {font: HEAVY, size: 12, color: BRAND.navy},
  strong: {font: HEAVY, size: 9, color: BRAND.navy},
  marker: {font: HEAVY, size: 8, color: BRAND.white},
  body: {font: MEDIUM, size: 9.5, color: BRAND.ink},
  label: {font: MEDIUM, size: 9.5, color: BRAND.secondary},
  small: {font: MEDIUM, size: 8, color: BRAND.secondary},
};
type Style = keyof typeof STYLES;

export interface Cell extends Column {
  text: string;
  style: Style;
  align?: 'center' | 'right';
}

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | number | null | undefined];

/** Line breaks in what people typed would let one value grow taller than a page. */
function oneParagraph(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A4 pages filled from the top; `y` is where the next row goes. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.margin;
  private pageNumber = 0;

  constructor(private readonly about: {title: string; language: string; footer: string}) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      font: MEDIUM,
      lang: about.language,
      info: {Title: about.title, Creator: PRODUCT_NAME},
    });
    this.newPage();
  }

  get spaceLeft(): number {
    return CONTENT_BOTTOM - this.y;
  }

  newPage(): void {
    this.pdf.addPage();
    this.pageNumber += 1;
    this.y = PAGE.margin;
    this.write({...FULL, text: this.about.footer, style: 'small'}, FOOTER_TOP);
    this.write({...FULL, text: `${this.pageNumber}`, style: 'small', align: 'right'}, FOOTER_TOP);
  }

  makeRoom(height: number): void {
    if (height > this.spaceLeft) {
      this.newPage();
    }
  }

  heightOf(...cells: Cell[]): number {
    return Math.max(
      ...cells.map(({text, style, width}) =>
        this.styled(style).heightOfString(oneParagraph(text), {width}),
      ),
    );
  }

  write({text, style, x, width, align}: Cell, y: number): void {
    this.styled(style).text(oneParagraph(text), x, y, {width, align});
  }

  row(...cells: Cell[]): void {
    const height = this.heightOf(...cells);
    this.makeRoom(height);
    cells.forEach(cell => this.write(cell, this.y));
    this.y += height + ROW_GAP;
  }

  rule({x, width}: Column, color: string): void {
    this.pdf
      .moveTo(x, this.y)
      .lineTo(x + width, this.y)
      .lineWidth(0.75)
      .stroke(color);
  }

  /** Stays on one page with the first `keepWith` points of what follows. */
  heading(text: string, column = FULL, keepWith = 40): void {
    const cell: Cell = {...column, text, style: 'heading'};
    this.makeRoom(2 * HEADING_GAP + this.heightOf(cell) + keepWith);
    this.y += HEADING_GAP;
    this.row(cell);
    this.rule(column, BRAND.gold);
    this.y += 2 * ROW_GAP;
  }

  facts(facts: Fact[], {x, width} = FULL): void {
    for (const [label, value] of facts) {
      const text = String(value ?? '');
      if (text) {
        this.row(
          {x, width: LABEL_WIDTH - ROW_GAP, text: label, style: 'label'},
          {x: x + LABEL_WIDTH, width: width - LABEL_WIDTH, text, style: 'body'},
        );
      }
    }
  }

  /** Both must fit on the page as it is. */
  sideBySide(left: () => void, right: () => void): void {
    const top = this.y;
    left();
    const leftBottom = this.y;
    this.y = top;
    right();
    this.y = Math.max(this.y, leftBottom);
  }

  /** What has been finished since the last call. */
  *takeBytes(): Generator<Buffer> {
    for (let chunk = this.pdf.read(); chunk; chunk = this.pdf.read()) {
      yield chunk as Buffer;
    }
  }

  private styled(style: Style): PDFKit.PDFDocument {
    const {font, size, color} = STYLES[style];
    return this.pdf.font(font).fontSize(size).fillColor(color);
  }
}
