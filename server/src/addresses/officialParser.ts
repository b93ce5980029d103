import Papa from 'papaparse';
import {createStreetCollector} from './collectStreets';
import {AddressListError, createRowParser, isHeader} from './officialRow';
import {countAddresses, type Street} from './streets';

/** Spreadsheets may write a `sep=;` line or a title above the header. */
const MAX_HEADER_LINE = 10;
const XLS_MAX_ROW_COUNT = 65_536;
const NO_HEADER_MESSAGE = `no header (rue;numero;localite;…) in the first ${MAX_HEADER_LINE} lines`;

export interface OfficialList {
  streets: Street[];
  duplicateCount: number;
}

function splitLine(line: string, delimiter: string | undefined) {
  if (line.includes('\ufffd')) {
    throw new AddressListError('the text is not UTF-8; save the file as "CSV UTF-8"');
  }
  // Nearly every row is unquoted, and Papa.parse builds a new parser on each call.
  if (delimiter && !line.includes('"')) {
    return {cells: line.split(delimiter), delimiter};
  }
  const {data, errors, meta} = Papa.parse<string[]>(line, {delimiter, newline: '\n'});
  if (errors.some(error => error.type === 'Quotes')) {
    throw new AddressListError('a quotation mark is misplaced or not closed on this line');
  }
  return {cells: data[0] ?? [], delimiter: meta.delimiter};
}

function hasAtMostTwoDecimals(degrees: number): boolean {
  return Number(degrees.toFixed(2)) === degrees;
}

/** Parses BD-Adresses line by line. Errors are `AddressListError`s that start with `sourceName`. */
export function createOfficialParser(sourceName: string) {
  const collector = createStreetCollector();
  let table: {delimiter: string; parseRow: ReturnType<typeof createRowParser>} | undefined;
  let lineCount = 0;
  let rowCount = 0;

  function parseLine(line: string): void {
    const {cells, delimiter} = splitLine(line, table?.delimiter);
    if (!table) {
      table = isHeader(cells) ? {delimiter, parseRow: createRowParser(cells)} : undefined;
    } else if (cells.some(cell => cell.trim() !== '')) {
      collector.addRow(table.parseRow(cells));
      rowCount++;
    }
  }

  function addLine(line: string): void {
    lineCount++;
    if (!table && lineCount > MAX_HEADER_LINE) {
      throw new AddressListError(`${sourceName}: ${NO_HEADER_MESSAGE}`);
    }
    try {
      parseLine(line);
    } catch (error) {
      throw new AddressListError(`${sourceName}, line ${lineCount}: ${(error as Error).message}`);
    }
  }

  function getList(): OfficialList {
    const streets = collector.getStreets();
    if (streets.length === 0) {
      throw new AddressListError(`${sourceName}: ${table ? 'no address rows' : NO_HEADER_MESSAGE}`);
    }
    if (lineCount === XLS_MAX_ROW_COUNT) {
      throw new AddressListError(
        `${sourceName}: ends at line ${lineCount}, where saving as .xls truncates a file`,
      );
    }
    if (streets.every(({lats, lons}) => [...lats, ...lons].every(hasAtMostTwoDecimals))) {
      throw new AddressListError(`${sourceName}: every coordinate is rounded to two decimals`);
    }
    return {streets, duplicateCount: rowCount - countAddresses(streets)};
  }

  return {addLine, getList, getLineCount: () => lineCount};
}
