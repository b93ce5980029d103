import type {Queryable} from '../database/connect';

interface JobOptions {
  /** Tries after the first. The delay about doubles each time. */
  retryLimit: number;
  retryDelaySeconds: number;
  /** A job still running after this long counts as lost with its server, and runs again. */
  expireInSeconds: number;
  /** How many run at once on one server. */
  concurrency: number;
}

export interface Job<Payload extends object> extends JobOptions {
  name: string;
  /** Only carries the type. Payloads hold ids, never personal data. */
  payload?: Payload;
}

export interface Jobs {
  /** The job exists only if `tx` commits, and then starts at once. */
  enqueue<Payload extends object>(
    tx: Queryable,
    job: Job<Payload>,
    payload: Payload,
  ): Promise<void>;
  /** The same for many, in one statement. */
  enqueueAll<Payload extends object>(
    tx: Queryable,
    job: Job<Payload>,
    payloads: Payload[],
  ): Promise<void>;
  /** A handler that throws is tried again later. A finished job leaves no row. */
  work<Payload extends object>(
    job: Job<Payload>,
    handler: (payload: Payload, jobId: string) => Promise<unknown>,
  ): Promise<void>;
  /** Enqueues the job, once among all servers, at the cron times in Luxembourg. Call `work` first. */
  schedule(job: Job<object>, cron: string): Promise<void>;
  /** Waits for the jobs that are running. */
  close(): Promise<void>;
}

export function defineJob<Payload extends object = object>(
  name: string,
  options: Partial<JobOptions> = {},
): Job<Payload> {
  return {
    name,
    retryLimit: 18,
    retryDelaySeconds: 1,
    expireInSeconds: 120,
    concurrency: 1,
    ...options,
  };
}
