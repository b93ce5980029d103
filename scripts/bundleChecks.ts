import {existsSync, readdirSync} from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The `dependencies` of `react-native config`: what Gradle and CocoaPods will link. */
export type Autolinking = Record<string, {platforms: Record<Platform, object | null>}>;

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|test|bench|server|node_modules\/react-(native-web|dom))\/|\.test\.tsx?$/;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

/** Returns the `modulePaths` (relative to the project root) that must not be in a release. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(path => FORBIDDEN_MODULE_PATTERN.test(path));
}

function hasNativeCode(packageDirectory: string, platform: Platform): boolean {
  return platform === 'ios'
    ? readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'))
    : existsSync(`${packageDirectory}/android/src`);
}

/** Returns the packages in `modulePaths` that have native code for `platform` but are not linked. */
export function findUnlinkedLibraries(
  modulePaths: string[],
  autolinking: Autolinking,
  platform: Platform,
): string[] {
  const directories = modulePaths.flatMap(path => path.match(PACKAGE_DIRECTORY_PATTERN) ?? []);
  return [...new Set(directories)]
    .filter(directory => hasNativeCode(directory, platform))
    .map(directory => directory.replace(/^node_modules\//, ''))
    .filter(name => name !== 'react-native' && !autolinking[name]?.platforms[platform]);
}
