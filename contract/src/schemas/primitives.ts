import {isValidPhoneNumber} from 'libphonenumber-js/min';
import {z} from 'zod';
import {LIMITS} from '../limits';

// A schema's messages are fault codes, which the app translates.

export const idSchema = z.uuid().toLowerCase();

const PLAUSIBLE_CENTURY = /^(19|20|21)/;
export const daySchema = z.iso.date('date_format').regex(PLAUSIBLE_CENTURY, 'date_format');
export const instantSchema = z.iso
  .datetime({offset: true, error: 'date_format'})
  .regex(PLAUSIBLE_CENTURY, 'date_format');

// PostgreSQL stores neither NUL nor half a surrogate pair; tabs and line breaks are text.
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

export function textSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, 'too_long')
    .refine(text => !NOT_TEXT.test(text), 'control_character');
}

export function requiredTextSchema(maxLength: number) {
  return textSchema(maxLength).min(1, 'required');
}

/** May be left out or null in a request, and is always null when absent afterwards. */
export function orNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** May be omitted or null in a request, and is undefined afterwards in both cases. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform(value => value ?? undefined)
    .optional();
}

/** False when omitted or null. */
export const flagSchema = z.boolean().nullable().transform(Boolean).default(false);

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export const cursorSchema = textSchema(200);
export const nameSchema = requiredTextSchema(LIMITS.nameLength);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, 'too_long')
  .pipe(z.email('email_format'));

export const phoneSchema = z
  .string()
  .refine(phone => /^\+[1-9]\d{1,14}$/.test(phone) && isValidPhoneNumber(phone), 'phone_format');
