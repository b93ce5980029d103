import type {Language, Room} from '@heemfolio/contract';
import {BRAND} from '../../texts/brand';
import {TEXTS} from '../../texts/texts';
import {formatPosition} from '../mediaEntries';
import {FULL, type Cell, type Fact, type PageLayout} from './pageLayout';

const PHOTOS_PER_ROW = 4;
const GAP = 8;
const PHOTO_WIDTH = (FULL.width - (PHOTOS_PER_ROW - 1) * GAP) / PHOTOS_PER_ROW;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const LABEL_OFFSET = PHOTO_HEIGHT + 2;

/** Resolves to null for a photo that cannot be decoded; the archive still contains that photo. */
export type ThumbnailReader = (mediaRef: string) => Promise<Buffer | null>;

interface PhotoTile {
  mediaRef: string | null;
  label: Cell;
  caption: Cell;
}

/** A label's numbers match the photo's directory and file name in the archive. */
function buildTiles(rooms: Room[]): PhotoTile[] {
  const photos = rooms.flatMap((room, roomIndex) =>
    room.photos.map((photo, photoIndex) => ({
      ...photo,
      label: `${formatPosition(roomIndex)}/${formatPosition(photoIndex)} ${room.name}`,
    })),
  );
  return photos.map(({mediaRef, label, caption}, index) => {
    const column = {x: FULL.x + (index % PHOTOS_PER_ROW) * (PHOTO_WIDTH + GAP), width: PHOTO_WIDTH};
    return {
      mediaRef,
      label: {...column, text: label, style: 'strong', maxLines: 2},
      caption: {...column, text: caption ?? '', style: 'small'},
    };
  });
}

export function listPhotoFacts(rooms: Room[]): Fact[] {
  return buildTiles(rooms).map(({label, caption}) => [label.text, caption.text]);
}

function measureTile(layout: PageLayout, {label, caption}: PhotoTile): number {
  return LABEL_OFFSET + layout.measureRow(label) + layout.measureRow(caption);
}

function drawTile(
  layout: PageLayout,
  {label, caption}: PhotoTile,
  thumbnail?: Buffer | null,
): void {
  const {pdf, y} = layout;
  pdf
    .lineWidth(0.5)
    .rect(label.x, y, PHOTO_WIDTH, PHOTO_HEIGHT)
    .fillAndStroke(BRAND.page, BRAND.line);
  if (thumbnail) {
    pdf.image(thumbnail, label.x, y, {
      fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  }
  layout.drawCell(label, y + LABEL_OFFSET);
  layout.drawCell(caption, y + LABEL_OFFSET + layout.measureRow(label));
}

/** Yields each row's PDF bytes before it reads the next row's thumbnails, which bounds memory. */
export async function* streamContactSheet(
  layout: PageLayout,
  rooms: Room[],
  language: Language,
  readThumbnail: ThumbnailReader,
): AsyncGenerator<Buffer> {
  const tiles = buildTiles(rooms);
  for (let start = 0; start < tiles.length; start += PHOTOS_PER_ROW) {
    const row = tiles.slice(start, start + PHOTOS_PER_ROW);
    const thumbnails = await Promise.all(
      row.map(({mediaRef}) => (mediaRef ? readThumbnail(mediaRef) : null)),
    );
    const height = Math.max(...row.map(tile => measureTile(layout, tile)));
    if (start === 0) {
      layout.drawHeading(TEXTS[language].archive.photos, height);
    }
    layout.ensureSpace(height);
    row.forEach((tile, index) => drawTile(layout, tile, thumbnails[index]));
    layout.y += height + GAP;
    yield* layout.readChunks();
  }
}
