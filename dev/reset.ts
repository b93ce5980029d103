import {rm} from 'node:fs/promises';
import {databaseName, devDatabaseUrl, dropDatabase} from './server/database';
import {devMediaFolder} from './server/mediaFolder';
import {exitWith} from './server/setupProblem';

async function reset() {
  const databaseUrl = devDatabaseUrl();
  await dropDatabase(databaseUrl);
  await rm(devMediaFolder(databaseUrl), {recursive: true, force: true});
  console.log(`Removed ${databaseName(databaseUrl)}. \`npm run dev\` starts from the sample data.`);
}

reset().catch(exitWith);
