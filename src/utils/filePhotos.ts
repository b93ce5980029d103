import type {ValuationFile} from '@heemfolio/contract';
import type {RemoteMedia} from '../types/media.types';

export interface FilePhoto {
  id: string;
  roomId: string;
  title: string;
  caption: string | null;
  source: RemoteMedia;
  thumbnail: RemoteMedia;
}

/** Every stored photo of a file, in the order of its rooms. */
export function photosOf(file: Pick<ValuationFile, 'id' | 'rooms'>): FilePhoto[] {
  return file.rooms.flatMap(room =>
    room.photos.flatMap(({id, mediaRef, caption}): FilePhoto[] =>
      mediaRef === null
        ? []
        : [
            {
              id,
              roomId: room.id,
              title: room.name,
              caption,
              source: {kind: 'photo', fileId: file.id, mediaRef},
              thumbnail: {kind: 'thumbnail', fileId: file.id, mediaRef},
            },
          ],
    ),
  );
}
