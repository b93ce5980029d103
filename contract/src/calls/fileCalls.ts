import {
  consentSchema,
  newFileSchema,
  newSlotsSchema,
  visitAnswerSchema,
  writingSchema,
} from '../schemas/actions';
import {fileContentSchema} from '../schemas/fileContent';
import {fileListQuerySchema, fileSummarySchema} from '../schemas/fileSummary';
import {ownerFileSchema, valuationFileSchema} from '../schemas/fileView';
import {mediaFieldsSchema, mediaQuerySchema, mediaReceiptSchema} from '../schemas/media';
import {pageOf} from '../schemas/primitives';
import type {CallTable} from './definition';

export const fileCalls = {
  createFile: {
    summary: 'Create a draft',
    method: 'post',
    path: '/files',
    access: 'owner',
    body: newFileSchema,
    answer: ownerFileSchema,
  },
  saveFile: {
    summary: "Replace a draft's content",
    method: 'put',
    path: '/files/:id',
    access: 'owner',
    body: fileContentSchema,
    answer: ownerFileSchema,
  },
  deleteDraft: {
    summary: 'Delete a draft with its media',
    method: 'delete',
    path: '/files/:id',
    access: 'owner',
  },
  uploadMedia: {
    summary: 'Upload a JPEG photo or a PDF document',
    method: 'post',
    path: '/files/:id/media',
    access: 'owner',
    transfer: 'upload',
    body: mediaFieldsSchema,
    answer: mediaReceiptSchema,
  },
  submitFile: {
    summary: 'Submit a draft, which sets its number and purge date',
    method: 'post',
    path: '/files/:id/submit',
    access: 'owner',
    body: consentSchema,
    answer: ownerFileSchema,
  },
  listFiles: {
    summary: 'List files, newest first',
    method: 'get',
    path: '/files',
    access: 'signedIn',
    query: fileListQuerySchema,
    answer: pageOf(fileSummarySchema),
  },
  getFile: {
    summary: 'Read a file',
    method: 'get',
    path: '/files/:id',
    access: 'signedIn',
    answer: valuationFileSchema,
  },
  markFileSeen: {
    summary: "Clear the reader's news flags on a file",
    method: 'post',
    path: '/files/:id/seen',
    access: 'signedIn',
  },
  downloadMedia: {
    summary: 'Download a photo, its thumbnail or a document',
    method: 'get',
    path: '/files/:id/media/:mediaRef',
    access: 'signedIn',
    transfer: 'download',
    query: mediaQuerySchema,
  },
  downloadReport: {
    summary: 'Download the report',
    method: 'get',
    path: '/files/:id/report',
    access: 'signedIn',
    transfer: 'download',
  },
  changeSlots: {
    summary: 'Give new availability',
    method: 'put',
    path: '/files/:id/slots',
    access: 'owner',
    body: newSlotsSchema,
    answer: ownerFileSchema,
  },
  answerVisit: {
    summary: 'Accept a proposed or confirmed visit, or ask for another time',
    method: 'post',
    path: '/files/:id/appointment/answer',
    access: 'owner',
    body: visitAnswerSchema,
    answer: ownerFileSchema,
  },
  sendMessage: {
    summary: "Write in the file's thread",
    method: 'post',
    path: '/files/:id/messages',
    access: 'signedIn',
    body: writingSchema,
    answer: valuationFileSchema,
  },
  requestDeletion: {
    summary: 'Ask for a file to be erased',
    method: 'post',
    path: '/files/:id/deletion',
    access: 'owner',
    answer: ownerFileSchema,
  },
} as const satisfies CallTable;
