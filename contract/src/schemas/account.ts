import {z} from 'zod';
import {LANGUAGES, ROLES} from '../enums';
import {LIMITS} from '../limits';
import {
  emailSchema,
  flagSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  requiredTextSchema,
} from './primitives';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(ROLES),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const accountChangesSchema = z
  .object({
    name: nameSchema.nullable(),
    phone: phoneSchema.nullable(),
    language: makeOptional(z.enum(LANGUAGES)),
  })
  .partial();

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), 'code_format');

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: makeOptional(z.enum(LANGUAGES)),
});
export const codeAnswerSchema = z.object({email: emailSchema, code: signInCodeSchema});

export const refreshSchema = z.object({refreshToken: requiredTextSchema(512)});
export const signOutSchema = refreshSchema.extend({everywhere: flagSchema});

export const passkeyPurposeSchema = z.object({purpose: z.enum(['register', 'authenticate'])});

/** `options` and `response` are WebAuthn's JSON forms, passed on unchanged. */
export const passkeyChallengeSchema = z.object({
  challengeId: z.string(),
  options: z.looseObject({challenge: z.string()}),
});
export const passkeyAnswerSchema = z.object({
  challengeId: idSchema,
  response: z.looseObject({id: requiredTextSchema(1_400)}),
});

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const firmSchema = z.object({name: z.string().nullable(), contact: z.string().nullable()});
export type Firm = z.infer<typeof firmSchema>;
