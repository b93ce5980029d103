import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {Refusal} from '@heemfolio/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';

const THUMBNAIL = {edges: [400, 320, 256, 192], quality: 50, share: 0.018, leastBytes: 3_600};
const DOWNSCALE_ONLY = {fit: 'inside', withoutEnlargement: true} as const;
const MOST_PIXELS = 64_000_000;

/** sharp shares Node's four worker threads with the disk, so two stay free for uploads. */
const inTurn = pLimit(2);

// Nothing is decoded twice, and decrypted photos should not linger in memory.
sharp.cache(false);

export interface Dimensions {
  width: number;
  height: number;
}

function withWholePhoto<Result>(open: () => Readable, work: (photo: Buffer) => Promise<Result>) {
  return inTurn(async () =>
    work(await buffer(open())).catch(() => {
      throw new Refusal('unsupported_media');
    }),
  );
}

async function dimensionsOf(photo: Buffer): Promise<Dimensions> {
  return (await sharp(photo, {limitInputPixels: MOST_PIXELS}).metadata()).autoOrient;
}

/** The upright size. Only a photo whose metadata outruns `head` has to be read back. */
export function measurePhoto(head: Buffer, open: () => Readable): Promise<Dimensions> {
  return dimensionsOf(head).catch(() => withWholePhoto(open, dimensionsOf));
}

/** The largest JPEG that stays within its share of the photo's bytes. */
export function makeThumbnail(open: () => Readable): Promise<Buffer> {
  return withWholePhoto(open, async photo => {
    const budget = Math.max(photo.length * THUMBNAIL.share, THUMBNAIL.leastBytes);
    const maxEdge = Math.max(...THUMBNAIL.edges);
    const {data: pixels, info} = await sharp(photo, {autoOrient: true, failOn: 'none'})
      .resize(maxEdge, maxEdge, DOWNSCALE_ONLY)
      .raw()
      .toBuffer({resolveWithObject: true});
    let thumbnail = photo;
    for (const edge of THUMBNAIL.edges) {
      thumbnail = await sharp(pixels, {raw: info})
        .resize(edge, edge, DOWNSCALE_ONLY)
        .jpeg({quality: THUMBNAIL.quality, mozjpeg: true})
        .toBuffer();
      if (thumbnail.length <= budget) {
        break;
      }
    }
    return thumbnail;
  });
}
