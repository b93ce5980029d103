import type {Logger} from 'pino';
import type {Database} from './database/connect';
import type {Signals} from './database/signals';
import type {Jobs} from './jobs/jobs';
import type {Mailer} from './mail/mailer';
import type {Storage} from './media/storage';
import type {Settings} from './settings';

export interface Clock {
  now(): Date;
}

/** What an entry point hands in. */
export interface Parts {
  settings: Settings;
  mailer: Mailer;
  storage: Storage;
  logger: Logger;
  clock?: Clock;
}

/** What every service receives. */
export interface Context extends Required<Parts> {
  db: Database;
  jobs: Jobs;
  signals: Signals;
  /** Aborts when the server begins to stop, so that waiting requests answer and long jobs pause. */
  stopping: AbortSignal;
}
