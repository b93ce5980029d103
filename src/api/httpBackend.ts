import {CALLS, type CallDefinition, type CallName} from '@heemfolio/contract';
import axios, {type AxiosProgressEvent} from 'axios';
import type {LocalFiles} from '../device/localFiles';
import {answerOf} from './answers';
import {Unreachable, type Backend, type UploadOptions} from './backend';

interface HttpBackendParts {
  baseUrl: string;
  files: Pick<LocalFiles, 'formPart'>;
  /** Awaited before every request. When it rejects, as failed pinning does, nothing is sent. */
  ready?: Promise<unknown>;
}

interface Input {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function pathOf(call: CallDefinition, params: Input['params'] = {}): string {
  return call.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

export function createHttpBackend({baseUrl, files, ready}: HttpBackendParts): Backend {
  const http = axios.create({baseURL: baseUrl, maxRedirects: 0, validateStatus: () => true});
  const maySend = Promise.resolve(ready).then(
    () => true,
    () => false,
  );

  async function formOf(fields: unknown, file: UploadOptions['file']): Promise<FormData> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields ?? {})) {
      if (value !== undefined) {
        form.append(name, String(value));
      }
    }
    form.append('file', (await files.formPart(file.path, file.mimeType)) as Blob);
    return form;
  }

  async function send<Answer>(
    name: CallName,
    input: object,
    {accessToken, signal, onProgress, file}: Partial<UploadOptions> = {},
  ): Promise<Answer> {
    if (!(await maySend)) {
      throw new Unreachable();
    }
    const call: CallDefinition = CALLS[name];
    const {params, query, body}: Input = input;
    const reportProgress = onProgress && ((event: AxiosProgressEvent) => onProgress(event.loaded));
    const response = await http
      .request<unknown>({
        method: call.method,
        url: pathOf(call, params),
        params: query,
        data: file ? await formOf(body, file) : body,
        headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
        signal,
        ...(call.transfer === 'upload' && {onUploadProgress: reportProgress}),
        ...(call.transfer === 'download' && {
          responseType: 'arraybuffer',
          onDownloadProgress: reportProgress,
        }),
      })
      .catch(() => {
        // Axios's own error carries the request, token included.
        throw new Unreachable();
      });
    return answerOf(call, response) as Answer;
  }

  return {call: send, upload: send, download: send};
}
