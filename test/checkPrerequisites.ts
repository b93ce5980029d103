import {checkDatabaseAccess, devDatabaseUrl} from '../dev/server/database';
import {exitWith, SetupProblem} from '../dev/server/setupProblem';
import {chromiumOptions} from './e2e/support/chromium';

/** Reports every missing prerequisite of `npm test` before the first test runs. */
async function checkPrerequisites(): Promise<void> {
  const checks = [async () => checkDatabaseAccess(devDatabaseUrl()), async () => chromiumOptions()];
  const results = await Promise.allSettled(checks.map(check => check()));
  const messages = results.flatMap(result =>
    result.status === 'rejected' ? result.reason.message : [],
  );
  if (messages.length > 0) {
    throw new SetupProblem(messages.join('\n\n'));
  }
}

checkPrerequisites().catch(exitWith);
