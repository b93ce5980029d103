import Papa from 'papaparse';
import {createAddressBook} from '../server/src/addresses/addressBook';
import {collectRow} from '../server/src/addresses/collectStreets';
import {rowReader} from '../server/src/addresses/officialRow';
import type {Street} from '../server/src/addresses/streets';
import sample from './sampleAddresses.csv?raw';

const [header = [], ...rows] = Papa.parse<string[]>(sample, {skipEmptyLines: true}).data;
const streets = new Map<string, Street>();
rows.map(rowReader(header)).forEach(row => collectRow(streets, row));

/** The server's own search over the made-up addresses, for the in-memory backend. */
export const sampleAddressBook = createAddressBook([...streets.values()]);
