import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {createAddressBook} from './addressBook';
import {loadAddressList} from './listFile';

export async function addressRoutes({settings, logger}: Context) {
  const streets = await loadAddressList(settings.addressList);
  if (!streets) {
    logger.warn(
      'No street list, so only localities are suggested. Run `npm run admin -- addresses import` or set ADDRESS_LIST.',
    );
  }
  const book = createAddressBook(streets);
  return {
    searchAddresses: ({query}) => book.search(query.q),
    listNearbyAddresses: ({query}) => book.nearby(query),
    placeAddress: ({query}) => ({place: book.place(query)}),
  } satisfies Partial<Handlers>;
}
