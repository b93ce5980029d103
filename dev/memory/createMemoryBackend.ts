import {
  CALLS,
  Refusal,
  parseOrRefuse,
  type CallDefinition,
  type CallName,
  type User,
} from '@heemfolio/contract';
import {pathParamsSchema} from '../../server/src/http/pathParams';
import {Unreachable, type Backend, type UploadOptions} from '../../src/api/backend';
import {sampleAddressBook} from '../sampleAddressBook';
import {accountHandlers, authenticate} from './accounts';
import {draftHandlers} from './drafts';
import {expertHandlers} from './expertActions';
import {listHandlers} from './lists';
import type {Handlers, Memory, MemoryParts, SignIn} from './memory';
import {noticeHandlers} from './notices';
import {ownerHandlers} from './ownerActions';
import {playExpert} from './playExpert';
import {uploadHandlers} from './uploads';
import {visitHandlers} from './visits';

interface MemoryBackend extends Backend {
  /** Moves a file, by default the newest open one, to its next status. */
  advance(fileId?: string): Promise<void>;
}

interface Caller {
  viewer?: User;
  signIn?: SignIn;
  signal?: AbortSignal;
  bytes?: Uint8Array;
}

function needsServer(): never {
  throw new Refusal('unavailable');
}

function handlersOf(memory: Memory): Handlers {
  return {
    ...accountHandlers(memory),
    ...noticeHandlers(memory),
    ...draftHandlers(memory),
    ...uploadHandlers(memory),
    ...listHandlers(memory),
    ...ownerHandlers(memory),
    ...expertHandlers(memory),
    ...visitHandlers(memory),
    getHealth: () => ({status: 'ok'}),
    getFirm: () => ({name: 'Sample Valuations', contact: 'privacy@example.com'}),
    searchAddresses: ({query}) => sampleAddressBook.search(query.q),
    listNearbyAddresses: ({query}) => sampleAddressBook.nearby(query),
    placeAddress: ({query}) => ({place: sampleAddressBook.place(query)}),
    listPasskeys: () => ({items: [], nextCursor: null}),
    getPasskeyOptions: needsServer,
    verifyPasskey: needsServer,
    removePasskey: needsServer,
    exportAccount: needsServer,
    mailAccountExport: needsServer,
    exportFile: needsServer,
    mailFileExport: needsServer,
  };
}

async function withHash(content: Uint8Array) {
  const bytes = new Uint8Array(content);
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return {bytes, sha256: Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('')};
}

/** The API without a server, on the contract's rules. `withFaults` delays or fails its calls. */
export function createMemoryBackend(parts: MemoryParts): MemoryBackend {
  const memory: Memory = {
    ...parts,
    users: new Map(),
    signIns: new Set(),
    stored: new Map(),
    events: new EventTarget(),
  };
  const handlers = handlersOf(memory);

  async function act(name: CallName, input: object, {bytes, ...caller}: Caller): Promise<unknown> {
    const call: CallDefinition = CALLS[name];
    const {params = {}, query = {}, body} = JSON.parse(JSON.stringify(input));
    const answer = await (handlers[name] as (call: object) => unknown)({
      ...caller,
      params: parseOrRefuse(pathParamsSchema(call.path), params),
      query: call.query && parseOrRefuse(call.query, query),
      body: call.body && parseOrRefuse(call.body, body),
      sent: bytes && (await withHash(bytes)),
    });
    // Parsing copies the answer, and drops whatever the contract does not list.
    return call.answer ? call.answer.parse(answer) : answer;
  }

  async function send<Answer>(
    name: CallName,
    input: object,
    options: Partial<UploadOptions> = {},
  ): Promise<Answer> {
    const {accessToken, signal, file, onProgress} = options;
    const {access} = CALLS[name];
    const signIn = access === 'public' ? undefined : authenticate(memory, accessToken);
    if (signIn && access !== 'signedIn' && access !== signIn.user.role) {
      throw new Refusal('forbidden');
    }
    const bytes = file && (await parts.files.read(file.path));
    onProgress?.(bytes?.length ?? 0);
    const answer = await act(name, input, {viewer: signIn?.user, signIn, signal, bytes});
    if (signal?.aborted) {
      throw new Unreachable();
    }
    return answer as Answer;
  }

  return {call: send, upload: send, download: send, advance: id => playExpert(memory, act, id)};
}
