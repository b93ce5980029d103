import Config from 'react-native-config';
import {initializeSslPinning} from 'react-native-ssl-public-key-pinning';
import {appSettingsSchema} from '../../config/appSettings';

/** No expiry date is set: past it, the library would accept any certificate again. */
async function pin(host: string, publicKeyHashes: string[]): Promise<void> {
  await initializeSslPinning({[host]: {includeSubdomains: false, publicKeyHashes}});
}

/** The firm's server. Requests wait for `ready`, and none is sent if it rejects. */
export function pinnedServer(): {baseUrl: string; ready: Promise<void>} {
  const {SERVER_URL, SERVER_PINS} = appSettingsSchema.parse(Config);
  return {baseUrl: SERVER_URL, ready: pin(new URL(SERVER_URL).hostname, SERVER_PINS)};
}
