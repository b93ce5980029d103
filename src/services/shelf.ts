import type {LocalFiles} from '../device/localFiles';
import type {Records} from './records';

/** A part of the phone's storage: the records and the media folder that share a name. */
export interface Shelf {
  records: Records;
  folder: string;
  within(name: string): Shelf;
  /** Records go first, so that none ever points at missing media. */
  clear(): Promise<void>;
  /** Removes the media folders that an interrupted removal left behind. */
  sweep(isInUse: (name: string) => boolean): Promise<void>;
}

export function createShelf(root: Records, files: LocalFiles, folder: string): Shelf {
  const records = root.within(folder);
  return {
    records,
    folder,
    within: name => createShelf(root, files, `${folder}/${name}`),
    async clear() {
      await records.clear();
      await files.remove(folder);
    },
    async sweep(isInUse) {
      const strays = (await files.list(folder)).filter(name => !isInUse(name));
      await Promise.all(strays.map(name => files.remove(`${folder}/${name}`)));
    },
  };
}
