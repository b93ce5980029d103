import {createAddressBook} from '../server/src/addresses/addressBook';
import {createOfficialParser} from '../server/src/addresses/officialParser';
import sampleCsv from './sampleAddresses.csv?raw';

const parser = createOfficialParser('sampleAddresses.csv');
sampleCsv.split(/\r?\n/).forEach(parser.addLine);

/** The server's own search over the made-up addresses, for the in-memory backend. */
export const sampleAddressBook = createAddressBook(parser.getList().streets);
