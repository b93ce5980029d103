import type PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {Job} from './jobs';

interface WorkerParts {
  boss: PgBoss;
  logger: Logger;
  stopping: AbortSignal;
}

export interface Worker {
  /** Runs the jobs that are due, unless every lane is busy with them already. */
  wake(): void;
  finished(): Promise<unknown>;
}

/**
 * pg-boss's own worker pauses after every job, stores error messages, which can quote an address,
 * and leaves a rejection unhandled when the database is away as a job ends.
 */
export function createWorker<Payload extends object>(
  {boss, logger, stopping}: WorkerParts,
  job: Job<Payload>,
  handler: (payload: Payload, jobId: string) => Promise<unknown>,
): Worker {
  const lanes = new Set<Promise<unknown>>();
  let wakeCount = 0;

  async function run({id, data}: PgBoss.Job<Payload>): Promise<void> {
    try {
      await handler(data, id);
    } catch (err) {
      logger.warn({err, job: job.name}, 'A job failed');
      await boss.fail(job.name, id);
      return;
    }
    await boss.deleteJob(job.name, id);
  }

  async function drain(): Promise<void> {
    while (!stopping.aborted) {
      const wakeCountBefore = wakeCount;
      const [next] = await boss.fetch<Payload>(job.name);
      if (next) {
        wake();
        await run(next);
      } else if (wakeCount === wakeCountBefore) {
        return;
      }
    }
  }

  function wake(): void {
    wakeCount += 1;
    if (lanes.size < job.concurrency) {
      const lane = drain()
        .catch((err: unknown) => logger.warn({err, job: job.name}, "A job's end went unrecorded"))
        .finally(() => lanes.delete(lane));
      lanes.add(lane);
    }
  }

  return {wake, finished: () => Promise.all(lanes)};
}
