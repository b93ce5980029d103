import type {
  CallAnswer,
  CallInput,
  CallName,
  DownloadCallName,
  JsonCallName,
  MediaType,
  UploadCallName,
} from '@heemfolio/contract';

export interface CallOptions {
  accessToken?: string;
  signal?: AbortSignal;
  /** The bytes that an upload has sent, or a download received, so far. */
  onProgress?(bytes: number): void;
}

export interface UploadOptions extends CallOptions {
  /** A file in the app's media folder. */
  file: {path: string; mimeType: MediaType};
}

/**
 * The calls of `contract`, however they travel. Each rejects with the server's `Refusal`, or with
 * `Unreachable` when no valid answer came back.
 */
export interface Backend {
  call<Name extends JsonCallName>(
    name: Name,
    input: CallInput<Name>,
    options?: CallOptions,
  ): Promise<CallAnswer<Name>>;
  upload<Name extends UploadCallName>(
    name: Name,
    input: CallInput<Name>,
    options: UploadOptions,
  ): Promise<CallAnswer<Name>>;
  download<Name extends DownloadCallName>(
    name: Name,
    input: CallInput<Name>,
    options?: CallOptions,
  ): Promise<Uint8Array>;
}

/** No network, a time-out, an abort or a captive portal: the call may or may not have happened. */
export class Unreachable extends Error {
  constructor() {
    super('unreachable');
    this.name = 'Unreachable';
  }
}

/** Runs around one call; `send` makes it, with the given options replacing the caller's. */
type Interceptor = <Answer>(
  send: (options: CallOptions) => Promise<Answer>,
  options: CallOptions,
  name: CallName,
) => Promise<Answer>;

export function intercept(backend: Backend, around: Interceptor): Backend {
  return {
    call: (name, input, options = {}) =>
      around(own => backend.call(name, input, {...options, ...own}), options, name),
    upload: (name, input, options) =>
      around(own => backend.upload(name, input, {...options, ...own}), options, name),
    download: (name, input, options = {}) =>
      around(own => backend.download(name, input, {...options, ...own}), options, name),
  };
}
