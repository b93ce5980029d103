// Does as much of a release build as needs no Android or Apple SDK.
import {execFile} from 'node:child_process';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {relative, sep} from 'node:path';
import {parseArgs, promisify} from 'node:util';
import {strayModules, unlinkedLibraries, type Autolinking, type Platform} from './bundleChecks';

const MB = 1_048_576;
const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_SYSTEM[process.platform]}`;

const {values: options} = parseArgs({
  options: {'max-workers': {type: 'string', default: String(availableParallelism())}},
});

async function run(program: string, words: string): Promise<string> {
  try {
    return (await promisify(execFile)(program, words.split(' '), {maxBuffer: 64 * MB})).stdout;
  } catch (error) {
    const {message, stdout} = error as Error & {stdout?: string};
    return fail([stdout ?? '', message]);
  }
}

function fail(lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

const reactNative = (words: string) =>
  run(process.execPath, `node_modules/react-native/cli.js ${words}`);

async function bundle(platform: Platform, autolinking: Autolinking): Promise<void> {
  console.log(`Bundling for ${platform}…`);
  const output = `build/${platform}.js`;
  await reactNative(
    `bundle --entry-file index.js --platform ${platform} --dev false --minify false --bundle-output ${output} --sourcemap-output ${output}.map --max-workers ${options['max-workers']}`,
  );

  const {sources} = JSON.parse(await readFile(`${output}.map`, 'utf8')) as {sources: string[]};
  const modules = sources.map(source => relative('.', source).replaceAll(sep, '/'));
  const faults = [
    ...strayModules(modules).map(path => `${path} must not be in the ${platform} bundle.`),
    ...unlinkedLibraries(modules, autolinking, platform).map(
      name => `${name} is not autolinked for ${platform}.`,
    ),
  ];
  if (faults.length > 0) {
    fail(faults);
  }
}

/** With the flags that Gradle and Xcode pass. */
async function compile(platform: Platform): Promise<void> {
  const output = `build/${platform}.hbc`;
  await run(HERMESC, `-w -O -emit-binary -output-source-map -out ${output} build/${platform}.js`);
  console.log(`${output}: ${((await stat(output)).size / MB).toFixed(2)} MB of Hermes bytecode`);
}

await mkdir('build', {recursive: true});
console.log('Checking autolinking and codegen…');
const [config] = await Promise.all([
  reactNative('config'),
  reactNative('codegen --platform all --outputPath build/codegen'),
]);
const {dependencies} = JSON.parse(config) as {dependencies: Autolinking};

// One Metro at a time: NativeWind empties its shared style cache whenever one starts.
await bundle('android', dependencies);
await bundle('ios', dependencies);
await Promise.all([compile('android'), compile('ios')]);
