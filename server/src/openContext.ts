import {setMaxListeners} from 'node:events';
import type {Context, Parts} from './context';
import {connectDatabase} from './database/connect';
import {migrateDatabase} from './database/migrate';
import {openSignals} from './database/signals';
import {openJobs} from './jobs/openJobs';
import {checkMediaKey} from './media/fileKeys';

interface OpenContext {
  context: Context;
  /** Announces the stop, lets `drain` and the running jobs finish, then leaves the database. */
  close(drain?: () => unknown): Promise<void>;
}

/** Migrates the database and connects to it, for the server and the operator's commands alike. */
export async function openContext(parts: Parts): Promise<OpenContext> {
  const {settings, logger, clock = {now: () => new Date()}} = parts;
  await migrateDatabase(settings.databaseUrl);

  const stop = new AbortController();
  const stopping = stop.signal;
  setMaxListeners(0, stopping);
  const db = connectDatabase(settings.databaseUrl, logger);
  const signals = await openSignals(settings.databaseUrl, logger);
  const jobs = await openJobs({db, signals, logger, stopping});
  const context: Context = {...parts, clock, db, signals, jobs, stopping};

  async function close(drain?: () => unknown): Promise<void> {
    stop.abort();
    await Promise.all([drain?.(), jobs.close()]);
    await Promise.all([signals.close(), db.$client.end()]);
  }

  try {
    await checkMediaKey(context);
  } catch (error) {
    await close();
    throw error;
  }
  return {context, close};
}
