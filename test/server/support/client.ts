import {
  CALLS,
  Refusal,
  type CallAnswer,
  type CallDefinition,
  type CallInput,
  type CallName,
  type DownloadCallName,
} from '@heemfolio/contract';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else a Buffer. */
  body: any;
}

export interface LooseInput {
  params?: Record<string, string>;
  query?: object;
  body?: any;
  /** The bytes of an upload. */
  file?: Uint8Array;
}

export interface Client {
  /** Gives the answer, and throws a refusal as a `Refusal`. */
  call<Name extends CallName>(
    name: Name,
    input?: CallInput<Name> & {file?: Uint8Array},
  ): Promise<Name extends DownloadCallName ? Buffer : CallAnswer<Name>>;
  /** Takes any input and gives any reply. */
  send(name: CallName, input?: LooseInput): Promise<Reply>;
  request(path: string, init?: RequestInit): Promise<Reply>;
}

function definedEntries(values: object = {}): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

function multipart(fields: object, file: Uint8Array = new Uint8Array()): FormData {
  const form = new FormData();
  definedEntries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([new Uint8Array(file)]), 'upload');
  return form;
}

export function createClient(
  baseUrl: string,
  accessToken?: () => string | Promise<string>,
): Client {
  const request: Client['request'] = async (path, init = {}) => {
    const headers = new Headers(init.headers);
    if (accessToken) {
      headers.set('Authorization', `Bearer ${await accessToken()}`);
    }
    const response = await fetch(baseUrl + path, {...init, headers});
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? JSON.parse(bytes.toString()) : bytes;
    return {status: response.status, headers: response.headers, body};
  };

  const send: Client['send'] = (name, {params = {}, query, body, file} = {}) => {
    const {method, path, transfer}: CallDefinition = CALLS[name];
    const search = query ? `?${new URLSearchParams(definedEntries(query))}` : '';
    return request(path.replace(/:(\w+)/g, (_, param) => String(params[param])) + search, {
      method: method.toUpperCase(),
      ...(transfer === 'upload'
        ? {body: multipart(body, file)}
        : {body: JSON.stringify(body), headers: {'Content-Type': 'application/json'}}),
    });
  };

  return {
    request,
    send,
    async call(name, input) {
      const {status, body} = await send(name, input as LooseInput);
      if (status >= 400) {
        throw new Refusal(body.code, {fields: body.fields, missingIds: body.missingIds});
      }
      return status === 204 ? undefined : body;
    },
  };
}
