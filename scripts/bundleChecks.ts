import {existsSync, readdirSync} from 'node:fs';

export type Platform = 'android' | 'ios';

/** The part of `react-native config` that says what Gradle and CocoaPods will link. */
export type Autolinking = Record<string, {platforms: Record<Platform, object | null>}>;

const NEVER_SHIPPED =
  /^(dev|test|bench|server|node_modules\/react-(native-web|dom))\/|\.test\.tsx?$/;

/** `modules` are paths from the project's root, here and below. */
export function strayModules(modules: string[]): string[] {
  return modules.filter(path => NEVER_SHIPPED.test(path));
}

function hasNativeCode(folder: string, platform: Platform): boolean {
  return platform === 'ios'
    ? readdirSync(folder).some(file => file.endsWith('.podspec'))
    : existsSync(`${folder}/android/src`);
}

/** Libraries whose JavaScript is in the bundle while their native half would be missing. */
export function unlinkedLibraries(
  modules: string[],
  autolinking: Autolinking,
  platform: Platform,
): string[] {
  const folders = modules.flatMap(path => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  return [...new Set(folders)]
    .filter(folder => folder !== 'node_modules/react-native' && hasNativeCode(folder, platform))
    .map(folder => folder.replace(/^node_modules\//, ''))
    .filter(name => !autolinking[name]?.platforms[platform]);
}
