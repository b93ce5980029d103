import {PHOTO_TYPE} from '@heemfolio/contract';
import type {ImageResizer} from '../../../src/device/imageResizer';
import {blobAt} from './disk';

const CAMERA_QUALITY = 92;

function encode(source: CanvasImageSource, width: number, height: number, quality: number) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({type: PHOTO_TYPE, quality: quality / 100});
}

export function svgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export async function photograph(svg: string): Promise<Blob> {
  const image = Object.assign(new Image(), {src: svgUri(svg)});
  await image.decode();
  return encode(image, image.width, image.height, CAMERA_QUALITY);
}

export async function toJpeg(svg: string): Promise<Uint8Array> {
  return new Uint8Array(await (await photograph(svg)).arrayBuffer());
}

export const imageResizer: ImageResizer = {
  async toJpeg(uri, {longEdge, quality}) {
    const upright = await createImageBitmap(await blobAt(uri), {imageOrientation: 'from-image'});
    const scale = Math.min(1, longEdge / Math.max(upright.width, upright.height));
    const width = Math.max(1, Math.round(upright.width * scale));
    const height = Math.max(1, Math.round(upright.height * scale));
    const jpeg = await encode(upright, width, height, quality);
    upright.close();
    return {uri: URL.createObjectURL(jpeg), width, height};
  },
};
