import type {Photo} from '@heemfolio/contract';
import {BRAND} from '../../texts/brand';
import {numbered} from '../mediaEntries';
import {FULL, type Cell, type Paper} from './paper';

export const PHOTOS_PER_ROW = 4;
const GAP = 8;
const WIDTH = (FULL.width - (PHOTOS_PER_ROW - 1) * GAP) / PHOTOS_PER_ROW;
const HEIGHT = (WIDTH * 3) / 4;

export interface PrintedPhoto extends Pick<Photo, 'caption'> {
  index: number;
  /** Null when no preview can be made; the photo itself is in the archive all the same. */
  thumbnail: Buffer | null;
}

/** A room's first row brings its heading. */
export function drawPhotoRow(paper: Paper, photos: PrintedPhoto[], heading: string | null): void {
  const cells = photos.map(({index, caption, thumbnail}, column) => ({
    x: FULL.x + column * (WIDTH + GAP),
    width: WIDTH,
    text: `${numbered(index)} ${caption ?? ''}`,
    style: 'small' as Cell['style'],
    thumbnail,
  }));
  const height = HEIGHT + GAP + paper.heightOf(...cells);
  if (heading) {
    paper.heading(heading, FULL, height);
  }
  paper.makeRoom(height);

  for (const {x, thumbnail} of cells) {
    paper.pdf.rect(x, paper.y, WIDTH, HEIGHT).fill(BRAND.line);
    if (thumbnail) {
      paper.pdf.image(thumbnail, x, paper.y, {
        fit: [WIDTH, HEIGHT],
        align: 'center',
        valign: 'center',
      });
    }
  }
  paper.y += HEIGHT + GAP / 4;
  paper.row(...cells);
}
