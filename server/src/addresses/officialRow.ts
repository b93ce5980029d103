import {
  LIMITS,
  isInLuxembourg,
  parsePostcode,
  plainName,
  type Coordinates,
} from '@heemfolio/contract';

const COLUMNS = ['rue', 'numero', 'localite', 'code_postal', 'lat_wgs84', 'lon_wgs84'] as const;
type Column = (typeof COLUMNS)[number];

const DEGREES = /^-?\d{1,2}([.,]\d+)?(e[+-]?\d+)?$/i;
/** A spreadsheet's number format writes 12 as 12.0 or 12,00. */
const ZERO_FRACTION = /(?<=^\d+)[.,]00?$/;
/** Spreadsheets convert 1-3 and 1A to 01/03/2027, 2027-03-01, 1-Mar, Jan-03, 46447 or 1:00 AM. */
const DATE_OR_TIME = /\d[./]\d+[./]\d|\d{4}|:|\d[-. ]+(?!bis|ter)\p{L}{3}|^\p{L}{3,}\.?[- ]\d/iu;
const MAX_QUOTED_LENGTH = 40;

/** An invalid or unreadable address file. The message is for the operator. */
export class AddressListError extends Error {}

export interface OfficialRow extends Coordinates {
  street: string;
  number: string;
  postcode: string;
  locality: string;
}

function throwInvalidValue(column: Column, value: string, reason: string): never {
  const quoted = JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
  throw new AddressListError(value ? `${column} ${quoted} ${reason}` : `${column} is empty`);
}

function parseName(column: Column, value: string): string {
  if (value === '' || value.length > LIMITS.nameLength) {
    throwInvalidValue(column, value, `is longer than ${LIMITS.nameLength} characters`);
  }
  return value.normalize('NFKC').replace(/\s+/g, ' ').replaceAll('’', "'");
}

function parseHouseNumber(value: string): string {
  if (DATE_OR_TIME.test(value)) {
    const reason = 'looks like a date or a time; a spreadsheet must read this column as text';
    throwInvalidValue('numero', value, reason);
  }
  return value.replace(ZERO_FRACTION, '').toUpperCase();
}

function parsePostcodeCell(value: string): string {
  return (
    parsePostcode(value.replace(ZERO_FRACTION, '')) ??
    throwInvalidValue('code_postal', value, 'is not four digits')
  );
}

function parseDegrees(column: Column, value: string): number {
  return DEGREES.test(value)
    ? Number(value.replace(',', '.'))
    : throwInvalidValue(column, value, 'is not a number of degrees');
}

function findColumnIndex(header: string[], column: Column): number {
  return header.map(plainName).indexOf(plainName(column));
}

/** True when `cells` name several required columns, which a title above the table does not. */
export function isHeader(cells: string[]): boolean {
  return COLUMNS.filter(column => findColumnIndex(cells, column) !== -1).length > 1;
}

/** Returns the parser of the rows under `header`. Both throw `AddressListError`. */
export function createRowParser(header: string[]): (cells: string[]) => OfficialRow {
  const indexes = new Map(COLUMNS.map(column => [column, findColumnIndex(header, column)]));
  const missingColumns = COLUMNS.filter(column => indexes.get(column) === -1);
  if (missingColumns.length > 0) {
    throw new AddressListError(`the header has no column ${missingColumns.join(', ')}`);
  }

  return cells => {
    if (cells.length < header.length || cells.slice(header.length).some(Boolean)) {
      throw new AddressListError(`expected ${header.length} fields, found ${cells.length}`);
    }
    const getCell = (column: Column) => cells[indexes.get(column) ?? -1]?.trim() ?? '';
    const row = {
      street: parseName('rue', getCell('rue')),
      number: parseHouseNumber(getCell('numero')),
      postcode: parsePostcodeCell(getCell('code_postal')),
      locality: parseName('localite', getCell('localite')),
      lat: parseDegrees('lat_wgs84', getCell('lat_wgs84')),
      lon: parseDegrees('lon_wgs84', getCell('lon_wgs84')),
    };
    if (!isInLuxembourg(row)) {
      throw new AddressListError(`latitude ${row.lat}, longitude ${row.lon} is outside Luxembourg`);
    }
    return row;
  };
}
