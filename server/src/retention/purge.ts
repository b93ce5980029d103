import {addMonths, DAY_MS, HOUR_MS, RETENTION} from '@heemfolio/contract';
import {inArray, isNotNull, lte, sql} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {forgetExpiredSignIns} from '../auth/forgetExpired';
import type {Context} from '../context';
import {files} from '../files/tables';
import {defineJob} from '../jobs/jobs';
import {sweepLooseObjects} from '../media/looseObjects';
import {discardDrafts} from './discardDrafts';
import {eraseAccounts} from './eraseAccounts';
import {eraseFiles} from './eraseFiles';
import {pruneLedger, startLedgerJob, withLedgerLock} from './ledger';
import {replayLedger} from './replayLedger';
import {warnOwners} from './warnOwners';

const EVERY_NIGHT = '30 3 * * *';
/** The day on which the clocks go back. */
const LONGEST_DAY_MS = 25 * HOUR_MS;

const purgeJob = defineJob('purge', {retryLimit: 12, retryDelaySeconds: 5, expireInSeconds: 3_600});

interface PurgeSummary {
  files: number;
  drafts: number;
  accounts: number;
  restored: number;
  warnings: number;
}

function daysBefore(now: Date, days: number): Date {
  return new Date(now.getTime() - days * DAY_MS);
}

/** A deletion request waits out its days; 24 months that end before the next run end now. */
async function eraseDueFiles(context: Context, now: Date, nextRun: Date): Promise<number> {
  const isDue = sql`(${lte(files.eraseAt, now)} or ${lte(files.purgeAt, nextRun)})`;
  const due = await eraseFiles(context, lte(files.eraseAt, nextRun), isDue);

  // Finds a file that was being submitted just as its account was deleted.
  const deletedOwners = context.db
    .select({id: users.id})
    .from(users)
    .where(lte(users.deletedAt, daysBefore(now, RETENTION.deletionGraceDays)));
  return due + (await eraseFiles(context, inArray(files.ownerId, deletedOwners)));
}

async function eraseDueAccounts(context: Context, nextRun: Date): Promise<number> {
  const idleSince = addMonths(nextRun, -RETENTION.idleAccountMonths);
  const isIdle = sql`${users.role} = 'owner' and coalesce(${users.lastActiveAt}, ${users.createdAt}) <= ${idleSince}`;
  const deleted = await eraseAccounts(context, isNotNull(users.deletedAt));
  return deleted + (await eraseAccounts(context, isIdle));
}

/** Goes by dates alone, so one run makes up for any that were missed, and two can run at once. */
export async function purge(context: Context): Promise<PurgeSummary> {
  const now = context.clock.now();
  const nextRun = new Date(now.getTime() + LONGEST_DAY_MS);
  const isAbandoned = lte(files.updatedAt, daysBefore(now, RETENTION.serverDraftDays));
  const summary = {
    restored: await replayLedger(context),
    files: await eraseDueFiles(context, now, nextRun),
    drafts: await discardDrafts(context, isAbandoned),
    accounts: await eraseDueAccounts(context, nextRun),
    warnings: await warnOwners(context, now),
  };
  await withLedgerLock(context, () => pruneLedger(context, now));
  await sweepLooseObjects(context);
  await forgetExpiredSignIns(context.db, now);
  return summary;
}

/** Also purges at startup and after a database outage, since either can mean a missed run. */
export async function startRetentionJobs(context: Context): Promise<void> {
  const {jobs, db, logger, signals} = context;
  await startLedgerJob(context);
  await jobs.work(purgeJob, async () => logger.info(await purge(context), 'Purged'));
  await jobs.schedule(purgeJob, EVERY_NIGHT);
  await jobs.enqueue(db, purgeJob, {});
  signals.onReconnect(() => {
    jobs
      .enqueue(db, purgeJob, {})
      .catch((err: unknown) => logger.warn({err}, 'Could not enqueue the purge job'));
  });
}
