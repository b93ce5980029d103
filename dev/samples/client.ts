import type {CallInput, MediaType, UploadCallName} from '@heemfolio/contract';
import type {Backend} from '../../src/api/backend';
import type {LocalFiles} from '../../src/device/localFiles';
import {mailedCode, type ReadMail} from '../mail';

/** A backend, with what it takes to use it without the app. */
export interface Connection {
  backend: Backend;
  readMail: ReadMail;
  /** Where the backend looks for uploads. */
  files: Pick<LocalFiles, 'write' | 'remove'>;
  toJpeg(svg: string): Promise<Uint8Array>;
}

/** Signs in as anyone does, with a mailed code. */
export async function signIn({backend, readMail, files, toJpeg}: Connection, email: string) {
  const code = await mailedCode(readMail, email, () =>
    backend.call('requestCode', {body: {email}}),
  );
  const session = await backend.call('verifyCode', {body: {email, code}});
  const {accessToken} = session;

  const call: Backend['call'] = (name, input) => backend.call(name, input, {accessToken});
  const download: Backend['download'] = (name, input) =>
    backend.download(name, input, {accessToken});

  async function upload<Name extends UploadCallName>(
    name: Name,
    input: CallInput<Name>,
    mimeType: MediaType,
    bytes: Uint8Array,
  ) {
    const path = `samples/${crypto.randomUUID()}`;
    await files.write(path, bytes);
    try {
      return await backend.upload(name, input, {accessToken, file: {path, mimeType}});
    } finally {
      await files.remove(path);
    }
  }

  return {email, session, call, upload, download, toJpeg};
}

export type Client = Awaited<ReturnType<typeof signIn>>;
