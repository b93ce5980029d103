import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {basename} from 'node:path';
import {parse as parseOpenStep} from '@bacons/xcode/json';
import {LANGUAGES} from '@heemfolio/contract';
import {parse as parsePlist} from 'plist';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import app from '../../app.json';
import {dependencies} from '../../package.json';
import {colors, fonts} from '../../src/theme/tokens';

const read = (path: string) => readFileSync(`ios/${path}`, 'utf8');
const readPlist = (path: string): any => parsePlist(read(path));
const readStrings = (region: string): any =>
  parseOpenStep(`{${read(`Heemfolio/${region}.lproj/InfoPlist.strings`)}}`);

const info = readPlist('Heemfolio/Info.plist');
const objects: Record<string, any> = parseOpenStep(
  read('Heemfolio.xcodeproj/project.pbxproj'),
).objects!;
const all = (isa: string) => Object.values(objects).filter(object => object.isa === isa);
const settingsOf = (name: string) =>
  all('XCBuildConfiguration').find(one => one.name === name && one.buildSettings.INFOPLIST_FILE)
    .buildSettings;

function pathsBuiltBy(phase: string): string[] {
  return all(phase)[0]
    .files.map((id: string) => objects[id].fileRef)
    .flatMap((id: string) => objects[id].children ?? id)
    .map((id: string) => objects[id].path);
}
const resources = pathsBuiltBy('PBXResourcesBuildPhase');

/** App Store Connect checks references in the binary, whether or not the app calls them. */
const API_PATTERN_BY_USAGE_KEY = {
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSCalendarsFullAccessUsageDescription: /requestFullAccessToEvents/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /LAContext/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
  NSLocationWhenInUseUsageDescription: /requestWhenInUseAuthorization/,
  NSMicrophoneUsageDescription: /AVAudioSession/,
  NSMotionUsageDescription: /CMMotionManager/,
  NSPhotoLibraryAddUsageDescription: /UIImageWriteToSavedPhotosAlbum/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

function readLibrarySources(): string {
  return Object.keys(dependencies)
    .flatMap(name => [`node_modules/${name}/ios`, `node_modules/${name}/apple`])
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory, {recursive: true}).map(path => `${directory}/${path}`),
    )
    .filter(path => /\.(m|mm|swift)$/.test(path))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}

describe('the Xcode project', () => {
  it('refers only to objects and files that exist', () => {
    const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g)!;
    expect(ids.filter(id => !objects[id])).toEqual([]);

    const ours = all('PBXFileReference').filter(({path}) => !/Pods|\.app$/.test(path));
    expect(ours.length).toBeGreaterThan(resources.length);
    expect(ours.filter(({path}) => !existsSync(`ios/${path}`))).toEqual([]);
  });

  it('compiles every Swift file, the scene delegate among them', () => {
    const compiled = pathsBuiltBy('PBXSourcesBuildPhase').map(path => basename(path));
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(compiled).toEqual(readdirSync('ios/Heemfolio').filter(file => file.endsWith('.swift')));
    expect(compiled).toContain(`${scene.UISceneDelegateClassName.split('.')[1]}.swift`);
  });

  it.each(['Debug', 'Release'])('gives %s builds the identity and passkeys', name => {
    const settings = settingsOf(name);
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('lu.heemfolio.app');
    expect(settings).toHaveProperty('PASSKEY_DOMAIN');
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:$(PASSKEY_DOMAIN)'],
    });
  });

  it.each(['Debug', 'Release'])('targets only the iPhone in %s builds', name => {
    expect(settingsOf(name).TARGETED_DEVICE_FAMILY).toBe(1);
  });

  it('produces the dSYM that Crashlytics uploads', () => {
    expect(settingsOf('Release').DEBUG_INFORMATION_FORMAT).toBe('dwarf-with-dsym');
  });

  it('starts the registered component, in debug builds from the dev entry', () => {
    expect(settingsOf('Debug').ENTRY_FILE).toBe('dev/phone.js');
    expect(settingsOf('Release')).not.toHaveProperty('ENTRY_FILE');
    expect(read('Heemfolio/AppDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
    expect(read('Heemfolio/AppDelegate.swift')).toMatch(/#if DEBUG\n.*"dev\/phone"/);
  });
});

describe('permission texts', () => {
  const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

  it('cover every protected API that a linked library references', () => {
    const source = readLibrarySources();
    const expectedKeys = Object.entries(API_PATTERN_BY_USAGE_KEY)
      .filter(([, pattern]) => pattern.test(source))
      .map(([key]) => key);

    expect(keys).toEqual(expectedKeys);
  });

  it.each([
    ['de', 'Ihren Kalender'],
    ['en', 'your calendar'],
    ['fr', 'votre agenda'],
    ['it', 'suo calendario'],
    ['lb', 'Äre Kalenner'],
    ['pt-PT', 'seu calendário'],
  ])('are in the language of %s.lproj', (region, expectedPhrase) => {
    expect(readStrings(region).NSCalendarsUsageDescription).toContain(expectedPhrase);
  });

  it.each(LANGUAGES)('ship in %s', language => {
    const region = info.CFBundleLocalizations.find((one: string) => one.startsWith(language));
    const texts = readStrings(region);

    expect(resources).toContain(`Heemfolio/${region}.lproj/InfoPlist.strings`);
    expect(Object.keys(texts)).toEqual(keys);
    expect(keys.filter(key => texts[key] && texts[key] !== info[key])).toEqual(
      language === 'en' ? [] : keys,
    );
  });
});

it('ships and registers every font of the theme', () => {
  for (const font of Object.values(fonts)) {
    expect(resources).toContain(`../src/assets/fonts/${font}.ttf`);
    expect(info.UIAppFonts).toContain(`${font}.ttf`);
  }
  expect(info.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

it('may fetch in the background, and never in cleartext beyond the local network', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    NSAppTransportSecurity: {NSAllowsArbitraryLoads: false},
  });
});

it('declares the URL schemes that `canOpenURL` queries', () => {
  expect(info.LSApplicationQueriesSchemes).toEqual(['mailto', 'sms', 'tel']);
});

it('ships a privacy manifest: no tracking, and only crash data unlinked', () => {
  const {NSPrivacyTracking, NSPrivacyCollectedDataTypes} = readPlist(
    resources.find(path => path.endsWith('.xcprivacy'))!,
  );
  const typesWhere = (flag: string, value: boolean) =>
    NSPrivacyCollectedDataTypes.flatMap((type: any) =>
      type[`NSPrivacyCollectedDataType${flag}`] === value ? type.NSPrivacyCollectedDataType : [],
    );

  expect(NSPrivacyTracking).toBe(false);
  expect(typesWhere('Tracking', true)).toEqual([]);
  expect(typesWhere('Linked', false)).toEqual(['NSPrivacyCollectedDataTypeCrashData']);
});

it("has an icon that the App Store accepts, and the theme's launch colour", async () => {
  const assets = 'Heemfolio/Images.xcassets';
  const contentsOf = (set: string) => JSON.parse(read(`${assets}/${set}/Contents.json`));
  const [{filename}] = contentsOf('AppIcon.appiconset').images;
  const {red, green, blue} = contentsOf('Page.colorset').colors[0].color.components;

  expect(await sharp(`ios/${assets}/AppIcon.appiconset/${filename}`).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.page);
});

it('minifies the release bundle, as `npm run bundle` does', () => {
  expect(settingsOf('Release').EXTRA_PACKAGER_ARGS).toBe('--minify true');
});
