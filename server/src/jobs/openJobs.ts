import {sql} from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import type {Jobs} from './jobs';
import {createWorker, type Worker} from './worker';

const ENQUEUED = 'job';
/** New jobs are signalled; this finds retries and scheduled ones. */
const POLL_MS = 1_000;

/** Lets pg-boss run its numbered-parameter SQL inside a Drizzle transaction. */
function within(tx: Queryable): PgBoss.Db {
  return {
    executeSql(text, values) {
      const pieces = text
        .split(/\$(\d+)/)
        .map((piece, index) =>
          index % 2 === 0 ? sql.raw(piece) : sql.param(values[Number(piece) - 1] ?? null),
        );
      return tx.execute(sql.join(pieces));
    },
  };
}

export async function openJobs({
  db,
  signals,
  logger,
  stopping,
}: Pick<Context, 'db' | 'signals' | 'logger' | 'stopping'>): Promise<Jobs> {
  const boss = new PgBoss({
    db: {executeSql: (text, values) => db.$client.query(text, values)},
    maintenanceIntervalSeconds: 15,
  });
  boss.on('error', err => logger.warn({err}, 'Job upkeep failed'));
  await boss.start();

  const workers = new Map<string, Worker>();
  signals.on(ENQUEUED, name => workers.get(name)?.wake());
  const poll = setInterval(() => workers.forEach(worker => worker.wake()), POLL_MS);

  const enqueueAll: Jobs['enqueueAll'] = async (tx, {name}, payloads) => {
    if (payloads.length > 0) {
      await boss.insert(
        payloads.map(data => ({name, data})),
        {db: within(tx)},
      );
      await signals.send(tx, ENQUEUED, name);
    }
  };

  return {
    enqueue: (tx, job, payload) => enqueueAll(tx, job, [payload]),
    enqueueAll,
    async work(job, handler) {
      const {name, retryLimit, retryDelaySeconds: retryDelay, expireInSeconds} = job;
      const queue = {name, retryLimit, retryDelay, retryBackoff: true, expireInSeconds};
      await boss.createQueue(name, queue);
      await boss.updateQueue(name, queue);
      workers.set(name, createWorker({boss, logger, stopping}, job, handler));
    },
    schedule: (job, cron) => boss.schedule(job.name, cron, {}, {tz: 'Europe/Luxembourg'}),
    async close() {
      clearInterval(poll);
      await Promise.all([...workers.values()].map(worker => worker.finished()));
      await boss.stop();
    },
  };
}
