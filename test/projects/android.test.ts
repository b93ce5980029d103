import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {LANGUAGES} from '@heemfolio/contract';
import {XMLParser} from 'fast-xml-parser';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import app from '../../app.json';
import {dependencies} from '../../package.json';
import {colors} from '../../src/theme/tokens';

const MAIN = 'android/app/src/main';
const read = (path: string) => readFileSync(path, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const readXml = (path: string): any => Object.values<any>(parser.parse(read(path), true)).at(-1)[0];

const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const resources = readdirSync(`${MAIN}/res`, {recursive: true, encoding: 'utf8'});
const adapters = readdirSync('src/device/native')
  .filter(file => !file.includes('.test.'))
  .map(file => read(`src/device/native/${file}`))
  .join();
const permissionsIn = (xml: any): any[] => xml['uses-permission'] ?? [];
const requested = permissionsIn(manifest).flatMap(({name, node}) => (node ? [] : name));

it('asks for these permissions and no others', () => {
  expect(requested.map(name => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_CALENDAR',
  ]);
  expect(requested).toEqual(expect.arrayContaining(adapters.match(/android\.permission\.\w+/g)!));
});

it('keeps or removes, by name, every permission that a library adds', () => {
  const added = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => permissionsIn(readXml(path)).map(({name}) => name));

  expect(added).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  expect(permissionsIn(manifest).map(({name}) => name)).toEqual(expect.arrayContaining(added));
});

it('allows no backup, and cleartext only where the build type does', () => {
  expect(manifest.application[0]).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});

it('has every resource that it refers to', () => {
  const xmlFiles = resources.filter(file => file.endsWith('.xml'));
  const parsed = xmlFiles.map(file => readXml(`${MAIN}/res/${file}`));
  const values = parsed
    .filter((_xml, index) => xmlFiles[index].startsWith('values/'))
    .flatMap(xml => Object.entries<any[]>(xml))
    .flatMap(([type, entries]) => entries.map(({name}) => `@${type}/${name}`));
  const files = resources.map(file => file.replace(/^([a-z]+)[^/]*\/(\w+)\.\w+$/, '@$1/$2'));
  const used = [
    ...JSON.stringify([manifest, parsed]).match(
      /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g,
    )!,
    `@drawable/${adapters.match(/smallIcon: '(\w+)'/)![1]}`,
  ];

  expect([...values, ...files]).toEqual(expect.arrayContaining(used));
});

it("has the app's languages and colours", () => {
  const {locale} = readXml(`${MAIN}/res/xml/locales_config.xml`);
  expect(locale.map(({name}: any) => name.slice(0, 2)).sort()).toEqual([...LANGUAGES].sort());

  const {color} = readXml(`${MAIN}/res/values/colors.xml`);
  expect(colors).toMatchObject(
    Object.fromEntries(color.map((one: any) => [one.name, one['#text']])),
  );
});

it('starts the registered component, in debug builds from the dev entry', () => {
  const kotlin = `${MAIN}/java/lu/heemfolio/app`;
  expect(read(`${kotlin}/MainActivity.kt`)).toContain(`String = "${app.name}"`);
  expect(read(`${kotlin}/MainApplication.kt`)).toContain('jsMainModulePath = "dev/phone"');
});

it('minifies the release bundle, as `npm run bundle` does', () => {
  expect(read('android/app/build.gradle')).toContain('extraPackagerArgs = ["--minify", "true"]');
});

it('resolves Notifee from a local Maven repository that exists', () => {
  const [, repositoryPath] = read('android/build.gradle').match(
    /notifeeRepository = uri\("(.+)"\)/,
  )!;
  expect(existsSync(`android/${repositoryPath}/app/notifee/core/maven-metadata.xml`)).toBe(true);
});

it('links no library that calls `jcenter()`, which Gradle 9 removed', () => {
  const buildFiles = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(existsSync);

  expect(buildFiles).toContain('node_modules/react-native-sensors/android/build.gradle');
  expect(buildFiles.filter(path => /^\s*jcenter\(\)/m.test(read(path)))).toEqual([]);
});

it('has a white notification icon', async () => {
  const iconOnWhite = await sharp(`${MAIN}/res/drawable-xxxhdpi/ic_notification.png`)
    .flatten({background: 'white'})
    .raw()
    .toBuffer();

  // Alpha compositing rounds edge pixels.
  expect(Math.min(...new Set(iconOnWhite))).toBeGreaterThan(250);
});
