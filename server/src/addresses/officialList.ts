import {PassThrough, pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import Papa from 'papaparse';
import {collectRow} from './collectStreets';
import {AddressListError, rowReader} from './officialRow';
import type {Street} from './streets';

export interface OfficialList {
  streets: Street[];
  /** Rows that gave an address a second time. */
  repeats: number;
}

function hasTwoDecimals(degrees: number): boolean {
  return Number(degrees.toFixed(2)) === degrees;
}

function readRows(text: Readable, onRow: (row: Papa.ParseStepResult<string[]>) => void) {
  return new Promise((complete, error) => {
    Papa.parse<string[]>(text, {step: onRow, complete, error});
  }).finally(() => text.destroy());
}

/** Reads BD-Adresses, gzipped if its name ends in `.gz`. Rejects with an `AddressListError`. */
export async function readOfficialList(
  name: string,
  bytes: Readable,
  onLine?: (line: number) => void,
): Promise<OfficialList> {
  const byKey = new Map<string, Street>();
  let readRow: ReturnType<typeof rowReader> | undefined;
  let line = 0;
  let repeats = 0;

  // A failure of either stream reaches the parser as an error of the last one.
  const text = pipeline(bytes, name.endsWith('.gz') ? createGunzip() : new PassThrough(), () => {});
  await readRows(text.setEncoding('utf8'), ({data: cells, errors}) => {
    line++;
    onLine?.(line);
    if (errors.some(error => error.type === 'Quotes')) {
      throw new AddressListError('a quotation mark is misplaced or never closed');
    }
    if (cells.every(cell => cell.trim() === '')) {
      return;
    }
    if (!readRow) {
      readRow = rowReader(cells);
    } else if (!collectRow(byKey, readRow(cells))) {
      repeats++;
    }
  }).catch((cause: Error) => {
    const where = cause instanceof AddressListError ? 'line' : 'unreadable after line';
    throw new AddressListError(`${name}${line > 0 ? `, ${where} ${line}` : ''}: ${cause.message}`);
  });

  const streets = [...byKey.values()];
  if (streets.length === 0) {
    throw new AddressListError(`${name}: it holds no addresses`);
  }
  if (streets.every(({lats, lons}) => [...lats, ...lons].every(hasTwoDecimals))) {
    throw new AddressListError(`${name}: every coordinate was rounded to two decimals`);
  }
  return {streets, repeats};
}
