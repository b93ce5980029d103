import {
  Refusal,
  type CallAnswer,
  type CallInput,
  type CallName,
  type DownloadCallName,
} from '@heemfolio/contract';
import {buildPath, buildRequestInit, type RequestInput} from './requestEncoding';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else a Buffer. */
  body: any;
}

export interface LooseInput extends RequestInput {
  body?: any;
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

  const send: Client['send'] = (name, input) =>
    request(buildPath(name, input), buildRequestInit(name, input));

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
