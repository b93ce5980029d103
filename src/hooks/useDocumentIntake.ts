import {useEffect, useEffectEvent} from 'react';
import type {PdfRequest} from '../services/pdfIntake.service';
import type {Scan, ScanTarget} from '../types/draft.types';
import type {LocalPhoto} from '../types/media.types';
import {useDocumentName} from './useDocumentName';
import {usePdfIntake, type IntakeSource} from './usePdfIntake';

/** A PDF intake that persists its unsaved pages with `setScan`, and reopens `scan` on mount. */
export function useDocumentIntake(
  [scan, setScan]: [Scan | null, (scan: Scan | null) => Promise<void>],
  createRequest: (target: ScanTarget) => Omit<PdfRequest, 'title' | 'onPagesChange'>,
) {
  const intake = usePdfIntake();
  const getDocumentName = useDocumentName();

  function startIntake(target: ScanTarget, source: IntakeSource, savedPages?: LocalPhoto[]): void {
    const request: PdfRequest = {
      ...createRequest(target),
      title: getDocumentName(target.kind),
      onPagesChange: pages => setScan(pages.length > 0 ? {...target, pages} : null),
    };
    intake.start(source, request, savedPages);
  }

  const resumeScan = useEffectEvent(() => {
    if (scan) {
      startIntake(scan, 'any', scan.pages);
    }
  });
  useEffect(() => resumeScan(), []);

  return {intake, startIntake};
}
