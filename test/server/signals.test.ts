import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {dropDatabase} from '../../dev/server/database';
import {openSignals} from '../../server/src/database/signals';
import {createLogger} from '../../server/src/logger';
import {copyDatabase} from './support/databases';

test('a connection whose LISTEN is rejected is closed', async () => {
  const databaseUrl = await copyDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  vi.spyOn(pg.Client.prototype, 'query').mockRejectedValueOnce(new Error('Simulated standby'));
  const endConnection = vi.spyOn(pg.Client.prototype, 'end');

  await expect(openSignals(databaseUrl, createLogger('silent'))).rejects.toThrow('standby');

  expect(endConnection).toHaveBeenCalledOnce();
});
