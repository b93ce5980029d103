import {createReadStream, existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {packedPath} from '../assets';
import {readOfficialList} from './officialList';
import {AddressListError} from './officialRow';
import type {Street} from './streets';

export const PACKED_LIST = packedPath('assets/addresses.json.gz');

/** Replaces the list in one step, and gives its size in bytes. */
export async function writePackedList(path: string, streets: Street[]): Promise<number> {
  const packed = gzipSync(JSON.stringify(streets));
  const unfinished = `${path}.${process.pid}.part`;
  await mkdir(dirname(path), {recursive: true});
  await writeFile(unfinished, packed, {flush: true});
  await rename(unfinished, path);
  return packed.length;
}

async function readPackedList(path: string): Promise<Street[]> {
  const packed = await readFile(path);
  try {
    return JSON.parse(gunzipSync(packed).toString()) as Street[];
  } catch {
    throw new AddressListError(`${path} is damaged; import the addresses again`);
  }
}

/** The official file if one is named, else the imported list, else null. */
export async function loadAddressList(
  officialFile: string | null,
  packedList = PACKED_LIST,
): Promise<Street[] | null> {
  if (officialFile) {
    return (await readOfficialList(officialFile, createReadStream(officialFile))).streets;
  }
  return existsSync(packedList) ? readPackedList(packedList) : null;
}
