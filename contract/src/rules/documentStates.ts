import type {z} from 'zod';
import {Refusal} from '../errors';
import {LIMITS} from '../limits';
import type {documentReviewSchema} from '../schemas/actions';
import type {FileDocument} from '../schemas/fileView';
import {refuseFaults} from '../validation';
import {checkRoomForOneMore} from './uploads';

type Standing = Pick<FileDocument, 'state' | 'verdict' | 'rejectionReason'>;

/** New bytes await a new verdict. */
export const FRESHLY_UPLOADED: Standing = {state: 'uploaded', verdict: null, rejectionReason: null};

export function afterReview(
  document: Pick<FileDocument, 'state' | 'note'>,
  review: z.output<typeof documentReviewSchema>,
): Standing & Pick<FileDocument, 'note'> {
  if (document.state !== 'uploaded') {
    throw new Refusal('status_forbids');
  }
  return review.verdict === 'accepted'
    ? {state: 'uploaded', verdict: 'accepted', rejectionReason: null, note: document.note}
    : {state: 'requested', verdict: 'rejected', rejectionReason: review.reason, note: review.note};
}

/** A draft's document that is listed again keeps its bytes, unless it is now to be sent later. */
export function afterListing(
  listed: Pick<FileDocument, 'state'>,
  held: {mediaRef?: string | null; pages?: number} = {},
): Pick<FileDocument, 'state' | 'mediaRef' | 'pages'> {
  if (listed.state === 'pending_later') {
    return {state: 'pending_later', mediaRef: null, pages: 0};
  }
  const {mediaRef = null, pages = 0} = held;
  return {state: mediaRef === null ? 'local' : 'uploaded', mediaRef, pages};
}

/**
 * The document that the owner already promised for later, so that a request for it does not list
 * it twice. Undefined means that the request adds a document under its own id.
 */
export function documentToRequest<
  Listed extends Pick<FileDocument, 'id' | 'docType' | 'otherKind' | 'state'>,
>(
  listed: Listed[],
  request: Pick<FileDocument, 'id' | 'docType' | 'otherKind'>,
): Listed | undefined {
  const {id, docType, otherKind} = request;
  const isSpecific = docType !== 'other' || otherKind !== null;
  const promised = listed.find(
    document =>
      isSpecific &&
      document.state === 'pending_later' &&
      document.docType === docType &&
      document.otherKind === otherKind,
  );
  if (!promised) {
    checkRoomForOneMore(listed.length, LIMITS.documents);
    refuseFaults(
      listed.some(document => document.id === id) ? [{path: 'id', code: 'duplicate'}] : [],
    );
  }
  return promised;
}
