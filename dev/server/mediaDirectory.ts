import {homedir} from 'node:os';
import {join} from 'node:path';
import {databaseName} from './database';

/** Media belongs with its database, which several clones may share, so it lives outside them. */
export function getDevMediaDirectory(databaseUrl: string): string {
  const port = new URL(databaseUrl).port || 5432;
  const name = encodeURIComponent(databaseName(databaseUrl));
  return join(homedir(), '.local/share/heemfolio', `${name}-${port}`);
}
