import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildPreview} from '../../../dev/server/previewServer';

export default async function buildOnce() {
  if (process.env.PREVIEW_BUILD) {
    return undefined;
  }
  const folder = await mkdtemp(join(tmpdir(), 'heemfolio-preview-'));
  await buildPreview(folder);
  process.env.PREVIEW_BUILD = folder;
  return () => rm(folder, {recursive: true});
}
