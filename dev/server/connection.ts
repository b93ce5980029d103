import sharp from 'sharp';
import {createHttpBackend} from '../../src/api/httpBackend';
import {mailboxAt} from '../mail';
import type {Connection} from '../samples/client';

export function toJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({quality: 85}).toBuffer();
}

/** Reaches a running dev server from Node, through the app's own HTTP client. */
export function connectTo(origin: string): Connection {
  const uploads = new Map<string, Blob>();
  const files = {
    write: async (path: string, bytes: Uint8Array) =>
      void uploads.set(path, new Blob([new Uint8Array(bytes)])),
    remove: async (path: string) => void uploads.delete(path),
    formPart: async (path: string, type: string) => new Blob([uploads.get(path) as Blob], {type}),
  };
  const backend = createHttpBackend({baseUrl: origin, files});
  return {backend, readMail: mailboxAt(origin), files, toJpeg};
}
