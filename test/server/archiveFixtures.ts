import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Extracts `archive` with the system's `unzip`, and returns each file's content by path. */
export function extractArchive(archive: Buffer): Record<string, Buffer> {
  const directory = mkdtempSync(join(tmpdir(), 'heemfolio-zip-'));
  const archivePath = join(directory, 'archive.zip');
  const outputDirectory = join(directory, 'output');
  try {
    writeFileSync(archivePath, archive);
    execFileSync('unzip', ['-q', archivePath, '-d', outputDirectory], {
      env: {...process.env, LC_ALL: 'C.UTF-8'},
    });
    const paths = readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'})
      .filter(path => statSync(join(outputDirectory, path)).isFile())
      .sort();
    return Object.fromEntries(paths.map(path => [path, readFileSync(join(outputDirectory, path))]));
  } finally {
    rmSync(directory, {recursive: true});
  }
}
