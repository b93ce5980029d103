import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildPreview} from '../../../dev/server/previewServer';

export default async function buildOnce() {
  if (process.env.PREVIEW_BUILD) {
    return undefined;
  }
  const buildDirectory = await mkdtemp(join(tmpdir(), 'heemfolio-preview-'));
  await buildPreview(buildDirectory);
  process.env.PREVIEW_BUILD = buildDirectory;
  return () => rm(buildDirectory, {recursive: true});
}
