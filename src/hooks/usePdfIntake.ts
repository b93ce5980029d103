import {useEffect, useRef, useState} from 'react';
import {
  intakeMoves,
  type Intake,
  type IntakeMove,
  type PdfRequest,
} from '../services/pdfIntake.service';
import {removePhotos} from '../services/photos.service';
import type {LocalPhoto} from '../types/media.types';
import {mediaProblemOf} from '../utils/mediaProblem';
import {moveItem} from '../utils/moveItem';
import {useDevice} from './useDevice';

/** `any` and `import` first ask where the document is; the others go straight there. */
type Source = 'any' | 'import' | 'scan' | 'pdf';

const FIRST_MOVE: Partial<Record<Source, IntakeMove>> = {scan: 'scan', pdf: 'files'};

interface Shown {
  intake: Intake;
  source: Source;
  isBusy: boolean;
}

function needsAttention({pages, problems, cameraTrouble}: Intake): boolean {
  return pages.length > 0 || problems.length > 0 || cameraTrouble !== null;
}

/** Gets PDFs into a folder, by scan or import. `PdfIntakeSheets` draws it. */
export function usePdfIntake() {
  const device = useDevice();
  const [shown, setShown] = useState<Shown | null>(null);
  const wanted = useRef<Intake | null>(null);

  function show(next: Shown | null) {
    wanted.current = next?.intake ?? null;
    setShown(next);
  }

  useEffect(
    () => () => {
      void removePhotos(device.files, wanted.current?.pages ?? []);
      wanted.current = null;
    },
    [device],
  );

  async function make(move: IntakeMove, {intake, source}: Omit<Shown, 'isBusy'>) {
    const before: Intake = {...intake, problems: [], cameraTrouble: null};
    show({intake: before, source, isBusy: true});
    const after = await intakeMoves[move](device, before).catch((error: unknown): Intake => ({
      ...before,
      problems: [mediaProblemOf(error)],
    }));
    const added = after.pdfs.slice(before.pdfs.length);
    if (wanted.current !== before) {
      await Promise.allSettled(added.map(pdf => device.files.remove(pdf.path)));
      return removePhotos(device.files, after.pages);
    }
    const isOver = !needsAttention(after) && (added.length > 0 || move === FIRST_MOVE[source]);
    show(isOver ? null : {intake: after, source, isBusy: false});
    added.forEach(pdf => after.request.onPdf(pdf));
  }

  function showPages(change: (pages: LocalPhoto[]) => LocalPhoto[]) {
    show(shown && {...shown, intake: {...shown.intake, pages: change(shown.intake.pages)}});
  }

  return {
    shown,
    start(source: Source, request: PdfRequest) {
      const intake = {
        request,
        takesPictures: source !== 'pdf',
        pages: [],
        pdfs: [],
        problems: [],
        cameraTrouble: null,
      };
      const move = FIRST_MOVE[source];
      if (move) {
        void make(move, {intake, source});
      } else {
        show({intake, source, isBusy: false});
      }
    },
    make: (move: IntakeMove) => void (shown && make(move, shown)),
    movePage: (page: LocalPhoto, by: -1 | 1) => showPages(pages => moveItem(pages, page.id, by)),
    removePage(page: LocalPhoto) {
      showPages(pages => pages.filter(each => each !== page));
      void removePhotos(device.files, [page]);
    },
    close() {
      void removePhotos(device.files, shown?.intake.pages ?? []);
      show(null);
    },
  };
}

export type PdfIntake = ReturnType<typeof usePdfIntake>;
