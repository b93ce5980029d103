import {
  ACCURACIES,
  CARDINALS,
  CHANNELS,
  CONDITIONS,
  ELEMENTS,
  ENERGY_CLASSES,
  HALVES,
  LIMITS,
  NEWS_KINDS,
  PROPERTY_TYPES,
  REASONS,
  ROOM_TYPES,
  STATUSES,
} from '@heemfolio/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {roleEnum, users} from '../accounts/tables';
import {bytes, instant} from '../database/columns';

export const statusEnum = pgEnum('status', STATUSES);
export const reasonEnum = pgEnum('reason', REASONS);
export const channelEnum = pgEnum('channel', CHANNELS);
export const propertyTypeEnum = pgEnum('property_type', PROPERTY_TYPES);
export const conditionEnum = pgEnum('condition', CONDITIONS);
export const energyClassEnum = pgEnum('energy_class', ENERGY_CLASSES);
export const elementEnum = pgEnum('element', ELEMENTS);
export const cardinalEnum = pgEnum('cardinal', CARDINALS);
export const accuracyEnum = pgEnum('accuracy', ACCURACIES);
export const roomTypeEnum = pgEnum('room_type', ROOM_TYPES);
export const halfEnum = pgEnum('half', HALVES);
export const newsKindEnum = pgEnum('news_kind', NEWS_KINDS);

/** Matched by binary search, which filters rows several times faster than `text[]` does. */
const tsvector = customType<{data: string}>({dataType: () => 'tsvector'});

function within({min, max}: {min: number; max: number}) {
  return sql.raw(`between ${min} and ${max}`);
}

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    fileNumber: text().unique('files_number'),
    ownerId: uuid().references(() => users.id, {onDelete: 'set null'}),
    assigneeId: uuid().references(() => users.id, {onDelete: 'set null'}),
    status: statusEnum().notNull().default('draft'),
    version: integer().notNull().default(1),
    reason: reasonEnum(),
    situationNote: text(),
    valuationDate: date(),
    deadline: date(),
    isLet: boolean(),
    contactName: text(),
    contactPhone: text(),
    contactChannel: channelEnum(),
    keyHolderName: text(),
    keyHolderPhone: text(),
    /** The owner's media, which count against the quota. */
    sizeBytes: integer().notNull().default(0),
    coverMediaRef: uuid(),
    /** The key of this file's media, wrapped by `MEDIA_KEY`. */
    wrappedKey: bytes().notNull(),
    searchTerms: tsvector(),
    /** Set only while the file is open, for the same-address warning. */
    addressKey: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    submittedAt: instant(),
    consentAt: instant(),
    declinedProposalAt: instant(),
    purgeAt: instant(),
    /** `purgeAt`, or sooner after a deletion request. */
    eraseAt: instant(),
    erasureWarnedAt: instant(),
  },
  file => [
    index('files_of_owner').on(file.ownerId, file.createdAt, file.id),
    index('files_submitted').on(file.submittedAt, file.id),
    index('files_by_status').on(file.status, file.submittedAt, file.id),
    index('files_of_assignee').on(file.assigneeId, file.submittedAt, file.id),
    index('files_of_assignee_by_status').on(
      file.assigneeId,
      file.status,
      file.submittedAt,
      file.id,
    ),
    index('files_search').using('gin', file.searchTerms).with({fastupdate: false}),
    index('files_by_address').on(file.addressKey, file.fileNumber),
    index('files_by_erase_date').on(file.eraseAt),
    check('files_quota', sql`${file.sizeBytes} ${within({min: 0, max: LIMITS.fileBytes})}`),
    check(
      'files_submitted_whole',
      sql`num_nulls(${file.fileNumber}, ${file.submittedAt}, ${file.consentAt}, ${file.purgeAt}) in (0, 4)`,
    ),
    check(
      'files_numbered_unless_draft',
      sql`${file.status} = 'deletion_requested' or (${file.status} = 'draft') = (${file.fileNumber} is null)`,
    ),
  ],
);
export type FileRow = typeof files.$inferSelect;

/** Deleting a file's row deletes every row that belongs to it. */
export function fileReference() {
  return uuid()
    .notNull()
    .references(() => files.id, {onDelete: 'cascade'});
}

/** A row rather than a sequence, so that a failed submission gives its number back. */
export const fileCounters = pgTable('file_counters', {
  year: integer().primaryKey(),
  last: integer().notNull(),
});

export const properties = pgTable(
  'properties',
  {
    fileId: fileReference().primaryKey(),
    type: propertyTypeEnum().notNull(),
    addressLine: text().notNull(),
    postcode: text().notNull(),
    locality: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    floorArea: doublePrecision(),
    landArea: doublePrecision(),
    areaApproximate: boolean().notNull(),
    yearBuilt: integer(),
    yearApproximate: boolean().notNull(),
    condition: conditionEnum(),
    energyClass: energyClassEnum(),
    rooms: integer(),
    floor: integer(),
    cadastralReference: text(),
  },
  property => [
    check('properties_postcode', sql`${property.postcode} ~ '^[0-9]{4}$'`),
    check('properties_floor_area', sql`${property.floorArea} ${within(LIMITS.floorArea)}`),
    check('properties_land_area', sql`${property.landArea} ${within(LIMITS.landArea)}`),
    check(
      'properties_land_is_unbuilt',
      sql`(${property.type} = 'land') = (${property.floorArea} is null)`,
    ),
  ],
);

export const orientations = pgTable(
  'orientations',
  {
    fileId: fileReference(),
    id: uuid().notNull().defaultRandom(),
    element: elementEnum().notNull(),
    present: boolean().notNull(),
    headingDeg: doublePrecision(),
    cardinal: cardinalEnum(),
    accuracy: accuracyEnum(),
    manual: boolean().notNull(),
    capturedAt: instant(),
  },
  side => [
    primaryKey({columns: [side.fileId, side.element]}),
    check('orientations_heading', sql`${side.headingDeg} >= 0 and ${side.headingDeg} < 360`),
    check('orientations_present', sql`${side.present} = (${side.headingDeg} is not null)`),
  ],
);

export const rooms = pgTable(
  'rooms',
  {
    fileId: fileReference(),
    id: uuid().notNull(),
    name: text().notNull(),
    roomType: roomTypeEnum().notNull(),
    order: integer().notNull(),
  },
  room => [primaryKey({columns: [room.fileId, room.id]})],
);

export const slots = pgTable(
  'slots',
  {
    fileId: fileReference(),
    id: uuid().notNull().defaultRandom(),
    date: date().notNull(),
    half: halfEnum().notNull(),
  },
  slot => [primaryKey({columns: [slot.fileId, slot.date, slot.half]})],
);

export const statusEvents = pgTable(
  'status_events',
  {
    fileId: fileReference(),
    id: uuid().notNull().defaultRandom(),
    status: statusEnum().notNull(),
    at: instant().notNull(),
    note: text(),
  },
  event => [primaryKey({columns: [event.fileId, event.status]})],
);

/** The thread's messages, and the experts' private notes. */
export const writings = pgTable(
  'writings',
  {
    fileId: fileReference(),
    id: uuid().notNull(),
    isPrivate: boolean().notNull(),
    authorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    authorRole: roleEnum().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
    fileVersion: integer().notNull(),
  },
  writing => [
    primaryKey({columns: [writing.fileId, writing.id]}),
    index('writings_of_author').on(writing.authorId),
    check('writings_private', sql`not ${writing.isPrivate} or ${writing.authorRole} = 'expert'`),
  ],
);

/** The ids of the writes already carried out, so that a repeat changes nothing. */
export const seenActions = pgTable(
  'seen_actions',
  {fileId: fileReference(), id: uuid().notNull()},
  action => [primaryKey({columns: [action.fileId, action.id]})],
);

/** News is flagged to each reader whose `seenVersion` is older. */
export const fileNews = pgTable(
  'file_news',
  {
    fileId: fileReference(),
    audience: roleEnum().notNull(),
    kind: newsKindEnum().notNull(),
    fileVersion: integer().notNull(),
  },
  news => [primaryKey({columns: [news.fileId, news.audience, news.kind]})],
);

export const fileReaders = pgTable(
  'file_readers',
  {
    fileId: fileReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    seenVersion: integer().notNull(),
  },
  reader => [
    primaryKey({columns: [reader.fileId, reader.userId]}),
    index('file_readers_by_user').on(reader.userId),
  ],
);
