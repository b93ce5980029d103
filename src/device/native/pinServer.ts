import Config from 'react-native-config';
import {initializeSslPinning} from 'react-native-ssl-public-key-pinning';
import {appSettingsSchema} from '../../config/appSettings';

/** Sets no `expirationDate`: after it, the library would accept any valid certificate again. */
async function pinHost(host: string, publicKeyHashes: string[]): Promise<void> {
  await initializeSslPinning({[host]: {includeSubdomains: false, publicKeyHashes}});
}

/** Pins `SERVER_URL` to `SERVER_PINS`. Requests wait for `ready`, and none is sent if it rejects. */
export function pinServer(): {baseUrl: string; ready: Promise<void>} {
  const {SERVER_URL, SERVER_PINS} = appSettingsSchema.parse(Config);
  return {baseUrl: SERVER_URL, ready: pinHost(new URL(SERVER_URL).hostname, SERVER_PINS)};
}
