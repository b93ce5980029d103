// Makes dist/, a folder that runs anywhere once its dependencies are installed.
import {cp, readFile, rm, writeFile} from 'node:fs/promises';
import {build} from 'esbuild';

const readJson = async path => JSON.parse(await readFile(path, 'utf8'));

const {version, dependencies} = await readJson('package.json');
const {engines} = await readJson('../package.json');

await rm('dist', {recursive: true, force: true});

await build({
  entryPoints: {
    server: 'src/main.ts',
    admin: 'src/admin/main.ts',
    encryptionWorker: 'src/media/encryptionWorker.js',
  },
  outdir: 'dist/bin',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'info',
});

for (const path of ['assets', 'migrations', '.env.example']) {
  await cp(path, `dist/${path}`, {recursive: true, dereference: true});
}

// `npm install` keeps the versions in this lock and drops whatever the server does not need.
await cp('../package-lock.json', 'dist/package-lock.json');

const manifest = {
  name: 'heemfolio-server',
  version,
  private: true,
  type: 'module',
  engines,
  scripts: {start: 'node bin/server.js', admin: 'node bin/admin.js'},
  dependencies,
};
await writeFile('dist/package.json', `${JSON.stringify(manifest, null, 2)}\n`);
