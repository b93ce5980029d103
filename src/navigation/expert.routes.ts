import type {LocalPdf} from '../types/media.types';

export type ExpertRoutes = {
  ExpertFile: {fileId: string};
  DocumentReview: {fileId: string; documentId: string};
  BookVisit: {fileId: string};
  PrivateNotes: {fileId: string};
  ReportPreview: {fileId: string; pdf: LocalPdf};
};
