import {appSettingsSchema} from '../src/config/appSettings';

interface Build {
  isRelease: boolean;
  /** The domain that the iOS app is entitled to use passkeys with. */
  passkeyDomain?: string;
}

/** Like react-native-config, and unlike dotenv, this keeps a trailing comment in the value. */
function parse(envText: string): Record<string, string> {
  const assignments = envText.matchAll(/^\s*([^#=\s][^=\n]*?)\s*=(.*)$/gm);
  return Object.fromEntries([...assignments].map(([, key, value]) => [key, value]));
}

/** What stops an app from being built with this `.env`. Names keys, never values. */
export function settingsFaults(envText: string, {isRelease, passkeyDomain}: Build): string[] {
  const values = parse(envText);
  const faults = Object.keys(values)
    .filter(key => !Object.hasOwn(appSettingsSchema.shape, key))
    .map(key => `${key} is not an app setting, and anyone could read it in the app. Remove it.`);
  if (!isRelease) {
    return faults;
  }

  const {data, error} = appSettingsSchema.safeParse(values);
  if (error) {
    return [...faults, ...error.issues.map(({path, message}) => `${String(path[0])} ${message}.`)];
  }
  if (passkeyDomain !== undefined && passkeyDomain !== new URL(data.SERVER_URL).hostname) {
    faults.push("SERVER_URL names another host than PASSKEY_DOMAIN in Xcode's build settings.");
  }
  return faults;
}
