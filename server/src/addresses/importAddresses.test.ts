import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {afterEach, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {HEADER, ROWS, toCsv} from '../../../test/server/addressFixtures';
import {importAddresses} from './importAddresses';
import {loadAddressList} from './listFile';
import {countAddresses} from './streets';

const BOM = '\ufeff';
const TABLE = [HEADER, ...ROWS];
const CSV = toCsv();

let directory: string;
let destination: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'heemfolio-addresses-'));
  destination = join(directory, 'addresses.json.gz');
});
afterEach(() => rm(directory, {recursive: true}));

async function importSource(source: string) {
  let output = '';
  await importAddresses({
    source,
    destination,
    output: {isTTY: true, write: text => (output += text)},
  });
  return {output, streets: (await loadAddressList(null, destination))!};
}

async function importContent(content: string | Buffer, fileName = 'addresses.csv') {
  await writeFile(join(directory, fileName), content);
  return importSource(join(directory, fileName));
}

function replaceCellOnLine3(column: string, value: string): string {
  return toCsv(TABLE.with(2, TABLE[2].with(HEADER.indexOf(column), value)));
}

async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test('houses are stored by street in number order', async () => {
  const {streets} = await importContent(toCsv([HEADER, ...ROWS.toReversed()]));
  expect(streets.find(street => street.name === 'Om Bongert')).toEqual({
    name: 'Om Bongert',
    postcode: '5682',
    locality: 'Dalheim',
    numbers: ['1', '2', '12', '12A', '14', '120'],
    lats: [49.5451, 49.5452, 49.5453, 49.5454, 49.5455, 49.5456],
    lons: Array(6).fill(6.2601),
  });
});

test('the summary counts addresses and duplicate rows', async () => {
  const {output} = await importContent(toCsv([...TABLE, ROWS[0], ROWS[7]]));
  expect(output).toContain(`Addresses:  ${ROWS.length} (duplicate rows skipped: 2)`);
});

test('progress is printed for a long file', async () => {
  const {output} = await importContent(toCsv([HEADER, ...Array(5_000).fill(ROWS[0])]));
  expect(output).toContain('\r5,000 lines');
});

test('a .gz file is decompressed', async () => {
  const {streets} = await importContent(gzipSync(CSV), 'ADDRESSES.CSV.GZ');
  expect(countAddresses(streets)).toBe(ROWS.length);
});

describe('a spreadsheet re-save imports like the original', () => {
  test.each([
    ['a BOM and quoted fields', BOM + toCsv(TABLE, {quotes: true})],
    ['commas', toCsv(TABLE, {delimiter: ','})],
    ['tabs', toCsv(TABLE, {delimiter: '\t'})],
    ['CRLF', toCsv(TABLE, {newline: '\r\n'})],
    ['CR', toCsv(TABLE, {newline: '\r'})],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['decimal commas', CSV.replaceAll('.', ',')],
    ['exponents', CSV.replaceAll(';49.5451;', ';4.95451E+01;')],
    ['integers with a fraction', CSV.replaceAll(';14;Dalheim;5682;', ';14.0;Dalheim;5682,00;')],
    ['a sep line', `sep=;\n${CSV}`],
    ['a title', `Addresses;;;;;\n;;;;;\n${CSV}`],
    ['empty rows', `${CSV}\n;;;;;\n\n`],
    ['an empty last column', toCsv(TABLE.map(row => [...row, '']))],
    ['reordered columns', toCsv(TABLE.map(row => row.toReversed()))],
    ['column names as words', CSV.replace('code_postal', 'Code Postal ')],
    ['decomposed accents', CSV.normalize('NFD')],
    ['typographic apostrophes', CSV.replaceAll("'", '’')],
  ])('with %s', async (_description, content) => {
    const {streets: expected} = await importContent(CSV);
    expect((await importContent(content)).streets).toEqual(expected);
  });
});

describe('a damaged file is rejected with its line and cause', () => {
  test.each([
    ['rue', '', 'rue is empty'],
    ['rue', 'x'.repeat(121), `rue "${'x'.repeat(40)}" is longer than 120 characters`],
    ['numero', '01/03/2027', 'numero "01/03/2027" looks like a date or a time'],
    ['numero', '3-Mar', 'numero "3-Mar" looks like a date or a time'],
    ['numero', '1:00 AM', 'numero "1:00 AM" looks like a date or a time'],
    ['localite', 'DALHEIM', 'localite "DALHEIM" is "Dalheim" on an earlier line'],
    ['code_postal', '5.682', 'code_postal "5.682" is not four digits'],
    ['lat_wgs84', '495.452', 'lat_wgs84 "495.452" is not a number of degrees'],
    ['lon_wgs84', '#VALUE!', 'lon_wgs84 "#VALUE!" is not a number of degrees'],
    ['lon_wgs84', '6.64', 'latitude 49.5452, longitude 6.64 is outside Luxembourg'],
  ])('%s = %j', async (column, value, cause) => {
    await expect(importContent(replaceCellOnLine3(column, value))).rejects.toThrow(
      `line 3: ${cause}`,
    );
  });

  test.each([
    ['a truncated row', CSV.slice(0, 122), 'line 3: expected 6 fields, found 5'],
    ['an unclosed quote', CSV.replace('Om', '"Om'), 'line 2: a quotation mark'],
    ['a missing column', CSV.replace('numero', 'nr'), 'line 1: the header has no column numero'],
    ['Windows-1252', Buffer.from(CSV, 'latin1'), 'line 8: the text is not UTF-8'],
    ['UTF-16', Buffer.from(BOM + CSV, 'utf16le'), 'line 1: the text is not UTF-8'],
    ['no header', toCsv(ROWS), 'no header'],
    ['no content', '', 'no header'],
    ['only a header', toCsv([HEADER]), 'no address rows'],
    ['the .xls row limit', CSV + '\n;'.repeat(65_536 - TABLE.length), 'ends at line 65536'],
    ['rounded coordinates', CSV.replace(/(\.\d\d)\d+/g, '$1'), 'rounded to two decimals'],
  ])('%s', async (_description, content, cause) => {
    await expect(importContent(content)).rejects.toThrow(cause);
  });

  test('a truncated archive', async () => {
    const archive = gzipSync(CSV).subarray(0, -20);
    await expect(importContent(archive, 'list.gz')).rejects.toThrow('unexpected end of file');
  });

  test('a missing file', async () => {
    await expect(importSource(join(directory, 'absent.csv'))).rejects.toThrow('ENOENT');
  });
});

test('a failed import leaves the previous list unchanged', async () => {
  await importContent(CSV);
  const expected = await readFile(destination);
  await expect(importContent(replaceCellOnLine3('rue', ''))).rejects.toThrow();
  expect(await readFile(destination)).toEqual(expected);
});

test('a corrupt imported list asks for a new import', async () => {
  await writeFile(destination, 'not gzip');
  await expect(loadAddressList(null, destination)).rejects.toThrow('import the addresses again');
});

describe('a URL source', () => {
  test('is followed through a redirect', async () => {
    const origin = await startHttpServer((request, response) => {
      if (request.url === '/latest') {
        response.writeHead(302, {Location: '/addresses.csv'}).end();
      } else {
        response.end(BOM + CSV);
      }
    });
    const {streets} = await importSource(`${origin}/latest`);
    expect(countAddresses(streets)).toBe(ROWS.length);
  });

  test('is rejected with its error status', async () => {
    const origin = await startHttpServer((_request, response) => response.writeHead(404).end());
    await expect(importSource(origin)).rejects.toThrow('HTTP status 404');
  });

  test('is rejected when the connection closes after a complete row', async () => {
    const origin = await startHttpServer((_request, response) => {
      response.write(`${CSV}\n`, () => response.destroy());
    });
    await expect(importSource(origin)).rejects.toThrow('read failed');
  });
});
