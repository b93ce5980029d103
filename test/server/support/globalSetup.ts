import {createDatabase, dropDatabase} from '../../../dev/server/database';
import {migrateDatabase} from '../../../server/src/database/migrate';
import {throwAwayUrl} from './databases';

/** Migrates one database, which every test server then copies. */
export default async function prepareTemplate() {
  const url = throwAwayUrl();
  await createDatabase(url);
  await migrateDatabase(url);
  process.env.TEST_TEMPLATE_URL = url;
  return () => dropDatabase(url);
}
