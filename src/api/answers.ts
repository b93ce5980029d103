import {Refusal, problemSchema, type CallDefinition, type ErrorCode} from '@heemfolio/contract';
import type {AxiosResponse} from 'axios';
import {Unreachable} from './backend';

const NO_CONTENT = 204;
const DOWNLOAD_TYPE = /^(image\/|application\/(pdf|zip))/;
const PROBLEM_TYPE = /^application\/problem\+json/;

/** What a proxy in front of the server answers without a problem document. */
const PROXY_REFUSALS: Record<number, ErrorCode> = {
  413: 'request_too_large',
  429: 'rate_limited',
  500: 'internal',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

type Response = AxiosResponse<unknown>;

function hasType(response: Response, type: RegExp): boolean {
  return type.test(String(response.headers['content-type']));
}

function bytesOf(response: Response): Uint8Array {
  return new Uint8Array(response.data as ArrayBuffer);
}

function problemOf(call: CallDefinition, response: Response) {
  if (!hasType(response, PROBLEM_TYPE)) {
    return undefined;
  }
  const body: unknown =
    call.transfer === 'download'
      ? JSON.parse(String.fromCharCode(...bytesOf(response)))
      : response.data;
  return problemSchema.safeParse(body).data;
}

function errorOf(call: CallDefinition, response: Response): Error {
  const problem = problemOf(call, response);
  const code = problem?.code ?? PROXY_REFUSALS[response.status];
  if (!code) {
    return new Unreachable();
  }
  return new Refusal(code, {
    fields: problem?.fields,
    missingIds: problem?.missingIds,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/** Only the answer that the contract promises counts: a captive portal says 200 to everything. */
export function answerOf(call: CallDefinition, response: Response): unknown {
  if (response.status >= 300) {
    throw errorOf(call, response);
  }
  if (call.transfer === 'download') {
    if (hasType(response, DOWNLOAD_TYPE)) {
      return bytesOf(response);
    }
  } else if (call.answer) {
    const answer = call.answer.safeParse(response.data);
    if (answer.success) {
      return answer.data;
    }
  } else if (response.status === NO_CONTENT) {
    return undefined;
  }
  throw new Unreachable();
}
