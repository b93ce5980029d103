import {spawnSync} from 'node:child_process';
import {OUTPUT_DIRECTORY, parseOptions, USAGE} from './options';

try {
  process.env.SCREENS_OPTIONS = JSON.stringify(parseOptions(process.argv.slice(2)));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exit(1);
}

const {status} = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
  {stdio: 'inherit'},
);
if (status === 0) {
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}/.`);
}
process.exit(status ?? 1);
