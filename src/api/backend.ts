import type {
  CallAnswer,
  CallInput,
  DownloadCallName,
  JsonCallName,
  MediaType,
  UploadCallName,
} from '@heemfolio/contract';

export interface CallOptions {
  accessToken?: string;
  signal?: AbortSignal;
}

export interface UploadOptions extends CallOptions {
  /** A file in the app's media folder. */
  file: {path: string; mimeType: MediaType};
  onProgress?(bytesSent: number): void;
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
