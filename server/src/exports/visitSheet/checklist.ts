import {TERMS, type FileDocument, type Language, type Property} from '@heemfolio/contract';
import {BRAND} from '../../texts/brand';
import {FORMATS, joinFacts} from '../../texts/formats';
import {TEXTS, type Texts} from '../../texts/texts';
import {formatPosition} from '../mediaEntries';
import {FULL, type Cell, type Column, type Fact, type PageLayout} from './pageLayout';

const CHECKBOX_WIDTH = 16;
const LINE_HEIGHT = 22;
const MIN_NOTES_HEIGHT = 100;
/** A document list up to this length moves to the next page whole. */
const MAX_UNBROKEN_ROWS = 8;

function splitColumns(labelWidth: number): [label: Column, value: Column] {
  return [
    {x: FULL.x + CHECKBOX_WIDTH, width: labelWidth - 2 * CHECKBOX_WIDTH},
    {x: FULL.x + labelWidth, width: FULL.width - labelWidth},
  ];
}

const [DOCUMENT_NAME, DOCUMENT_STATE] = splitColumns(350);
const [CHECK_NAME, CHECK_FINDING] = splitColumns(190);

type Check = keyof Texts['sheet']['checks'];

const INTERIOR_CHECKS: Check[] = [
  'areas',
  'windows',
  'heating',
  'installations',
  'damp',
  'annexes',
];

const CHECKS: Record<Property['type'], Check[]> = {
  house: [...INTERIOR_CHECKS, 'structure', 'boundaries', 'surroundings'],
  apartment: [...INTERIOR_CHECKS, 'commonParts', 'surroundings'],
  commercial: [...INTERIOR_CHECKS, 'structure', 'zoning', 'surroundings'],
  land: ['boundaries', 'utilities', 'slope', 'zoning', 'surroundings'],
};

function formatDocumentState(document: FileDocument, language: Language): string {
  const {sheet} = TEXTS[language];
  const {state, verdict, rejectionReason} = document;
  if (state === 'uploaded') {
    return verdict === 'accepted' ? sheet.document.accepted : sheet.document.received;
  }
  const rejection = rejectionReason && TERMS[language].rejection[rejectionReason];
  return state === 'requested'
    ? joinFacts(sheet.document.requested, rejection)
    : sheet.document.missing;
}

function drawCheckbox({pdf, y}: PageLayout, isChecked: boolean): void {
  pdf.save().translate(FULL.x, y + 2);
  pdf.lineWidth(0.75).roundedRect(0, 0, 9, 9, 2).stroke(BRAND.outline);
  if (isChecked) {
    pdf.lineWidth(1.5).path('M2 4.5 L4 6.5 L7.5 2.5').stroke(BRAND.teal);
  }
  pdf.restore();
}

function formatDocumentLabel(document: FileDocument, index: number, language: Language): string {
  return `${formatPosition(index)} ${FORMATS[language].documentKind(document)}`;
}

export function listDocumentFacts(documents: FileDocument[], language: Language): Fact[] {
  return documents.map((document, index) => [
    formatDocumentLabel(document, index, language),
    document.title,
  ]);
}

export function drawDocumentChecklist(
  layout: PageLayout,
  documents: FileDocument[],
  language: Language,
): void {
  if (documents.length === 0) {
    return;
  }
  const unbrokenRowCount = Math.min(documents.length, MAX_UNBROKEN_ROWS);
  layout.drawHeading(TEXTS[language].archive.documents, unbrokenRowCount * LINE_HEIGHT);
  documents.forEach((document, index) => {
    const name = joinFacts(formatDocumentLabel(document, index, language), document.title);
    const cells: Cell[] = [
      {...DOCUMENT_NAME, text: name, style: 'body'},
      {
        ...DOCUMENT_STATE,
        text: formatDocumentState(document, language),
        style: 'label',
        align: 'right',
      },
    ];
    layout.ensureSpace(layout.measureRow(...cells));
    drawCheckbox(layout, document.state === 'uploaded');
    layout.drawRow(...cells);
    layout.drawLine(FULL, BRAND.line, 0.5);
    layout.y += 3;
  });
}

export function drawInspectionChecklist(
  layout: PageLayout,
  propertyType: Property['type'],
  language: Language,
): void {
  const {sheet} = TEXTS[language];
  const checks = CHECKS[propertyType];
  layout.drawHeading(sheet.inspection, checks.length * LINE_HEIGHT);
  for (const check of checks) {
    const top = layout.y;
    drawCheckbox(layout, false);
    layout.drawRow({...CHECK_NAME, text: sheet.checks[check], style: 'body'});
    layout.drawLine(CHECK_FINDING, BRAND.line);
    layout.y = top + LINE_HEIGHT;
  }
}

/** Fills the rest of the page with lines for handwriting. */
export function drawNoteLines(layout: PageLayout, language: Language): void {
  if (layout.remainingHeight < MIN_NOTES_HEIGHT) {
    return;
  }
  layout.drawHeading(TEXTS[language].sheet.notes, LINE_HEIGHT);
  while (layout.remainingHeight >= LINE_HEIGHT) {
    layout.y += LINE_HEIGHT;
    layout.drawLine(FULL, BRAND.line);
  }
}
