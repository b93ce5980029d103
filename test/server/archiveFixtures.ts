import JSZip from 'jszip';

/** Verifies the checksums of `archive`, and returns each entry's content, sorted by path. */
export async function extractArchive(archive: Buffer): Promise<Record<string, Buffer>> {
  const {files} = await JSZip.loadAsync(archive, {checkCRC32: true});
  const entries: Record<string, Buffer> = {};
  for (const path of Object.keys(files).sort()) {
    entries[path] = await files[path].async('nodebuffer');
  }
  return entries;
}
