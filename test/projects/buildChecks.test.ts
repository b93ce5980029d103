import {spawnSync} from 'node:child_process';
import {describe, expect, it} from 'vitest';
import {findForbiddenModules, findUnlinkedLibraries} from '../../scripts/bundleChecks';
import {settingsFaults} from '../../scripts/settingsFaults';

describe('the settings check', () => {
  const [PIN, BACKUP] = [`${'A'.repeat(43)}=`, `${'B'.repeat(42)}+=`];
  const env = (url = 'https://files.example.com', pins = `${PIN}, ${BACKUP}`) =>
    `# The firm's server\r\nSERVER_URL=${url}\r\n\r\nSERVER_PINS=${pins}\r\n`;
  const release = {isRelease: true, passkeyDomain: 'files.example.com'};

  it('passes a complete release, and a debug build with no settings', () => {
    expect(settingsFaults(env(), release)).toEqual([]);
    expect(settingsFaults('', {isRelease: false})).toEqual([]);
  });

  it.each(['TOKEN_SECRET=hush', '  export TOKEN_SECRET = "hush"'])(
    'refuses %s in any build',
    line => {
      for (const isRelease of [true, false]) {
        const faults = settingsFaults(env() + line, {isRelease});
        expect(faults).toEqual([expect.stringContaining('TOKEN_SECRET is not an app setting')]);
        expect(faults.join()).not.toContain('hush');
      }
    },
  );

  it.each([
    ['', 'SERVER_URL is missing'],
    [env('http://files.example.com'), 'SERVER_URL must'],
    [env('https://192.0.2.1'), 'SERVER_URL must'],
    [env('https://Files.example.com'), 'SERVER_URL must'],
    [env('https://files.example.com # live'), 'SERVER_URL must'],
    [env('https://other.example.com'), 'PASSKEY_DOMAIN'],
    [env(undefined, PIN), 'two different pins'],
    [env(undefined, `${PIN},${PIN}`), 'two different pins'],
    [env(undefined, `sha256/${PIN},${BACKUP}`), 'without "sha256/"'],
  ])('refuses to release %j', (text, fault) => {
    expect(settingsFaults(text, release)[0]).toContain(fault);
  });

  it('stops the build, run as Gradle and Xcode run it', () => {
    const {status, stderr} = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/checkSettings.ts', 'Release'],
      {env: {...process.env, ENVFILE: '.env.example'}, encoding: 'utf8'},
    );
    expect(stderr).toContain('error: .env.example: SERVER_PINS must be');
    expect(status).toBe(1);
  });
});

describe('the bundle checks', () => {
  it('find what must not ship', () => {
    const forbiddenPaths = [
      'dev/phone.js',
      'test/app/fakeDevice.ts',
      'node_modules/react-native-web/index.js',
    ];
    const allowedPaths = [
      'index.js',
      'src/device/index.ts',
      'node_modules/some-library/dev/index.js',
    ];
    expect(findForbiddenModules([...allowedPaths, ...forbiddenPaths])).toEqual(forbiddenPaths);
  });

  it('find a native library that a platform would not link', () => {
    const modules = ['zod', 'react-native', 'react-native-svg', '@notifee/react-native'].map(
      name => `node_modules/${name}/index.js`,
    );
    const autolinking = {'react-native-svg': {platforms: {android: {}, ios: null}}};

    expect(findUnlinkedLibraries(modules, autolinking, 'android')).toEqual([
      '@notifee/react-native',
    ]);
    expect(findUnlinkedLibraries(modules, autolinking, 'ios')).toEqual([
      'react-native-svg',
      '@notifee/react-native',
    ]);
  });
});
