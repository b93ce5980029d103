import {fileURLToPath} from 'node:url';

/** A path inside the server's folder. The build keeps `assets/` and `migrations/` in their places. */
export function packedPath(path: `assets/${string}` | 'migrations' | '.env' | 'dist'): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
