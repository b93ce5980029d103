import {LIMITS, isInLuxembourg, parsePostcode, type Coordinates} from '@heemfolio/contract';

const COLUMNS = ['rue', 'numero', 'localite', 'code_postal', 'lat_wgs84', 'lon_wgs84'] as const;
type Column = (typeof COLUMNS)[number];

const DEGREES = /^-?\d{1,2}([.,]\d+)?$/;
/** What spreadsheets make of 1-3 or 1A: 01/03/2027, 2027-03-01, 1-Mar, Jan-03, 46447, 1:00 AM. */
const DATE_OR_TIME = /\d[./]\d+[./]\d|\d{4}|:|\d[-. ]+(?!bis|ter)\p{L}{3}|^\p{L}{3,}\.?[- ]\d/iu;
const LONGEST_QUOTE = 40;

/** Its message is for the operator, and names the cause. */
export class AddressListError extends Error {}

export interface OfficialRow extends Coordinates {
  street: string;
  number: string;
  postcode: string;
  locality: string;
}

function refuse(column: Column, value: string, cause: string): never {
  const quoted = JSON.stringify(value.slice(0, LONGEST_QUOTE));
  throw new AddressListError(value ? `${column} ${quoted} ${cause}` : `${column} is empty`);
}

function checkEncoding(text: string): void {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new AddressListError('the text is not UTF-8; save the file as "CSV UTF-8"');
  }
}

function readName(column: Column, value: string): string {
  checkEncoding(value);
  if (value === '' || value.length > LIMITS.nameLength) {
    refuse(column, value, 'is too long');
  }
  return value.replace(/\s+/g, ' ').normalize();
}

function readHouseNumber(value: string): string {
  if (DATE_OR_TIME.test(value)) {
    refuse('numero', value, 'looks like a date or a time; a spreadsheet must read it as text');
  }
  return value.toUpperCase();
}

function readPostcode(value: string): string {
  return parsePostcode(value) ?? refuse('code_postal', value, 'is not four digits');
}

function readDegrees(column: Column, value: string): number {
  return DEGREES.test(value)
    ? Number(value.replace(',', '.'))
    : refuse(column, value, 'is not a number of degrees');
}

/** Takes the header, and gives the reader of the rows under it. */
export function rowReader(header: string[]): (cells: string[]) => OfficialRow {
  checkEncoding(header.join(''));
  const names = header.map(name => name.trim().toLowerCase());
  const missing = COLUMNS.filter(column => !names.includes(column));
  if (missing.length > 0) {
    throw new AddressListError(`expected the header, but found no column ${missing.join(', ')}`);
  }

  return cells => {
    if (cells.length < names.length || cells.slice(names.length).some(Boolean)) {
      throw new AddressListError(`it has ${cells.length} fields, and the header ${names.length}`);
    }
    const cell = (column: Column) => cells[names.indexOf(column)]?.trim() ?? '';
    const row = {
      street: readName('rue', cell('rue')),
      number: readHouseNumber(cell('numero')),
      postcode: readPostcode(cell('code_postal')),
      locality: readName('localite', cell('localite')),
      lat: readDegrees('lat_wgs84', cell('lat_wgs84')),
      lon: readDegrees('lon_wgs84', cell('lon_wgs84')),
    };
    if (!isInLuxembourg(row)) {
      throw new AddressListError(`latitude ${row.lat}, longitude ${row.lon} is outside Luxembourg`);
    }
    return row;
  };
}
