import type {z} from 'zod';
import type {Role} from '../enums';

export interface CallDefinition {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: 'public' | 'signedIn' | Role;
  /** An upload sends `body` as multipart fields, followed by `file`. A download answers bytes. */
  transfer?: 'upload' | 'download';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A call that is no download and has no answer gives 204. */
  answer?: z.ZodType;
}

export type CallTable = Record<string, CallDefinition>;
