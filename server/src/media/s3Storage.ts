import {randomUUID} from 'node:crypto';
import {open, unlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {S3, paginateListObjectsV2} from '@aws-sdk/client-s3';
import type {S3Settings} from '../settings';
import type {Storage} from './storage';

/** A download occupies a socket for as long as the phone reads it, and the SDK's default is 50. */
const AGENT_OPTIONS = {maxSockets: 4_096};

export function createS3Storage(settings: S3Settings): Storage {
  const {endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey} = settings;
  const client = new S3({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    forcePathStyle: true,
    // Many S3-compatible stores cannot read the trailing checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });

  async function* pagesOfKeys(folder?: string) {
    const Prefix = folder && `${folder}/`;
    for await (const {Contents = []} of paginateListObjectsV2({client}, {Bucket, Prefix})) {
      yield Contents.flatMap(object => object.Key ?? []);
    }
  }

  async function remove(Key: string) {
    await client.deleteObject({Bucket, Key});
  }

  return {
    // S3 wants the length first. A nameless temporary file gives it without holding the object in
    // memory, and unlike a multipart upload leaves nothing behind a crash.
    async write(Key, content) {
      const path = join(tmpdir(), `heemfolio-${randomUUID()}`);
      const spool = await open(path, 'wx+', 0o600);
      try {
        await unlink(path);
        await writeFile(spool, content);
        const {size: ContentLength} = await spool.stat();
        const Body = spool.createReadStream({start: 0});
        await client.putObject({Bucket, Key, ContentLength, Body});
      } finally {
        await spool.close();
      }
    },

    async read(Key) {
      const {Body} = await client.getObject({Bucket, Key});
      return Body as Readable;
    },

    async *list(folder) {
      for await (const keys of pagesOfKeys(folder)) {
        yield* keys;
      }
    },

    remove,

    async removeFolder(folder) {
      for await (const keys of pagesOfKeys(folder)) {
        await Promise.all(keys.map(remove));
      }
    },
  };
}
