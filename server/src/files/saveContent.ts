import {randomUUID} from 'node:crypto';
import {afterListing, refuseFaults, slotFaults, type FileContent} from '@heemfolio/contract';
import {and, eq, notInArray, sql} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {removeLooseObjects} from '../media/looseObjects';
import {releaseMedia} from '../media/releaseMedia';
import {documents, media, photos} from '../media/tables';
import {changeFile} from './changeFile';
import {insertJsonRows, literal} from './json';
import type {Reader} from './readFile';
import {statement} from './statement';
import {orientations, properties, rooms, slots, type FileRow} from './tables';

interface Items {
  photos: (typeof photos.$inferSelect)[];
  documents: (typeof documents.$inferSelect)[];
}

const CONTENT_TABLES = {properties, orientations, slots, rooms, photos, documents};

type ContentRows = {
  [Name in keyof typeof CONTENT_TABLES]: (typeof CONTENT_TABLES)[Name]['$inferSelect'][];
};

const insertContentRows = statement<{rows: ContentRows}>('insert_content', () => {
  const inserts = Object.entries(CONTENT_TABLES).map(([name, table]) => {
    const tableRows = sql`(select rows -> ${literal(name)} from input)`;
    return sql`${sql.identifier(`new_${name}`)} as (${insertJsonRows(table, tableRows)})`;
  });
  return sql`with input as (select ${sql.placeholder('rows')}::jsonb as rows),
    ${sql.join(inserts, sql`, `)} select`;
});

async function clearContent(tx: Transaction, fileId: string): Promise<Items> {
  const earlier = {
    photos: await tx.delete(photos).where(eq(photos.fileId, fileId)).returning(),
    documents: await tx.delete(documents).where(eq(documents.fileId, fileId)).returning(),
  };
  for (const table of [rooms, properties, orientations, slots]) {
    await tx.delete(table).where(eq(table.fileId, fileId));
  }
  return earlier;
}

/** An item that is listed again keeps the bytes that it already has. */
function itemsOf(fileId: string, content: FileContent, earlier: Items): Items {
  const earlierPhotos = new Map(earlier.photos.map(photo => [photo.id, photo]));
  return {
    photos: content.rooms.flatMap(room =>
      room.photos.map((photo, position) => ({
        ...(earlierPhotos.get(photo.id) ?? {mediaRef: null, width: 0, height: 0}),
        ...photo,
        fileId,
        roomId: room.id,
        position,
      })),
    ),
    documents: content.documents.map((document, position) => {
      const held = earlier.documents.find(({id}) => id === document.id);
      return {
        ...document,
        ...afterListing(document, held),
        fileId,
        position,
        note: null,
        verdict: null,
        rejectionReason: null,
      };
    }),
  };
}

async function insertContent(tx: Transaction, fileId: string, content: FileContent, items: Items) {
  await insertContentRows(tx, {
    rows: {
      ...items,
      properties: [{...content.property, fileId}],
      orientations: content.orientations.map(({id = randomUUID(), capturedAt, ...orientation}) => ({
        ...orientation,
        id,
        fileId,
        capturedAt: capturedAt === null ? null : new Date(capturedAt),
      })),
      slots: content.slots.map(slot => ({...slot, id: randomUUID(), fileId})),
      rooms: content.rooms.map(({photos: _photos, ...room}) => ({...room, fileId})),
    },
  });
}

async function dropUnlistedMedia(tx: Transaction, fileId: string, items: Items) {
  const listedRefs = [...items.photos, ...items.documents].flatMap(item => item.mediaRef ?? []);
  const isUnlisted = notInArray(media.ref, listedRefs);
  const refs = await releaseMedia(tx, fileId, isUnlisted);
  const dropped = await tx
    .delete(media)
    .where(and(eq(media.fileId, fileId), isUnlisted))
    .returning();
  const freedBytes = dropped.reduce(
    (sum, medium) => sum + (medium.isReplaced ? 0 : medium.sizeBytes),
    0,
  );
  return {refs, freedBytes};
}

function columnsOf(content: FileContent): Partial<FileRow> {
  const {reason, situationNote, valuationDate, deadline, isLet, contact} = content;
  return {
    reason,
    situationNote,
    valuationDate,
    deadline,
    isLet,
    contactName: contact.name,
    contactPhone: contact.phone,
    contactChannel: contact.channel,
    keyHolderName: contact.keyHolder?.name ?? null,
    keyHolderPhone: contact.keyHolder?.phone ?? null,
  };
}

export async function saveContent(
  context: Context,
  viewer: Reader,
  fileId: string,
  content: FileContent,
): Promise<JsonText> {
  let dropped = {refs: [] as string[], freedBytes: 0};
  const answer = await changeFile(
    context,
    {viewer, fileId, action: 'editDraft'},
    async (tx, file, now) => {
      refuseFaults(slotFaults(content.slots, now));
      const isFirstSave = file.version === 1;
      const earlier = isFirstSave ? {photos: [], documents: []} : await clearContent(tx, fileId);
      const items = itemsOf(fileId, content, earlier);
      await insertContent(tx, fileId, content, items);
      if (file.sizeBytes > 0) {
        dropped = await dropUnlistedMedia(tx, fileId, items);
      }
      return {set: {...columnsOf(content), sizeBytes: file.sizeBytes - dropped.freedBytes}};
    },
  );
  await removeLooseObjects(context, dropped.refs);
  return answer;
}
