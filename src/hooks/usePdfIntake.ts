import {useEffect, useRef, useState} from 'react';
import {
  intakeActions,
  type Intake,
  type IntakeAction,
  type PageProgress,
  type PdfRequest,
} from '../services/pdfIntake.service';
import {removePhotos} from '../services/photos.service';
import type {LocalPhoto} from '../types/media.types';
import {mediaProblemOf} from '../utils/mediaProblem';
import {moveItem} from '../utils/moveItem';
import {useDevice} from './useDevice';

/** `any` and `import` first ask where the document is; the others go straight there. */
export type IntakeSource = 'any' | 'import' | 'scan' | 'pdf';

const INITIAL_ACTIONS: Partial<Record<IntakeSource, IntakeAction>> = {scan: 'scan', pdf: 'files'};

interface IntakeState {
  intake: Intake;
  source: IntakeSource;
  isBusy: boolean;
  progress?: PageProgress;
}

function needsAttention({pages, problems, cameraTrouble}: Intake): boolean {
  return pages.length > 0 || problems.length > 0 || cameraTrouble !== null;
}

/** Gets PDFs into a directory, by scan or import. `PdfIntakeSheets` renders it. */
export function usePdfIntake() {
  const device = useDevice();
  const [state, setState] = useState<IntakeState | null>(null);
  const activeIntake = useRef<Intake | null>(null);

  /** Deletes dropped pages last, so that a scan resumed after a kill still has its files. */
  async function persistPages(previous: Intake | null, next: Intake | undefined) {
    const pages = next?.pages ?? [];
    await (next ?? previous)?.request.onPagesChange?.(pages);
    const droppedPages = previous?.pages.filter(({id}) => !pages.some(page => page.id === id));
    await removePhotos(device.files, droppedPages ?? []);
  }

  function updateState(next: IntakeState | null) {
    void persistPages(activeIntake.current, next?.intake);
    activeIntake.current = next?.intake ?? null;
    setState(next);
  }

  useEffect(
    () => () => {
      // Android may destroy the activity while the scanner is open; persisted pages must survive.
      if (!activeIntake.current?.request.onPagesChange) {
        void removePhotos(device.files, activeIntake.current?.pages ?? []);
        activeIntake.current = null;
      }
    },
    [device],
  );

  async function runAction(action: IntakeAction, intake: Intake, source: IntakeSource) {
    const before: Intake = {...intake, problems: [], cameraTrouble: null};
    const isCancelled = () => activeIntake.current?.request !== before.request;

    function reportProgress(pages: LocalPhoto[], progress: PageProgress) {
      if (!isCancelled()) {
        updateState({intake: {...before, pages}, source, isBusy: true, progress});
      }
    }

    updateState({intake: before, source, isBusy: true});
    const after = await intakeActions[action](device, before, reportProgress).catch(
      (error: unknown): Intake => ({...before, problems: [mediaProblemOf(error)]}),
    );
    const addedPdfs = after.pdfs.slice(before.pdfs.length);
    if (isCancelled()) {
      await Promise.allSettled(addedPdfs.map(pdf => device.files.remove(pdf.path)));
      return removePhotos(device.files, after.pages);
    }
    addedPdfs.forEach(pdf => after.request.onPdf(pdf));
    const isFinished =
      !needsAttention(after) && (addedPdfs.length > 0 || action === INITIAL_ACTIONS[source]);
    updateState(isFinished ? null : {intake: after, source, isBusy: false});
  }

  function updatePages(update: (pages: LocalPhoto[]) => LocalPhoto[]) {
    updateState(state && {...state, intake: {...state.intake, pages: update(state.intake.pages)}});
  }

  return {
    state,
    /** `pages` resumes a scan that `request.onPagesChange` persisted. */
    start(source: IntakeSource, request: PdfRequest, pages: LocalPhoto[] = []) {
      const intake = {
        request,
        takesPictures: source !== 'pdf',
        pages,
        pdfs: [],
        problems: [],
        cameraTrouble: null,
      };
      const action = INITIAL_ACTIONS[source];
      if (action) {
        void runAction(action, intake, source);
      } else {
        updateState({intake, source, isBusy: false});
      }
    },
    runAction: (action: IntakeAction) =>
      void (state && runAction(action, state.intake, state.source)),
    movePage: (page: LocalPhoto, offset: -1 | 1) =>
      updatePages(pages => moveItem(pages, page.id, offset)),
    removePage: (page: LocalPhoto) => updatePages(pages => pages.filter(({id}) => id !== page.id)),
    close: () => updateState(null),
  };
}

export type PdfIntake = ReturnType<typeof usePdfIntake>;
