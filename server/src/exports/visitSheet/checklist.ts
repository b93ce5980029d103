import {TERMS, type FileDocument, type Language} from '@heemfolio/contract';
import {BRAND} from '../../texts/brand';
import {FORMATS, joinFacts} from '../../texts/formats';
import {TEXTS} from '../../texts/texts';
import {numbered} from '../mediaEntries';
import {FULL, LEFT, RIGHT, type Cell, type Paper} from './paper';

const INDENT = 16;
const NOTE_LINE_HEIGHT = 22;
const LEAST_NOTE_SPACE = 100;

function stateOf(document: FileDocument, language: Language): string {
  const states = TEXTS[language].sheet.document;
  const {state, verdict, rejectionReason} = document;
  if (state === 'uploaded') {
    return verdict === 'accepted' ? states.accepted : states.received;
  }
  return state === 'requested'
    ? joinFacts(states.requested, rejectionReason && TERMS[language].rejection[rejectionReason])
    : states.missing;
}

function drawBox({pdf, y}: Paper, isTicked: boolean): void {
  pdf.save().translate(FULL.x, y + 2);
  pdf.lineWidth(0.75).roundedRect(0, 0, 9, 9, 2).stroke(BRAND.outline);
  if (isTicked) {
    pdf.lineWidth(1.5).path('M2 4.5 L4 6.5 L7.5 2.5').stroke(BRAND.teal);
  }
  pdf.restore();
}

export function drawChecklist(paper: Paper, documents: FileDocument[], language: Language): void {
  if (documents.length > 0) {
    paper.heading(TEXTS[language].archive.documents);
  }
  documents.forEach((document, index) => {
    const name = joinFacts(FORMATS[language].documentKind(document), document.title);
    const cells: Cell[] = [
      {...LEFT, x: LEFT.x + INDENT, text: `${numbered(index)} ${name}`, style: 'body'},
      {...RIGHT, text: stateOf(document, language), style: 'label'},
    ];
    paper.makeRoom(paper.heightOf(...cells));
    drawBox(paper, document.state === 'uploaded');
    paper.row(...cells);
  });
}

/** Rules the rest of the page for handwriting. */
export function drawNoteLines(paper: Paper, language: Language): void {
  if (paper.spaceLeft < LEAST_NOTE_SPACE) {
    return;
  }
  paper.heading(TEXTS[language].sheet.notes);
  while (paper.spaceLeft >= NOTE_LINE_HEIGHT) {
    paper.y += NOTE_LINE_HEIGHT;
    paper.rule(FULL, BRAND.line);
  }
}
