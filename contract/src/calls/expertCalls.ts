import {
  bookingSchema,
  cancellationSchema,
  documentRequestSchema,
  documentReviewSchema,
  statusChangeSchema,
  versionedSchema,
  writingSchema,
} from '../schemas/actions';
import {
  inboxCountsSchema,
  inboxScopeSchema,
  visitListQuerySchema,
  visitSchema,
} from '../schemas/fileSummary';
import {expertFileSchema} from '../schemas/fileView';
import {mediaReceiptSchema, reportFieldsSchema} from '../schemas/media';
import {pageOf} from '../schemas/primitives';
import type {CallTable} from './definition';

export const expertCalls = {
  countInbox: {
    summary: 'Count submitted files by status',
    method: 'get',
    path: '/inbox/counts',
    access: 'expert',
    query: inboxScopeSchema,
    answer: inboxCountsSchema,
  },
  changeStatus: {
    summary: 'Start or close a file',
    method: 'post',
    path: '/files/:id/status',
    access: 'expert',
    body: statusChangeSchema,
    answer: expertFileSchema,
  },
  takeOverFile: {
    summary: "Take over a colleague's file",
    method: 'post',
    path: '/files/:id/assignment',
    access: 'expert',
    body: versionedSchema,
    answer: expertFileSchema,
  },
  requestDocument: {
    summary: 'Ask the owner for a document',
    method: 'post',
    path: '/files/:id/document-requests',
    access: 'expert',
    body: documentRequestSchema,
    answer: expertFileSchema,
  },
  reviewDocument: {
    summary: 'Accept a document, or reject and reopen it',
    method: 'post',
    path: '/files/:id/documents/:documentId/review',
    access: 'expert',
    body: documentReviewSchema,
    answer: expertFileSchema,
  },
  addPrivateNote: {
    summary: 'Add a note that only experts read',
    method: 'post',
    path: '/files/:id/notes',
    access: 'expert',
    body: writingSchema,
    answer: expertFileSchema,
  },
  bookVisit: {
    summary: 'Confirm, propose or move the visit',
    method: 'post',
    path: '/files/:id/appointment',
    access: 'expert',
    body: bookingSchema,
    answer: expertFileSchema,
  },
  cancelVisit: {
    summary: 'Cancel the visit or withdraw the proposal',
    method: 'post',
    path: '/files/:id/appointment/cancellation',
    access: 'expert',
    body: cancellationSchema,
    answer: expertFileSchema,
  },
  uploadReport: {
    summary: 'Publish or replace the report',
    method: 'post',
    path: '/files/:id/report',
    access: 'expert',
    transfer: 'upload',
    body: reportFieldsSchema,
    answer: mediaReceiptSchema,
  },
  listVisits: {
    summary: "List the expert's confirmed or proposed visits, earliest first",
    method: 'get',
    path: '/appointments',
    access: 'expert',
    query: visitListQuerySchema,
    answer: pageOf(visitSchema),
  },
  exportFile: {
    summary: 'Download a ZIP of visit sheet, documents and photos',
    method: 'get',
    path: '/files/:id/export',
    access: 'expert',
    transfer: 'download',
  },
  mailFileExport: {
    summary: "Mail the expert a short-lived link to the file's ZIP",
    method: 'post',
    path: '/files/:id/export-link',
    access: 'expert',
  },
} as const satisfies CallTable;
