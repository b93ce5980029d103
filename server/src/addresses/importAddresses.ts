import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import {PACKED_LIST, writePackedList} from './listFile';
import {readOfficialList, type OfficialList} from './officialList';
import {AddressListError} from './officialRow';
import {countAddresses} from './streets';

export {AddressListError};

const OFFICIAL_URL = 'https://data.public.lu/fr/datasets/r/5cadc5b8-6a7d-4283-87bc-f9e58dd771f7';
const PROGRESS_LINES = 5_000;

interface ImportOptions {
  /** A file or a URL. */
  source?: string;
  destination?: string;
  output: {write(text: string): unknown; isTTY?: boolean};
}

async function download(url: string): Promise<Readable> {
  const response = await fetch(url).catch((error: Error) => {
    const {message} = error.cause instanceof Error && error.cause.message ? error.cause : error;
    throw new AddressListError(`${url}: ${message}`);
  });
  if (!response.ok || !response.body) {
    throw new AddressListError(`${url}: the server answered ${response.status}`);
  }
  return Readable.fromWeb(response.body);
}

function shown(count: number): string {
  return count.toLocaleString('en');
}

function summaryOf({streets, repeats}: OfficialList): string {
  const distinct = (keys: string[]) => shown(new Set(keys).size);
  return [
    `Addresses:  ${shown(countAddresses(streets))} (repeated rows skipped: ${shown(repeats)})`,
    `Streets:    ${distinct(streets.map(street => `${street.locality};${street.name}`))}`,
    `Postcodes:  ${distinct(streets.map(street => street.postcode))}`,
    `Localities: ${distinct(streets.map(street => street.locality))}`,
  ].join('\n');
}

/** Turns the official file into the server's list. The old list stays unless all of it is sound. */
export async function importAddresses({
  source = OFFICIAL_URL,
  destination = PACKED_LIST,
  output,
}: ImportOptions): Promise<void> {
  output.write(`Reading ${source}\n`);
  let list: OfficialList;
  try {
    const bytes = /^https?:\/\//i.test(source) ? await download(source) : createReadStream(source);
    list = await readOfficialList(source, bytes, line => {
      if (line % PROGRESS_LINES === 0) {
        output.write(output.isTTY ? `\r${shown(line)} lines` : '.');
      }
    });
  } finally {
    output.write('\n');
  }
  const size = await writePackedList(destination, list.streets);
  output.write(`${summaryOf(list)}\nWrote ${destination} (${shown(Math.ceil(size / 1024))} KB)\n`);
}
