// Runs the steps of a release build that need no Android or Apple SDK.
import {execFile} from 'node:child_process';
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {relative, sep} from 'node:path';
import {parseArgs, promisify} from 'node:util';
import {
  PLATFORMS,
  findForbiddenModules,
  findUnlinkedLibraries,
  type Autolinking,
  type Platform,
} from './bundleChecks';

const BYTES_PER_MB = 1_048_576;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;

// Metro's own default is a single worker on two cores.
const {values: options} = parseArgs({
  options: {'max-workers': {type: 'string', default: String(availableParallelism())}},
});

function exitWithErrors(messages: string[]): never {
  console.error(messages.join('\n'));
  process.exit(1);
}

/** Returns the command's stdout, or exits with its output when it fails. */
async function runCommand(executable: string, args: string[]): Promise<string> {
  try {
    const {stdout} = await promisify(execFile)(executable, args, {maxBuffer: 64 * BYTES_PER_MB});
    return stdout;
  } catch (error) {
    const {message, stdout = ''} = error as Error & {stdout?: string};
    return exitWithErrors([stdout, message]);
  }
}

function runReactNative(args: string[]): Promise<string> {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

async function createBundle(platform: Platform): Promise<void> {
  await runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=build/${platform}.js`,
    `--sourcemap-output=build/${platform}.js.map`,
    `--max-workers=${options['max-workers']}`,
  ]);
}

async function checkBundle(platform: Platform, autolinking: Autolinking): Promise<void> {
  const sourceMap = await readFile(`build/${platform}.js.map`, 'utf8');
  const {sources} = JSON.parse(sourceMap) as {sources: string[]};
  const modulePaths = sources.map(source => relative('.', source).replaceAll(sep, '/'));
  const errors = [
    ...findForbiddenModules(modulePaths).map(
      path => `${path} must not be in the ${platform} bundle.`,
    ),
    ...findUnlinkedLibraries(modulePaths, autolinking, platform).map(
      name => `${name} is not autolinked for ${platform}.`,
    ),
  ];
  if (errors.length > 0) {
    exitWithErrors(errors);
  }
}

/** Uses the hermesc flags of the Gradle and Xcode release builds. */
async function compileBytecode(platform: Platform): Promise<void> {
  const outputPath = `build/${platform}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  await runCommand(HERMESC, [...flags, '-out', outputPath, `build/${platform}.js`]);
  const {size} = await stat(outputPath);
  console.log(`${outputPath}: ${(size / BYTES_PER_MB).toFixed(2)} MB of Hermes bytecode`);
}

await rm('build', {recursive: true, force: true});
await mkdir('build');

console.log('Running autolinking and codegen…');
const [cliConfig] = await Promise.all([
  runReactNative(['config']),
  runReactNative(['codegen', '--platform=all', '--outputPath=build/codegen']),
]);
const {dependencies: autolinking} = JSON.parse(cliConfig) as {dependencies: Autolinking};

// Sequential, because NativeWind truncates its shared style cache whenever Metro starts.
for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}…`);
  await createBundle(platform);
  await checkBundle(platform, autolinking);
}
await Promise.all(PLATFORMS.map(compileBytecode));
