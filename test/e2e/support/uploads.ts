import {DOCUMENT_TYPE, PHOTO_TYPE} from '@heemfolio/contract';
import {pagesAsPdf} from '../../../dev/samples/drawings/page';
import {paperPages, type Paper} from '../../../dev/samples/drawings/papers';
import {drawScene, type Scene} from '../../../dev/samples/drawings/scenes';
import {toJpeg} from '../../../dev/server/connection';

export async function drawnJpeg(
  scene: Scene = 'livingRoom',
  look?: Parameters<typeof drawScene>[1],
) {
  return {name: `${scene}.jpg`, mimeType: PHOTO_TYPE, buffer: await toJpeg(drawScene(scene, look))};
}

export async function drawnPdf(paper: Paper = 'cadastral_extract') {
  const buffer = Buffer.from(await pagesAsPdf(paperPages(paper)));
  return {name: `${paper}.pdf`, mimeType: DOCUMENT_TYPE, buffer};
}
