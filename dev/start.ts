import {addExpert} from '../server/src/accounts/experts';
import {users} from '../server/src/accounts/tables';
import {SAMPLE_EXPERT_EMAILS} from './samples/accounts';
import {seed} from './samples/seed';
import {connectTo} from './server/connection';
import {createDatabase, devDatabaseUrl} from './server/database';
import {getDevMediaDirectory} from './server/mediaDirectory';
import {DEV_PORT} from './server/previewServer';
import {exitWith} from './server/setupProblem';
import {startStack} from './server/stack';

async function start() {
  const databaseUrl = devDatabaseUrl();
  await createDatabase(databaseUrl);
  const mediaDirectory = getDevMediaDirectory(databaseUrl);
  const {origin, server} = await startStack({port: DEV_PORT, databaseUrl, mediaDirectory});

  if ((await server.context.db.$count(users)) === 0) {
    console.log('Adding the sample accounts and files…');
    for (const email of SAMPLE_EXPERT_EMAILS) {
      await addExpert(server.context, email);
    }
    await seed(connectTo(origin));
  }

  process.once('SIGINT', () => server.close().then(() => process.exit(), exitWith));
  console.log(`Heemfolio is running at ${origin}`);
}

start().catch(exitWith);
