import {randomBytes} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {HOUR_MS, MB} from '@heemfolio/contract';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, describe, expect, it, vi} from 'vitest';
import {sweepLooseObjects} from '../../server/src/media/looseObjects';
import {fileContent, fileIn, jpeg, pdf, saveDraft} from './fileFixtures';
import {beginUpload, listStoredKeys, waitForObjectCount} from './rawUpload';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let owner: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signInOwner();
});

async function createDraftWithPhoto(file: Buffer) {
  const {id, rooms} = await saveDraft(owner);
  const body = {id: rooms[0].photos[0].id, roomId: rooms[0].id};
  const {mediaRef} = await owner.call('uploadMedia', {params: {id}, body, file});
  return {
    id,
    objectPath: join(server.mediaDir, id, mediaRef),
    downloadPhoto: (size?: 'thumb') =>
      owner.call('downloadMedia', {params: {id, mediaRef}, query: {size}}),
    photo: (await owner.call('getFile', {params: {id}})).rooms[0].photos[0],
  };
}

function simulateFullDiskOnce() {
  const error = Object.assign(new Error('No space left on device'), {code: 'ENOSPC'});
  vi.spyOn(server.context.storage, 'write').mockRejectedValueOnce(error);
}

describe('encryption', () => {
  it('serves the uploaded bytes unchanged', async () => {
    const file = await jpeg();
    const {downloadPhoto} = await createDraftWithPhoto(file);
    expect(await downloadPhoto()).toEqual(file);
  });

  it('stores neither a photo nor its thumbnail as plaintext', async () => {
    const {id, downloadPhoto} = await createDraftWithPhoto(await jpeg());
    const plaintexts = [await downloadPhoto(), await downloadPhoto('thumb')];
    const keys = await listStoredKeys(server, id);
    expect(keys).toHaveLength(2);
    for (const key of keys) {
      const ciphertext = await readFile(join(server.mediaDir, key));
      expect(plaintexts.some(plaintext => ciphertext.includes(plaintext.subarray(-16)))).toBe(
        false,
      );
    }
  });

  it("cannot decrypt one file's media with another file's key", async () => {
    const {id, downloadPhoto} = await createDraftWithPhoto(await jpeg());
    const otherFile = await saveDraft(owner);
    await server.query(
      'update files set wrapped_key = (select wrapped_key from files where id = $2) where id = $1',
      [id, otherFile.id],
    );
    await expect(downloadPhoto()).rejects.toThrow('internal');
  });

  it('aborts the download of a corrupted object', async () => {
    const {objectPath, downloadPhoto} = await createDraftWithPhoto(
      Buffer.concat([await jpeg(), Buffer.alloc(MB)]),
    );
    const ciphertext = await readFile(objectPath);
    ciphertext[100] ^= 1;
    await writeFile(objectPath, ciphertext);
    await expect(downloadPhoto()).rejects.toThrow('terminated');
  });

  it('fails to start with a wrong MEDIA_KEY', async () => {
    const environment = {MEDIA_KEY: randomBytes(32).toString('base64')};
    await expect(startTestServer({databaseUrl: server.databaseUrl, environment})).rejects.toThrow(
      'MEDIA_KEY',
    );
  });
});

describe('photos', () => {
  it('reports the dimensions after EXIF rotation', async () => {
    const file = await sharp(await jpeg(80, 60))
      .withMetadata({orientation: 6})
      .toBuffer();
    expect((await createDraftWithPhoto(file)).photo).toMatchObject({width: 60, height: 80});
  });

  it('finds the dimensions behind megabytes of metadata', async () => {
    const photo = await jpeg(80, 60);
    const commentSegment = Buffer.concat([
      Buffer.from('fffeffff', 'hex'),
      Buffer.alloc(0xffff - 2),
    ]);
    const file = Buffer.concat([
      photo.subarray(0, 2),
      ...Array(40).fill(commentSegment),
      photo.subarray(2),
    ]);
    expect((await createDraftWithPhoto(file)).photo).toMatchObject({width: 80, height: 60});
  });

  it('rejects content that has only a JPEG signature', async () => {
    const file = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(500)]);
    await expect(createDraftWithPhoto(file)).rejects.toThrow('unsupported_media');
  });

  it('responds 503 when the disk is full', async () => {
    simulateFullDiskOnce();
    await expect(createDraftWithPhoto(await jpeg())).rejects.toThrow('unavailable');
  });
});

describe('a thumbnail', () => {
  let rotatedPhoto: Buffer;
  beforeAll(async () => {
    rotatedPhoto = await sharp(randomBytes(400 * 300 * 3), {
      raw: {width: 400, height: 300, channels: 3},
    })
      .resize(2_048)
      .withMetadata({orientation: 6})
      .jpeg({quality: 80})
      .toBuffer();
  });

  it('is upright and has no EXIF data', async () => {
    const {downloadPhoto} = await createDraftWithPhoto(rotatedPhoto);
    const {width, height, exif} = await sharp(await downloadPhoto('thumb')).metadata();
    expect(width / height).toBe(0.75);
    expect(exif).toBeUndefined();
  });

  it("has at most 2% of the photo's bytes", async () => {
    const {downloadPhoto} = await createDraftWithPhoto(rotatedPhoto);
    expect((await downloadPhoto('thumb')).length / rotatedPhoto.length).toBeLessThanOrEqual(0.02);
  });

  it.each(['b-w', 'cmyk'])('keeps the brightness of a photo in colour space %s', async space => {
    const file = await sharp({create: {width: 80, height: 60, channels: 3, background: 'white'}})
      .toColourspace(space)
      .jpeg()
      .toBuffer();
    const {downloadPhoto} = await createDraftWithPhoto(file);
    const {channels} = await sharp(await downloadPhoto('thumb')).stats();
    expect(channels[0].mean).toBeGreaterThan(240);
  });

  it('is stored once when requested concurrently', async () => {
    const {id, downloadPhoto} = await createDraftWithPhoto(await jpeg());
    const [thumbnail] = await Promise.all(Array.from({length: 3}, () => downloadPhoto('thumb')));
    expect(await listStoredKeys(server, id)).toHaveLength(2);
    expect(await downloadPhoto('thumb')).toEqual(thumbnail);
  });

  it('is served even when it cannot be stored', async () => {
    const {downloadPhoto} = await createDraftWithPhoto(await jpeg(80, 60));
    simulateFullDiskOnce();
    expect(await sharp(await downloadPhoto('thumb')).metadata()).toMatchObject({width: 80});
  });

  it('is deleted with its photo', async () => {
    const {id, downloadPhoto} = await createDraftWithPhoto(await jpeg());
    await downloadPhoto('thumb');
    await owner.call('saveFile', {params: {id}, body: fileContent()});
    expect(await listStoredKeys(server, id)).toEqual([]);
  });
});

describe('sweepLooseObjects', () => {
  async function startUpload() {
    const {id} = await saveDraft(owner);
    const upload = await beginUpload(server, owner, {fileId: id});
    upload.req.write(pdf());
    await waitForObjectCount(server, id, 1);
    return {id, upload};
  }

  it('deletes only the objects that a storage failure orphaned', async () => {
    const draft = await fileIn('draft', {owner});
    const receivedFile = await fileIn('received', {owner});
    vi.spyOn(server.context.storage, 'remove').mockRejectedValueOnce(
      new Error('Storage unavailable'),
    );
    await owner.call('deleteDraft', {params: {id: draft.id}});
    expect(await listStoredKeys(server, draft.id)).not.toEqual([]);

    await sweepLooseObjects(server.context);
    expect(await listStoredKeys(server, draft.id)).toEqual([]);
    expect(await listStoredKeys(server, receivedFile.id)).toHaveLength(2);
  });

  it('skips an upload in progress', async () => {
    const {upload} = await startUpload();
    expect(await sweepLooseObjects(server.context)).toBe(0);
    expect((await upload.finish(pdf())).status).toBe(200);
  });

  it('prevents the acknowledgement of an upload that it has deleted', async () => {
    const {id, upload} = await startUpload();
    server.clock.advance(4 * HOUR_MS);
    expect(await sweepLooseObjects(server.context)).toBe(1);
    expect((await upload.finish(pdf())).status).toBe(503);
    expect((await owner.call('getFile', {params: {id}})).sizeBytes).toBe(0);
  });
});
