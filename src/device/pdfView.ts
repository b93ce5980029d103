import type {ComponentType} from 'react';

export interface PdfViewProps {
  /** A local URI, from `LocalFiles.uriOf`. */
  uri: string;
  /** Called once loaded, then as the reader scrolls. Pages count from one. */
  onPage(page: number, pageCount: number): void;
  onError(): void;
}

/** Fills its parent. */
export type PdfView = ComponentType<PdfViewProps>;
