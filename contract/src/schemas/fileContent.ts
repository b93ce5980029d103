import {z} from 'zod';
import {cardinalOf, headingOf} from '../compass';
import {
  ACCURACIES,
  CARDINALS,
  CHANNELS,
  DOC_TYPES,
  ELEMENTS,
  HALVES,
  OTHER_KINDS,
  REASONS,
  ROOM_TYPES,
  UPLOAD_STATES,
} from '../enums';
import {LIMITS} from '../limits';
import {
  daySchema,
  flagSchema,
  idSchema,
  instantSchema,
  makeOptional,
  nameSchema,
  orNull,
  phoneSchema,
  textSchema,
} from './primitives';
import {propertyInputSchema} from './property';

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

/** Counts before it reads the items, so that an oversized list is refused quickly. */
function distinctList<Item extends z.ZodType>(
  item: Item,
  most: number,
  keyOf: (entry: z.output<Item>) => string,
) {
  return z
    .array(z.unknown() as z.ZodType<z.input<Item>, z.input<Item>>)
    .max(most, 'too_many')
    .pipe(z.array(item).refine(list => areDistinct(list.map(keyOf)), 'duplicate'));
}

/** The heading decides the cardinal; a cardinal alone is a choice made by hand. */
const orientationInputSchema = z
  .object({
    id: makeOptional(idSchema),
    element: z.enum(ELEMENTS),
    present: z.boolean(),
    headingDeg: orNull(z.number().min(0).lt(360)),
    cardinal: orNull(z.enum(CARDINALS)),
    accuracy: orNull(z.enum(ACCURACIES)),
    manual: flagSchema,
    capturedAt: orNull(instantSchema),
  })
  .refine(side => !side.present || side.headingDeg !== null || side.cardinal !== null, {
    path: ['headingDeg'],
    error: 'required',
  })
  .overwrite(side => {
    const headingDeg = side.headingDeg ?? (side.cardinal && headingOf(side.cardinal));
    return side.present && headingDeg !== null
      ? {
          ...side,
          headingDeg,
          cardinal: cardinalOf(headingDeg),
          accuracy: side.accuracy ?? 'low',
          manual: side.manual || side.headingDeg === null,
        }
      : {...side, headingDeg: null, cardinal: null, accuracy: null, manual: false};
  });

const documentInputSchema = z.object({
  id: idSchema,
  docType: z.enum(DOC_TYPES),
  otherKind: orNull(z.enum(OTHER_KINDS)),
  title: orNull(textSchema(LIMITS.nameLength)),
  state: z.enum(['pending_later', ...UPLOAD_STATES]),
});

const photoInputSchema = z.object({
  id: idSchema,
  caption: orNull(textSchema(LIMITS.captionLength)),
});

const roomInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  roomType: z.enum(ROOM_TYPES),
  order: z.int().min(0).max(10_000),
  photos: distinctList(photoInputSchema, LIMITS.photosPerRoom, photo => photo.id),
});

export const slotSchema = z.object({date: daySchema, half: z.enum(HALVES)});
export type Slot = z.infer<typeof slotSchema>;

export const slotListSchema = distinctList(slotSchema, LIMITS.slots, slot => slot.date + slot.half);

export const contactInputSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  channel: z.enum(CHANNELS),
  /** Someone else who opens the door. */
  keyHolder: orNull(z.object({name: nameSchema, phone: phoneSchema})),
});

export const fileContentSchema = z
  .object({
    reason: z.enum(REASONS),
    situationNote: orNull(textSchema(LIMITS.noteLength)),
    /** The day that the value refers to: for an inheritance, the date of death. */
    valuationDate: orNull(daySchema),
    deadline: orNull(daySchema),
    isLet: orNull(z.boolean()),
    property: propertyInputSchema,
    orientations: distinctList(orientationInputSchema, ELEMENTS.length, side => side.element),
    documents: distinctList(documentInputSchema, LIMITS.documents, document => document.id),
    rooms: distinctList(roomInputSchema, LIMITS.rooms, room => room.id),
    slots: slotListSchema,
    contact: contactInputSchema,
  })
  .refine(
    ({rooms, documents}) =>
      areDistinct([...rooms.flatMap(room => room.photos), ...documents].map(item => item.id)),
    {path: ['rooms'], error: 'duplicate', when: ({issues}) => issues.length === 0},
  );
export type FileContentInput = z.input<typeof fileContentSchema>;
export type FileContent = z.output<typeof fileContentSchema>;
