import {DAY_MS, MINUTE_MS, Refusal} from '@heemfolio/contract';
import {getTableName} from 'drizzle-orm';
import type {Request} from 'express';
import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Context} from '../context';
import {keyedHash} from './keyedHash';
import {rateLimits} from './tables';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** A client address can stand for a whole office or a mobile network's gateway. */
export const RATE_LIMITS = {
  codesByEmail: {most: 5, withinMs: QUARTER_HOUR_MS},
  dailyCodesByEmail: {most: 20, withinMs: DAY_MS},
  codesByClient: {most: 300, withinMs: QUARTER_HOUR_MS},
  attemptsByClient: {most: 600, withinMs: QUARTER_HOUR_MS},
  linksByAccount: {most: 60, withinMs: QUARTER_HOUR_MS},
};
type LimitName = keyof typeof RATE_LIMITS;

function limiter({db}: Context, name: LimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name].most,
    duration: RATE_LIMITS[name].withinMs / 1_000,
  });
}

/** An IPv6 subscriber holds a whole /64, so that counts as one client. */
export function clientOf({ip = ''}: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

export async function countAgainst(context: Context, name: LimitName, who: string): Promise<void> {
  try {
    await limiter(context, name).consume(keyedHash(context.settings, 'limit', who));
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes
      ? new Refusal('rate_limited', {retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1_000)})
      : outcome;
  }
}

export async function decrementCount(
  context: Context,
  name: LimitName,
  key: string,
): Promise<void> {
  await limiter(context, name).reward(keyedHash(context.settings, 'limit', key));
}

export async function resetCount(context: Context, name: LimitName, who: string): Promise<void> {
  await limiter(context, name).delete(keyedHash(context.settings, 'limit', who));
}
