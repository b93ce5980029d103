import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {packedPath} from '../assets';
import {exclusively} from './exclusively';

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return exclusively(databaseUrl, 'migrations', client =>
    migrate(drizzle(client), {migrationsFolder: packedPath('migrations')}),
  );
}
