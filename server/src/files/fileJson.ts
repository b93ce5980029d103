import {
  propertySchema,
  type Appointment,
  type Contact,
  type ExpertFile,
  type FileDocument,
  type Message,
  type Orientation,
  type OwnerFile,
  type Photo,
  type PrivateNote,
  type Property,
  type Report,
  type Room,
  type StatusEvent,
} from '@heemfolio/contract';
import {sql, type SQL} from 'drizzle-orm';
import {alias, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';
import {users} from '../accounts/tables';
import {appointments} from '../appointments/tables';
import {documents, media, photos, reports} from '../media/tables';
import {jsonRow, jsonRows, literal, pick, type JsonFields} from './json';
import {files, orientations, properties, rooms, slots, statusEvents, writings} from './tables';

const SAME_ADDRESS_FILES_SHOWN = 10;

export function rowsOfFile(table: PgTable & {fileId: PgColumn}): SQL {
  return sql`from ${table} where ${table.fileId} = ${files.id}`;
}

export function visitOfFile(state: 'confirmed' | 'proposed'): SQL {
  return sql`${rowsOfFile(appointments)} and ${appointments.state} = ${literal(state)}`;
}

function userRow(id: PgColumn): SQL {
  return sql`from ${users} where ${users.id} = ${id}`;
}

function nameOf(userId: PgColumn): SQL {
  return sql`(select ${users.name} ${userRow(userId)})`;
}

function sizeOf(mediaRef: PgColumn): SQL {
  return sql`coalesce((select ${media.sizeBytes} ${rowsOfFile(media)} and ${media.ref} = ${mediaRef}), 0)`;
}

function visitJson(state: 'confirmed' | 'proposed'): SQL {
  return jsonRow<Appointment>(
    {
      ...pick(appointments, 'id', 'fileId', 'startsAt', 'durationMin', 'ownerAnswer'),
      confirmedBy: appointments.expertId,
      expertName: nameOf(appointments.expertId),
    },
    visitOfFile(state),
  );
}

const contactJson = jsonRow<Contact>(
  {
    name: files.contactName,
    phone: files.contactPhone,
    channel: files.contactChannel,
    keyHolder: jsonRow(
      {name: files.keyHolderName, phone: files.keyHolderPhone},
      sql`where ${files.keyHolderName} is not null`,
    ),
  },
  sql`where ${files.contactName} is not null`,
);

const photosJson = jsonRows<Photo>(
  {
    ...pick(photos, 'id', 'roomId', 'mediaRef', 'width', 'height', 'caption'),
    state: sql`case when ${photos.mediaRef} is null then 'local' else 'uploaded' end`,
  },
  sql`${rowsOfFile(photos)} and ${photos.roomId} = ${rooms.id} order by ${photos.position}`,
);

const writingFields = {
  ...pick(writings, 'id', 'text', 'at'),
  authorName: sql`case ${writings.authorRole} when 'owner' then ${files.contactName}
    else ${nameOf(writings.authorId)} end`,
};

const sharedFields: JsonFields<Omit<OwnerFile, 'audience'>> = {
  ...pick(files, 'id', 'fileNumber', 'ownerId', 'status', 'version', 'sizeBytes'),
  ...pick(files, 'reason', 'situationNote', 'valuationDate', 'deadline', 'isLet'),
  ...pick(files, 'submittedAt', 'updatedAt', 'consentAt', 'purgeAt', 'eraseAt'),
  property: jsonRow<Property>(
    pick(properties, ...propertySchema.keyof().options),
    rowsOfFile(properties),
  ),
  contact: contactJson,
  orientations: jsonRows<Orientation>(
    {
      ...pick(orientations, 'id', 'element', 'present', 'manual', 'capturedAt'),
      ...pick(orientations, 'headingDeg', 'cardinal', 'accuracy'),
    },
    sql`${rowsOfFile(orientations)} order by ${orientations.element}`,
  ),
  documents: jsonRows<FileDocument>(
    {
      ...pick(documents, 'id', 'docType', 'otherKind', 'title', 'state', 'pages', 'mediaRef'),
      ...pick(documents, 'note', 'verdict', 'rejectionReason'),
      sizeBytes: sizeOf(documents.mediaRef),
    },
    sql`${rowsOfFile(documents)} order by ${documents.position}`,
  ),
  rooms: jsonRows<Room>(
    {...pick(rooms, 'id', 'name', 'roomType', 'order'), photos: photosJson},
    sql`${rowsOfFile(rooms)} order by ${rooms.order}, ${rooms.id}`,
  ),
  slots: jsonRows<OwnerFile['slots'][number]>(
    pick(slots, 'id', 'date', 'half'),
    sql`${rowsOfFile(slots)} order by ${slots.date}, ${slots.half}`,
  ),
  appointment: visitJson('confirmed'),
  proposal: visitJson('proposed'),
  ...pick(files, 'declinedProposalAt'),
  // A status never moves backwards, so its order is the order in time.
  statusEvents: jsonRows<StatusEvent>(
    pick(statusEvents, 'id', 'status', 'at', 'note'),
    sql`${rowsOfFile(statusEvents)} order by ${statusEvents.status}`,
  ),
  messages: jsonRows<Message>(
    {...writingFields, authorRole: writings.authorRole},
    sql`${rowsOfFile(writings)} and not ${writings.isPrivate} order by ${writings.fileVersion}`,
  ),
  report: jsonRow<Report>(
    {...pick(reports, 'mediaRef', 'uploadedAt'), sizeBytes: sizeOf(reports.mediaRef)},
    rowsOfFile(reports),
  ),
};

export const ownerFileJson = jsonRow<OwnerFile>({...sharedFields, audience: literal('owner')});

export const assigneeJson = jsonRow<NonNullable<ExpertFile['assignee']>>(
  {id: users.id, name: sql`coalesce(${users.name}, ${users.email})`},
  userRow(files.assigneeId),
);

const other = alias(files, 'other');

export const expertFileJson = jsonRow<ExpertFile>({
  ...sharedFields,
  audience: literal('expert'),
  owner: jsonRow(pick(users, 'email', 'language'), userRow(files.ownerId)),
  assignee: assigneeJson,
  privateNotes: jsonRows<PrivateNote>(
    writingFields,
    sql`${rowsOfFile(writings)} and ${writings.isPrivate} order by ${writings.fileVersion}`,
  ),
  sameAddressFiles: jsonRows(
    pick(other, 'id', 'fileNumber'),
    sql`from ${files} ${other} where ${other.addressKey} = ${files.addressKey}
      and ${other.id} <> ${files.id}
      order by ${other.fileNumber} desc limit ${sql.raw(`${SAME_ADDRESS_FILES_SHOWN}`)}`,
  ),
});
