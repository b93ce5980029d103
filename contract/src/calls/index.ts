import type {z} from 'zod';
import {accountCalls} from './accountCalls';
import {addressCalls} from './addressCalls';
import {expertCalls} from './expertCalls';
import {fileCalls} from './fileCalls';

export type {CallDefinition} from './definition';

/** The whole API. The server's router, the app's client and the OpenAPI document all come from it. */
export const CALLS = {...accountCalls, ...addressCalls, ...fileCalls, ...expertCalls};

type Calls = typeof CALLS;
export type CallName = keyof Calls;

type NamesWhere<Shape> = {[Name in CallName]: Calls[Name] extends Shape ? Name : never}[CallName];
export type PublicCallName = NamesWhere<{access: 'public'}>;
export type UploadCallName = NamesWhere<{transfer: 'upload'}>;
export type DownloadCallName = NamesWhere<{transfer: 'download'}>;
export type JsonCallName = Exclude<CallName, UploadCallName | DownloadCallName>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** Every path parameter is a UUID. */
type Params<Name extends CallName> = [ParamNames<Calls[Name]['path']>] extends [never]
  ? unknown
  : {params: Record<ParamNames<Calls[Name]['path']>, string>};

type Sent<Name extends CallName, Part extends 'query' | 'body'> =
  Calls[Name] extends Record<Part, infer Schema> ? Record<Part, z.input<Schema>> : unknown;
type Checked<Name extends CallName, Part extends 'query' | 'body'> =
  Calls[Name] extends Record<Part, infer Schema> ? Record<Part, z.output<Schema>> : unknown;

/** What a caller sends. */
export type CallInput<Name extends CallName> = object &
  Params<Name> &
  Sent<Name, 'query'> &
  Sent<Name, 'body'>;

/** The same once validated, as a handler receives it. */
export type CheckedInput<Name extends CallName> = Params<Name> &
  Checked<Name, 'query'> &
  Checked<Name, 'body'>;

export type CallAnswer<Name extends CallName> = Calls[Name] extends {answer: infer Schema}
  ? z.output<Schema>
  : void;
