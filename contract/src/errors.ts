import {z} from 'zod';

/** Every refusal of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  malformed_request: 400,
  malformed_json: 400,
  malformed_multipart: 400,
  unauthenticated: 401,
  session_ended: 401,
  code_invalid: 401,
  passkey_invalid: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  status_forbids: 409,
  stale_version: 409,
  items_missing: 409,
  media_conflict: 409,
  appointment_overlap: 409,
  appointment_changed: 409,
  too_many_drafts: 409,
  request_too_large: 413,
  media_too_large: 413,
  file_too_large: 413,
  unsupported_media: 415,
  validation_failed: 422,
  outside_luxembourg: 422,
  media_empty: 422,
  checksum_mismatch: 422,
  too_many_items: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Why one field was refused. */
export const FAULT_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'duplicate',
  'control_character',
  'email_format',
  'email_unknown',
  'code_format',
  'phone_format',
  'postcode_format',
  'date_format',
  'floor_area_range',
  'land_area_range',
  'year_built_range',
  'room_count_range',
  'floor_range',
  'outside_luxembourg',
  'slot_required',
  'slot_too_far',
  'photo_required',
  'consent_required',
  'visit_in_past',
  'visit_too_far',
] as const;
export type FaultCode = (typeof FAULT_CODES)[number];

const faultSchema = z.object({path: z.string(), code: z.enum(FAULT_CODES)});
export type Fault = z.infer<typeof faultSchema>;

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  fields: z.array(faultSchema).optional(),
  missingIds: z.array(z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

interface RefusalDetails {
  fields?: Fault[];
  missingIds?: string[];
  retryAfterSeconds?: number;
}

/** Its message is the bare code, so that logs and crash reports carry nothing personal. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }
}
