import {
  DOCUMENT_STATES,
  DOC_TYPES,
  LIMITS,
  OTHER_KINDS,
  REJECTION_REASONS,
  VERDICTS,
} from '@heemfolio/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import {bytes, instant} from '../database/columns';
import {fileReference, rooms} from '../files/tables';

export const mediaKindEnum = pgEnum('media_kind', ['photo', 'document', 'report']);
export const docTypeEnum = pgEnum('doc_type', DOC_TYPES);
export const otherKindEnum = pgEnum('other_kind', OTHER_KINDS);
export const documentStateEnum = pgEnum('document_state', DOCUMENT_STATES);
export const verdictEnum = pgEnum('verdict', VERDICTS);
export const rejectionReasonEnum = pgEnum('rejection_reason', REJECTION_REASONS);

/** An encrypted object in the storage, under `fileId/ref`. */
function sealedObject() {
  return {
    fileId: fileReference(),
    ref: uuid().notNull(),
    sizeBytes: integer().notNull(),
    /** AES-GCM's nonce, then its tag. */
    seal: bytes().notNull(),
  };
}

export const media = pgTable(
  'media',
  {
    ...sealedObject(),
    /** The phone's name for this content. */
    id: uuid().notNull(),
    kind: mediaKindEnum().notNull(),
    /** The id of the photo, the document or (for a report) the file that received the content. */
    targetId: uuid().notNull(),
    sha256: text().notNull(),
    /** The bytes are gone; the row stays so that a late repeat cannot undo the replacement. */
    isReplaced: boolean().notNull().default(false),
  },
  medium => [
    primaryKey({columns: [medium.fileId, medium.ref]}),
    unique('media_id').on(medium.fileId, medium.id),
    check('media_size', sql`${medium.sizeBytes} between 1 and ${sql.raw(`${LIMITS.mediaBytes}`)}`),
  ],
);
export type Medium = typeof media.$inferSelect;

function createMediaForeignKey(name: string, row: {fileId: PgColumn; mediaRef: PgColumn}) {
  // The default, NO ACTION, costs an extra index lookup for every deleted `media` row.
  return foreignKey({
    name,
    columns: [row.fileId, row.mediaRef],
    foreignColumns: [media.fileId, media.ref],
  }).onDelete('restrict');
}

export const thumbnails = pgTable(
  'thumbnails',
  {...sealedObject(), mediaRef: uuid().notNull()},
  thumbnail => [
    primaryKey({columns: [thumbnail.fileId, thumbnail.mediaRef]}),
    createMediaForeignKey('thumbnails_medium', thumbnail),
  ],
);

/** Stored objects that no file holds: still being written, or dropped and not yet removed. */
export const looseObjects = pgTable(
  'loose_objects',
  {ref: uuid().primaryKey(), fileId: uuid().notNull(), sweepAt: instant().notNull()},
  object => [index('loose_objects_by_sweep_date').on(object.sweepAt)],
);

export const photos = pgTable(
  'photos',
  {
    fileId: fileReference(),
    id: uuid().notNull(),
    roomId: uuid().notNull(),
    position: integer().notNull(),
    caption: text(),
    mediaRef: uuid(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
  },
  photo => [
    primaryKey({columns: [photo.fileId, photo.id]}),
    unique('photos_position').on(photo.fileId, photo.roomId, photo.position),
    foreignKey({
      name: 'photos_room',
      columns: [photo.fileId, photo.roomId],
      foreignColumns: [rooms.fileId, rooms.id],
    }).onDelete('cascade'),
    createMediaForeignKey('photos_medium', photo),
  ],
);

export const documents = pgTable(
  'documents',
  {
    fileId: fileReference(),
    id: uuid().notNull(),
    position: integer().notNull(),
    docType: docTypeEnum().notNull(),
    otherKind: otherKindEnum(),
    title: text(),
    state: documentStateEnum().notNull(),
    pages: integer().notNull().default(0),
    mediaRef: uuid(),
    note: text(),
    verdict: verdictEnum(),
    rejectionReason: rejectionReasonEnum(),
  },
  document => [
    primaryKey({columns: [document.fileId, document.id]}),
    createMediaForeignKey('documents_medium', document),
    check(
      'documents_uploaded',
      sql`${document.state} <> 'uploaded' or ${document.mediaRef} is not null`,
    ),
    check(
      'documents_rejected',
      sql`(${document.verdict} is not distinct from 'rejected') = (${document.rejectionReason} is not null)`,
    ),
  ],
);

export const reports = pgTable(
  'reports',
  {
    fileId: fileReference().primaryKey(),
    mediaRef: uuid().notNull(),
    uploadedAt: instant().notNull(),
  },
  report => [createMediaForeignKey('reports_medium', report)],
);

/** One key wrapped at the first start, which every later start must be able to unwrap. */
export const mediaKeyCheck = pgTable(
  'media_key_check',
  {isOnlyRow: boolean().primaryKey().default(true), wrappedKey: bytes().notNull()},
  row => [check('media_key_check_one_row', sql`${row.isOnlyRow}`)],
);
