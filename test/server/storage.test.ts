import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtemp, open, readdir, rm, type FileHandle} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {S3} from '@aws-sdk/client-s3';
import {MB} from '@heemfolio/contract';
import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {createDiskStorage} from '../../server/src/media/diskStorage';
import {createS3Storage} from '../../server/src/media/s3Storage';
import type {Storage} from '../../server/src/media/storage';
import {fileIn, pdf} from './fileFixtures';
import {startTestServer} from './support/testServer';

const endpoint = process.env.TEST_S3_ENDPOINT;
if (!endpoint) {
  process.stderr.write(
    'Skipping the S3 storage suite: set TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY.\n',
  );
}

async function createTemporaryDiskStorage() {
  const directory = await mkdtemp(join(tmpdir(), 'heemfolio-storage-'));
  return {
    directory,
    storage: createDiskStorage(directory),
    cleanUp: () => rm(directory, {recursive: true}),
  };
}

async function createTemporaryS3Storage() {
  const credentials = {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID!,
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY!,
  };
  const region = 'eu-central-1';
  const bucket = `heemfolio-test-${randomUUID()}`;
  const client = new S3({endpoint, region, credentials, forcePathStyle: true});
  await client.createBucket({Bucket: bucket});
  const storage = createS3Storage({endpoint, region, ...credentials, bucket});
  async function cleanUp() {
    await Readable.from(storage.list()).forEach(key => storage.remove(key));
    await client.deleteBucket({Bucket: bucket});
  }
  return {storage, cleanUp};
}

function defineStorageSuite(createStorage: typeof createTemporaryS3Storage) {
  let storage: Storage;
  let cleanUp: () => Promise<void>;
  beforeAll(async () => {
    ({storage, cleanUp} = await createStorage());
  });
  afterAll(() => cleanUp());

  const listKeys = async (prefix?: string) =>
    (await Readable.from(storage.list(prefix)).toArray()).sort();
  const writeObjects = (...keys: string[]) =>
    Promise.all(keys.map(key => storage.write(key, [Buffer.from(key)])));

  it('reads back content that was written in chunks', async () => {
    const chunks = [randomBytes(6 * MB), randomBytes(1), randomBytes(MB)];
    await storage.write('chunked/a', chunks);
    const content = await buffer(await storage.read('chunked/a'));
    expect(content.equals(Buffer.concat(chunks))).toBe(true);
  });

  it('writes each chunk before reading the next, so that a buffer can be reused', async () => {
    function* generateFromOneBuffer() {
      const reusedBuffer = Buffer.alloc(2);
      for (const letter of 'abc') {
        yield reusedBuffer.fill(letter);
      }
    }
    await storage.write('reused/a', generateFromOneBuffer());
    expect(String(await buffer(await storage.read('reused/a')))).toBe('aabbcc');
  });

  it('rejects reading a missing key', async () => {
    await expect(storage.read('missing/a')).rejects.toThrow();
  });

  it('rethrows an error from the content and stores nothing', async () => {
    const error = new Error('Aborted');
    async function* generateFailingContent() {
      yield randomBytes(6 * MB);
      throw error;
    }
    await expect(storage.write('aborted/a', generateFailingContent())).rejects.toBe(error);
    expect(await listKeys('aborted')).toEqual([]);
  });

  it('lists all keys, or those under one whole path segment', async () => {
    await writeObjects('list/a', 'list/b', 'list2/a');
    expect(await listKeys()).toEqual(expect.arrayContaining(['list/a', 'list/b', 'list2/a']));
    expect(await listKeys('list')).toEqual(['list/a', 'list/b']);
  });

  it('removes one key', async () => {
    await writeObjects('remove/a', 'remove/b');
    await storage.remove('remove/a');
    expect(await listKeys('remove')).toEqual(['remove/b']);
  });

  it('removes the keys under one whole path segment', async () => {
    await writeObjects('file/a', 'file/b', 'file2/a');
    await storage.removeFolder('file');
    expect(await listKeys('file')).toEqual([]);
    expect(await listKeys('file2')).toEqual(['file2/a']);
  });

  it('ignores the removal of missing keys', async () => {
    await expect(storage.remove('missing/a')).resolves.toBeUndefined();
    await expect(storage.removeFolder('missing')).resolves.toBeUndefined();
  });

  it("completes a write that races the removal of its directory's last object", async () => {
    for (let index = 1; index <= 30; index++) {
      await Promise.all([storage.remove(`race/${index - 1}`), writeObjects(`race/${index}`)]);
      expect(await listKeys('race')).toEqual([`race/${index}`]);
    }
  });

  it('accepts a write while 60 reads are stalled', async () => {
    await storage.write('stalled/a', [Buffer.alloc(MB)]);
    const streams = await Promise.all(Array.from({length: 60}, () => storage.read('stalled/a')));
    onTestFinished(() => streams.forEach(stream => stream.destroy()));
    await writeObjects('stalled/b');
    expect(await listKeys('stalled')).toHaveLength(2);
  });

  it("stores a server's media from upload to deletion", async () => {
    const server = await startTestServer({storage});
    onTestFinished(server.close);
    const owner = await server.signInOwner();
    const {id} = await fileIn('draft', {owner});
    const file = pdf(MB);
    const body = {id: randomUUID(), docType: 'other'} as const;
    const {mediaRef} = await owner.call('uploadMedia', {params: {id}, body, file});
    const downloaded = await owner.call('downloadMedia', {params: {id, mediaRef}, query: {}});
    expect(downloaded.equals(file)).toBe(true);
    expect(await listKeys(id)).toHaveLength(3);
    await owner.call('deleteDraft', {params: {id}});
    expect(await listKeys(id)).toEqual([]);
  });
}

describe.skipIf(!endpoint)('S3 storage', () => defineStorageSuite(createTemporaryS3Storage));

describe('disk storage', () => {
  defineStorageSuite(createTemporaryDiskStorage);

  it('removes a directory with its last object', async () => {
    const {directory, storage, cleanUp} = await createTemporaryDiskStorage();
    onTestFinished(cleanUp);
    await storage.write('file/a', [Buffer.from('x')]);
    await storage.remove('file/a');
    expect(await readdir(directory)).toEqual([]);
  });

  it.each(['isFile', 'isDirectory'] as const)(
    'fails a write when fsync fails on a handle that %s',
    async predicate => {
      const {directory, storage, cleanUp} = await createTemporaryDiskStorage();
      onTestFinished(cleanUp);
      const handle = await open(directory);
      await handle.close();
      const syncSpy = vi.spyOn(Object.getPrototypeOf(handle), 'sync');
      onTestFinished(() => syncSpy.mockRestore());
      syncSpy.mockImplementation(async function (this: FileHandle) {
        if ((await this.stat())[predicate]()) {
          throw new Error('EIO');
        }
      });

      await expect(storage.write('file/a', [Buffer.from('x')])).rejects.toThrow('EIO');
      expect(await readdir(directory)).toEqual([]);
    },
  );
});
