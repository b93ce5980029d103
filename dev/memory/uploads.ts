import {
  FRESHLY_UPLOADED,
  LIMITS,
  MEDIA_KINDS,
  Refusal,
  checkPhotoFits,
  checkRoomForOneMore,
  checkUploadContent,
  checkUploadSize,
  freeBytesFor,
  isRedacted,
  isRepeatedUpload,
  isVisitUpcoming,
  type DocType,
  type FileDocument,
  type MediaFields,
  type MediaReceipt,
} from '@heemfolio/contract';
import {changeFile, type Effects, type FileCall} from './changeFile';
import {
  now,
  type Call,
  type Handlers,
  type Memory,
  type StoredFile,
  type StoredMedium,
} from './memory';
import {findFile} from './views';

export const UNSENT_PHOTO = {
  mediaRef: null,
  state: 'local',
  width: 0,
  height: 0,
  caption: null,
} as const;
export const UNSENT_DOCUMENT = {
  otherKind: null,
  title: null,
  pages: 0,
  mediaRef: null,
  sizeBytes: 0,
  note: null,
  verdict: null,
  rejectionReason: null,
};

interface Target extends Pick<StoredMedium, 'kind' | 'targetId'> {
  fill(view: StoredFile['view'], receipt: MediaReceipt): Effects | void;
}

export function quotaUsed({media}: StoredFile): number {
  return media.reduce(
    (sum, {kind, content}) => sum + (kind === 'report' ? 0 : (content?.size ?? 0)),
    0,
  );
}

function withItem<Item extends {id: string}>(items: Item[], item: Item): Item[] {
  const index = items.findIndex(({id}) => id === item.id);
  return index < 0 ? [...items, item] : items.with(index, item);
}

function photoTarget(id: string, roomId: string): Target {
  return {
    kind: 'photo',
    targetId: id,
    fill({rooms}, {mediaRef}) {
      const room = rooms.find(candidate => candidate.id === roomId);
      const listedRoomId =
        rooms.find(({photos}) => photos.some(photo => photo.id === id))?.id ?? null;
      const place = room && {room, photoCount: room.photos.length, listedRoomId};
      checkPhotoFits(roomId, place);
      const listed = place.room.photos.find(photo => photo.id === id) ?? UNSENT_PHOTO;
      place.room.photos = withItem(place.room.photos, {
        ...listed,
        id,
        roomId,
        mediaRef,
        state: 'uploaded',
      });
    },
  };
}

function documentTarget(fields: MediaFields, docType: DocType): Target {
  const {documentId: id = fields.id, otherKind = null, title, pages = 0} = fields;
  return {
    kind: 'document',
    targetId: id,
    fill(view, {mediaRef, sizeBytes}) {
      if (!view.documents.some(document => document.id === id)) {
        checkRoomForOneMore(view.documents.length, LIMITS.documents);
      }
      const listed = view.documents.find(document => document.id === id) ?? {
        ...UNSENT_DOCUMENT,
        id,
        docType,
        otherKind,
      };
      const filled: FileDocument = {...listed, ...FRESHLY_UPLOADED, mediaRef, sizeBytes, pages};
      view.documents = withItem(view.documents, {...filled, title: title ?? listed.title});
      return view.status === 'draft' ? {} : {news: 'document', expert: {kind: 'document_added'}};
    },
  };
}

function reportTarget(fileId: string): Target {
  return {
    kind: 'report',
    targetId: fileId,
    fill(view, receipt) {
      const kind = view.report ? 'report_replaced' : 'report_ready';
      Object.assign(view, {report: {...receipt, uploadedAt: now()}, proposal: null});
      const visit = view.appointment;
      if (visit && isVisitUpcoming(visit, now())) {
        view.appointment = null;
        return {owner: [{kind: 'visit_cancelled', visit}, {kind}]};
      }
      return {owner: {kind}};
    },
  };
}

function receive(
  memory: Memory,
  call: Call<'uploadReport'>,
  {fill, ...target}: Target,
): MediaReceipt {
  const {id, ...fields} = call.body;
  const {bytes, sha256} = call.sent;
  const {action, type} = MEDIA_KINDS[target.kind];
  const {view, media} = findFile(memory, call.viewer, call.params.id);
  const earlier = media.find(medium => medium.id === id);
  if (earlier && isRepeatedUpload(view, earlier, {...target, sha256})) {
    return earlier;
  }
  const receipt = {mediaRef: crypto.randomUUID(), sizeBytes: bytes.length, sha256};
  changeFile(memory, {...call, body: fields}, action, file => {
    file.media
      .filter(
        ({kind, targetId}) =>
          kind !== 'photo' && kind === target.kind && targetId === target.targetId,
      )
      .forEach(replaced => (replaced.content = null));
    checkUploadSize(bytes.length, freeBytesFor(target.kind, quotaUsed(file)));
    checkUploadContent({head: bytes, sha256}, {...fields, type});
    file.media.push({...receipt, ...target, id, content: new Blob([bytes])});
    file.view.sizeBytes = quotaUsed(file);
    return fill(file.view, receipt);
  });
  return receipt;
}

/** A photo stands in for its own thumbnail. */
async function download(memory: Memory, {viewer, params}: FileCall, mediaRef?: string) {
  const {view, media} = findFile(memory, viewer, params.id);
  const content = media.find(
    medium => medium.mediaRef === (mediaRef ?? view.report?.mediaRef),
  )?.content;
  if (!content || isRedacted(viewer.role, view.status)) {
    throw new Refusal('not_found');
  }
  return new Uint8Array(await content.arrayBuffer());
}

export function uploadHandlers(memory: Memory) {
  return {
    uploadMedia(call) {
      const {id, docType, roomId} = call.body;
      return receive(
        memory,
        call,
        docType ? documentTarget(call.body, docType) : photoTarget(id, roomId as string),
      );
    },
    uploadReport: call => receive(memory, call, reportTarget(call.params.id)),
    downloadMedia: call => download(memory, call, call.params.mediaRef),
    downloadReport: call => download(memory, call),
  } satisfies Partial<Handlers>;
}
