import PDFDocument from 'pdfkit';
import {BRAND, PRODUCT_NAME} from '../../texts/brand';
import {HEAVY, MEDIUM, toPrintableText} from './fonts';

const PAGE = {width: 595.28, height: 841.89, margin: 40};
const FOOTER_TOP = PAGE.height - 36;
const CONTENT_BOTTOM = FOOTER_TOP - 12;
const GUTTER = 24;
const LABEL_WIDTH = 100;
const LABEL_GAP = 8;
const ROW_GAP = 3;
const HEADING_MARGIN = 14;
const HEADING_HEIGHT = 40;

export interface Column {
  x: number;
  width: number;
}

export const FULL: Column = {x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin};
export const LEFT: Column = {x: FULL.x, width: 225};
/** Wider than `LEFT`, so that most e-mail addresses fit on one line. */
export const RIGHT: Column = {
  x: LEFT.x + LEFT.width + GUTTER,
  width: FULL.width - LEFT.width - GUTTER,
};

const STYLES = {
  title: {font: HEAVY, size: 20, color: BRAND.navy},
  subtitle: {font: MEDIUM, size: 12, color: BRAND.secondary},
  reference: {font: HEAVY, size: 11, color: BRAND.teal},
  heading: {font: HEAVY, size: 11, color: BRAND.navy},
  strong: {font: HEAVY, size: 8, color: BRAND.navy},
  marker: {font: HEAVY, size: 8, color: BRAND.white},
  body: {font: MEDIUM, size: 9.5, color: BRAND.ink},
  label: {font: MEDIUM, size: 9.5, color: BRAND.secondary},
  small: {font: MEDIUM, size: 8, color: BRAND.secondary},
};

export interface Cell extends Column {
  text: string;
  style: keyof typeof STYLES;
  align?: 'center' | 'right';
  /** Truncates longer text with an ellipsis. */
  maxLines?: number;
}

/** Each value takes its own row. Empty values are omitted, and so is a label without any. */
export type Fact = [label: string, ...values: (string | number | null | undefined)[]];

export interface FactSection {
  title: string;
  facts: Fact[];
}

function toFactRows(facts: Fact[], {x, width}: Column): Cell[][] {
  return facts.flatMap(([label, ...values]) => {
    const lines = values.map(value => String(value ?? '').trim()).filter(Boolean);
    return lines.map((text, index): Cell[] => [
      {x, width: LABEL_WIDTH - LABEL_GAP, text: index === 0 ? label : '', style: 'label'},
      {x: x + LABEL_WIDTH, width: width - LABEL_WIDTH, text, style: 'body'},
    ]);
  });
}

/** Fills A4 pages from the top. `y` is the top of the next row; all lengths are in points. */
export class PageLayout {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.margin;

  constructor(title: string, language: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      // For the page count in the footers. Images are still written out as they are drawn.
      bufferPages: true,
      font: MEDIUM,
      lang: language,
      info: {Title: title, Creator: PRODUCT_NAME},
    });
  }

  get remainingHeight(): number {
    return CONTENT_BOTTOM - this.y;
  }

  /** Starts a new page unless `height` fits on the current one. */
  ensureSpace(height: number): void {
    if (height > this.remainingHeight) {
      this.pdf.addPage();
      this.y = PAGE.margin;
    }
  }

  measureRow(...cells: Cell[]): number {
    const heights = cells.map(cell => {
      const {width, height: maxHeight = Infinity} = this.applyStyle(cell);
      return Math.min(this.pdf.heightOfString(toPrintableText(cell.text), {width}), maxHeight);
    });
    return Math.max(...heights);
  }

  drawCell(cell: Cell, y: number): void {
    this.pdf.text(toPrintableText(cell.text), cell.x, y, this.applyStyle(cell));
  }

  drawRow(...cells: Cell[]): void {
    const height = this.measureRow(...cells);
    this.ensureSpace(height);
    cells.forEach(cell => this.drawCell(cell, this.y));
    this.y += height + ROW_GAP;
  }

  drawLine({x, width}: Column, color: string, thickness = 0.75): void {
    this.pdf
      .lineWidth(thickness)
      .moveTo(x, this.y)
      .lineTo(x + width, this.y)
      .stroke(color);
  }

  /** Keeps the heading on one page with the first `contentHeight` points below it. */
  drawHeading(text: string, contentHeight: number, column = FULL): void {
    this.ensureSpace(HEADING_HEIGHT + contentHeight);
    const top = this.y;
    this.y += HEADING_MARGIN;
    this.drawRow({...column, text, style: 'heading'});
    this.drawLine(column, BRAND.gold);
    this.y = top + HEADING_HEIGHT;
  }

  drawFacts(facts: Fact[], column: Column): void {
    toFactRows(facts, column).forEach(row => this.drawRow(...row));
  }

  drawSection({title, facts}: FactSection, column = FULL): void {
    const [firstRow] = toFactRows(facts, column);
    if (firstRow) {
      this.drawHeading(title, this.measureRow(...firstRow), column);
      this.drawFacts(facts, column);
    }
  }

  drawSectionPair(left: FactSection, right: FactSection): void {
    const height = Math.max(this.measureSection(left, LEFT), this.measureSection(right, RIGHT));
    this.ensureSpace(height);
    const top = this.y;
    this.drawSection(left, LEFT);
    this.y = top;
    this.drawSection(right, RIGHT);
    this.y = top + height;
  }

  drawFooters(text: string): void {
    const {count: pageCount} = this.pdf.bufferedPageRange();
    for (let index = 0; index < pageCount; index++) {
      const pageNumber = `${index + 1} / ${pageCount}`;
      this.pdf.switchToPage(index);
      this.drawCell({...FULL, text, style: 'small'}, FOOTER_TOP);
      this.drawCell({...FULL, text: pageNumber, style: 'small', align: 'right'}, FOOTER_TOP);
    }
  }

  /** The PDF bytes written since the previous call. */
  *readChunks(): Generator<Buffer> {
    for (let chunk = this.pdf.read(); chunk; chunk = this.pdf.read()) {
      yield chunk as Buffer;
    }
  }

  private measureSection({facts}: FactSection, column: Column): number {
    return toFactRows(facts, column).reduce(
      (height, row) => height + this.measureRow(...row) + ROW_GAP,
      HEADING_HEIGHT,
    );
  }

  /** Selects the cell's font and colour, and returns its text options. */
  private applyStyle({style, width, align, maxLines}: Cell): PDFKit.Mixins.TextOptions {
    const {font, size, color} = STYLES[style];
    this.pdf.font(font).fontSize(size).fillColor(color);
    if (maxLines === undefined) {
      return {width, align};
    }
    const height = Math.ceil(maxLines * this.pdf.currentLineHeight(true));
    return {width, align, height, ellipsis: true};
  }
}
