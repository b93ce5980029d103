// Gradle and Xcode run this before compiling: checkSettings.ts Debug|Release [PASSKEY_DOMAIN]
import {existsSync, readFileSync} from 'node:fs';
import {settingsFaults} from './settingsFaults';

const [configuration, passkeyDomain] = process.argv.slice(2);
const file = process.env.ENVFILE || '.env';
// A missing ENVFILE must fail here: on iOS, react-native-config would fall back to `.env` unchecked.
const envText = process.env.ENVFILE || existsSync(file) ? readFileSync(file, 'utf8') : '';

for (const fault of settingsFaults(envText, {
  isRelease: configuration !== 'Debug',
  passkeyDomain,
})) {
  console.error(`error: ${file}: ${fault}`);
  process.exitCode = 1;
}
