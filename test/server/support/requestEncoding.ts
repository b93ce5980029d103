import {CALLS, type CallDefinition, type CallName} from '@heemfolio/contract';

export interface RequestInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  /** The bytes of an upload. */
  file?: Uint8Array;
}

function toSearchParams(values: object = {}): URLSearchParams {
  return new URLSearchParams(Object.entries(values).filter(([, value]) => value !== undefined));
}

function toFormData({body, file = new Uint8Array()}: RequestInput): FormData {
  const form = new FormData();
  toSearchParams(body).forEach((value, name) => form.append(name, value));
  form.append('file', new Blob([new Uint8Array(file)]), 'upload');
  return form;
}

export function buildPath(name: CallName, {params = {}, query}: RequestInput = {}): string {
  const path = CALLS[name].path.replace(/:(\w+)/g, (_, param: string) => String(params[param]));
  return query ? `${path}?${toSearchParams(query)}` : path;
}

export function buildRequestInit(
  name: CallName,
  input: RequestInput = {},
  headers: Record<string, string> = {},
): RequestInit {
  const {method, transfer}: CallDefinition = CALLS[name];
  const isUpload = transfer === 'upload';
  return {
    method: method.toUpperCase(),
    headers: isUpload ? headers : {...headers, 'Content-Type': 'application/json'},
    body: isUpload ? toFormData(input) : JSON.stringify(input.body),
  };
}
