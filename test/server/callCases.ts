import {randomUUID} from 'node:crypto';
import type {CallName, OwnerFile, Status} from '@heemfolio/contract';
import {fileContent, freeHour, pdf} from './fileFixtures';
import type {LooseInput} from './support/client';

/** The status with which each caller is rejected. A caller who is not listed must succeed. */
type Rejections = Partial<Record<'anonymous' | 'otherOwner' | 'owner' | 'expert', number>>;

interface CallCase {
  rejections: Rejections;
  /** The status of the file that the call needs, if it needs one. */
  fileStatus?: Status;
  query?: object;
  buildBody?: (file: OwnerFile) => object;
}

const PUBLIC: Rejections = {};
const SIGNED_IN: Rejections = {anonymous: 401};
const ANY_OWNER: Rejections = {anonymous: 401, expert: 403};
const FILE_OWNER: Rejections = {anonymous: 401, otherOwner: 404, expert: 403};
const FILE_OWNER_OR_EXPERT: Rejections = {anonymous: 401, otherOwner: 404};
const EXPERT: Rejections = {anonymous: 401, otherOwner: 403, owner: 403};
const PASSKEY_OWNER: Rejections = {anonymous: 401, otherOwner: 404, expert: 404};
/** An access token is no substitute for the credential in the body. */
const BODY_CREDENTIAL: Rejections = {anonymous: 401, otherOwner: 401, owner: 401, expert: 401};

/** One well-formed request for every call of the API, with its access rule. */
export const CALL_CASES: Record<CallName, CallCase> = {
  getHealth: {rejections: PUBLIC},
  getFirm: {rejections: PUBLIC},
  requestCode: {
    rejections: PUBLIC,
    buildBody: () => ({email: 'someone@example.com', language: 'fr'}),
  },
  verifyCode: {
    rejections: BODY_CREDENTIAL,
    buildBody: () => ({email: 'a@example.com', code: '123456'}),
  },
  getPasskeyOptions: {rejections: SIGNED_IN, buildBody: () => ({purpose: 'register'})},
  verifyPasskey: {
    rejections: BODY_CREDENTIAL,
    buildBody: () => ({challengeId: randomUUID(), response: {id: 'x'}}),
  },
  refreshSession: {rejections: BODY_CREDENTIAL, buildBody: () => ({refreshToken: 'x'})},
  signOut: {rejections: BODY_CREDENTIAL, buildBody: () => ({refreshToken: 'x', everywhere: true})},
  getAccount: {rejections: SIGNED_IN},
  changeAccount: {rejections: SIGNED_IN, buildBody: () => ({name: 'Sample', language: 'en'})},
  deleteAccount: {rejections: ANY_OWNER},
  exportAccount: {rejections: ANY_OWNER},
  mailAccountExport: {rejections: ANY_OWNER},
  listPasskeys: {rejections: SIGNED_IN},
  removePasskey: {rejections: PASSKEY_OWNER},
  registerDevice: {rejections: SIGNED_IN, buildBody: () => ({token: randomUUID()})},
  listNotifications: {rejections: SIGNED_IN},
  acknowledgeNotifications: {rejections: SIGNED_IN, buildBody: () => ({ids: [randomUUID()]})},
  searchAddresses: {rejections: SIGNED_IN, query: {q: 'Dalheim'}},
  listNearbyAddresses: {rejections: SIGNED_IN, query: {lat: 49.5452, lon: 6.2601}},
  placeAddress: {rejections: SIGNED_IN, query: {addressLine: '', postcode: '', locality: 'Wiltz'}},

  createFile: {rejections: FILE_OWNER, fileStatus: 'draft', buildBody: ({id}) => ({id})},
  saveFile: {
    rejections: FILE_OWNER,
    fileStatus: 'draft',
    buildBody: () => fileContent({situationNote: 'Note', deadline: '2030-01-01'}),
  },
  deleteDraft: {rejections: FILE_OWNER, fileStatus: 'draft'},
  uploadMedia: {
    rejections: FILE_OWNER,
    fileStatus: 'received',
    buildBody: () => ({docType: 'other', title: 'Lease', pages: 1}),
  },
  submitFile: {rejections: FILE_OWNER, fileStatus: 'draft', buildBody: () => ({consent: true})},
  listFiles: {rejections: SIGNED_IN, fileStatus: 'in_progress'},
  getFile: {rejections: FILE_OWNER_OR_EXPERT, fileStatus: 'report_ready'},
  markFileSeen: {rejections: FILE_OWNER_OR_EXPERT, fileStatus: 'received'},
  downloadMedia: {rejections: FILE_OWNER_OR_EXPERT, fileStatus: 'received'},
  downloadReport: {rejections: FILE_OWNER_OR_EXPERT, fileStatus: 'report_ready'},
  changeSlots: {
    rejections: FILE_OWNER,
    fileStatus: 'received',
    buildBody: () => ({slots: fileContent().slots}),
  },
  answerVisit: {
    rejections: FILE_OWNER,
    fileStatus: 'appointment_confirmed',
    buildBody: file => ({appointmentId: getAppointmentId(file), answer: 'accepted'}),
  },
  sendMessage: {
    rejections: FILE_OWNER_OR_EXPERT,
    fileStatus: 'in_progress',
    buildBody: () => ({text: 'Hello'}),
  },
  requestDeletion: {rejections: FILE_OWNER, fileStatus: 'in_progress'},

  countInbox: {rejections: EXPERT},
  changeStatus: {
    rejections: EXPERT,
    fileStatus: 'received',
    buildBody: () => ({status: 'in_progress', note: 'Note'}),
  },
  takeOverFile: {
    rejections: EXPERT,
    fileStatus: 'in_progress',
    buildBody: () => ({expectedVersion: undefined}),
  },
  requestDocument: {
    rejections: EXPERT,
    fileStatus: 'received',
    buildBody: () => ({docType: 'notarial_deed', note: 'Note'}),
  },
  reviewDocument: {
    rejections: EXPERT,
    fileStatus: 'received',
    buildBody: () => ({verdict: 'accepted'}),
  },
  addPrivateNote: {rejections: EXPERT, fileStatus: 'received', buildBody: () => ({text: 'Damp'})},
  bookVisit: {rejections: EXPERT, fileStatus: 'in_progress', buildBody: () => freeHour()},
  cancelVisit: {
    rejections: EXPERT,
    fileStatus: 'appointment_confirmed',
    buildBody: file => ({appointmentId: getAppointmentId(file)}),
  },
  uploadReport: {rejections: EXPERT, fileStatus: 'appointment_confirmed', buildBody: () => ({})},
  listVisits: {rejections: EXPERT},
  exportFile: {rejections: EXPERT, fileStatus: 'received'},
  mailFileExport: {rejections: EXPERT, fileStatus: 'received'},
};

function getAppointmentId(file: OwnerFile): string {
  return file.appointment?.id ?? randomUUID();
}

export function getPathParams({id, documents: [document]}: OwnerFile) {
  return {id, documentId: document.id, mediaRef: document.mediaRef!};
}

/** Every body gets a new idempotency `id`, which calls that have no such field ignore. */
export function buildCallInput(name: CallName, file?: OwnerFile): LooseInput {
  const {query, buildBody} = CALL_CASES[name];
  return {
    params: file && getPathParams(file),
    query,
    body: buildBody && {id: randomUUID(), ...buildBody(file!)},
    file: pdf(),
  };
}
