import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import {PACKED_LIST, writePackedList} from './listFile';
import {readOfficialList} from './officialList';
import type {OfficialList} from './officialParser';
import {AddressListError} from './officialRow';
import {countAddresses} from './streets';

const OFFICIAL_URL = 'https://data.public.lu/fr/datasets/r/5cadc5b8-6a7d-4283-87bc-f9e58dd771f7';
const PROGRESS_INTERVAL_LINES = 5_000;

interface ImportOptions {
  /** A file or a URL. */
  source?: string;
  destination?: string;
  output: {write(text: string): unknown; isTTY?: boolean};
}

async function openDownload(url: string): Promise<Readable> {
  const response = await fetch(url).catch((error: Error) => {
    const {message} = error.cause instanceof Error && error.cause.message ? error.cause : error;
    throw new AddressListError(`${url}: ${message}`);
  });
  if (!response.ok || !response.body) {
    throw new AddressListError(`${url}: HTTP status ${response.status}`);
  }
  return Readable.fromWeb(response.body);
}

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function formatSummary({streets, duplicateCount}: OfficialList): string {
  const countDistinct = (keys: string[]) => formatCount(new Set(keys).size);
  return [
    `Addresses:  ${formatCount(countAddresses(streets))} (duplicate rows skipped: ${formatCount(duplicateCount)})`,
    `Streets:    ${countDistinct(streets.map(street => `${street.locality};${street.name}`))}`,
    `Postcodes:  ${countDistinct(streets.map(street => street.postcode))}`,
    `Localities: ${countDistinct(streets.map(street => street.locality))}`,
  ].join('\n');
}

/** Converts the official file to the server's list. `destination` is unchanged if any row is invalid. */
export async function importAddresses({
  source = OFFICIAL_URL,
  destination = PACKED_LIST,
  output,
}: ImportOptions): Promise<void> {
  output.write(`Reading ${source}\n`);
  let list: OfficialList;
  try {
    const bytes = /^https?:\/\//i.test(source)
      ? await openDownload(source)
      : createReadStream(source);
    list = await readOfficialList(source, bytes, lineCount => {
      if (lineCount % PROGRESS_INTERVAL_LINES === 0) {
        output.write(output.isTTY ? `\r${formatCount(lineCount)} lines` : '.');
      }
    });
  } finally {
    output.write('\n');
  }
  const size = await writePackedList(destination, list.streets);
  output.write(
    `${formatSummary(list)}\nWrote ${destination} (${formatCount(Math.ceil(size / 1024))} KB)\n`,
  );
}
