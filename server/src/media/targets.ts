import {
  FRESHLY_UPLOADED,
  LIMITS,
  checkPhotoFits,
  checkRoomForOneMore,
  type DocType,
  type MediaFields,
  type RoomForPhoto,
} from '@heemfolio/contract';
import {eq, sql} from 'drizzle-orm';
import {cancelUpcomingVisit, withdrawProposal} from '../appointments/cancellations';
import type {Context} from '../context';
import {pick, selectAs} from '../files/json';
import {placeholdersFor, statement} from '../files/statement';
import {rooms} from '../files/tables';
import type {Target} from './receiveUpload';
import {documents, photos, reports} from './tables';

const findRoom = statement<{fileId: string; roomId: string; id: string}, RoomForPhoto>(
  'room_for_photo',
  () => {
    const {fileId, roomId, id} = placeholdersFor('fileId', 'roomId', 'id');
    const ofFile = sql`from ${photos} where ${photos.fileId} = ${fileId}`;
    return selectAs(
      {
        photoCount: sql`(select count(*)::int ${ofFile} and ${photos.roomId} = ${roomId})`,
        listedRoomId: sql`(select ${photos.roomId} ${ofFile} and ${photos.id} = ${id})`,
      },
      sql`from ${rooms} where ${rooms.fileId} = ${fileId} and ${rooms.id} = ${roomId}`,
    );
  },
);

const savePhoto = statement<typeof photos.$inferInsert>('save_photo', db =>
  db
    .insert(photos)
    .values(placeholdersFor('fileId', 'id', 'roomId', 'position', 'mediaRef', 'width', 'height'))
    .onConflictDoUpdate({
      target: [photos.fileId, photos.id],
      set: {
        mediaRef: sql`excluded.media_ref`,
        width: sql`excluded.width`,
        height: sql`excluded.height`,
      },
    }),
);

const findDocuments = statement<{fileId: string}, {id: string; mediaRef: string | null}>(
  'documents_of_file',
  () =>
    selectAs(
      pick(documents, 'id', 'mediaRef'),
      sql`from ${documents} where ${documents.fileId} = ${sql.placeholder('fileId')}`,
    ),
);

/** A photo that the draft does not list yet goes to the end of its room. */
export function photoTarget(id: string, roomId: string): Target {
  return {
    kind: 'photo',
    targetId: id,
    async findPlace(db, {id: fileId}) {
      const [room] = await findRoom(db, {fileId, roomId, id});
      checkPhotoFits(roomId, room);
      return {
        heldRef: null,
        async fill(tx, mediaRef, dimensions) {
          await savePhoto(tx, {
            fileId,
            id,
            roomId,
            position: room.photoCount,
            mediaRef,
            ...dimensions,
          });
          return {};
        },
      };
    },
  };
}

export function documentTarget(fields: MediaFields, docType: DocType): Target {
  const {documentId: id = fields.id, otherKind, title, pages = 0} = fields;
  return {
    kind: 'document',
    targetId: id,
    async findPlace(db, {id: fileId, status}) {
      const listed = await findDocuments(db, {fileId});
      const document = listed.find(candidate => candidate.id === id);
      if (!document) {
        checkRoomForOneMore(listed.length, LIMITS.documents);
      }
      return {
        heldRef: document?.mediaRef ?? null,
        async fill(tx, mediaRef) {
          const filled = {...FRESHLY_UPLOADED, mediaRef, pages};
          await tx
            .insert(documents)
            .values({fileId, id, position: listed.length, docType, otherKind, title, ...filled})
            .onConflictDoUpdate({
              target: [documents.fileId, documents.id],
              set: {...filled, title},
            });
          return status === 'draft'
            ? {}
            : {news: 'document', announcement: {fileId, kind: 'document_added'}};
        },
      };
    },
  };
}

export function reportTarget(context: Context, fileId: string, expertId: string): Target {
  return {
    kind: 'report',
    targetId: fileId,
    async findPlace(db, file) {
      const [report] = await db.select().from(reports).where(eq(reports.fileId, fileId));
      return {
        heldRef: report?.mediaRef ?? null,
        async fill(tx, mediaRef) {
          const set = {mediaRef, uploadedAt: context.clock.now()};
          await tx
            .insert(reports)
            .values({fileId, ...set})
            .onConflictDoUpdate({target: reports.fileId, set});
          await withdrawProposal(tx, fileId);
          await cancelUpcomingVisit(tx, context, file, expertId);
          return {announcement: {fileId, kind: report ? 'report_replaced' : 'report_ready'}};
        },
      };
    },
  };
}
