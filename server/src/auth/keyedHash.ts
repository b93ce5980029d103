import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Settings} from '../settings';

/** The purpose keeps a hash made for one use from passing in another. */
export function keyedHash({tokenSecret}: Settings, purpose: string, text: string): string {
  return createHmac('sha256', tokenSecret).update(`${purpose}\n${text}`).digest('base64url');
}

export function isSameHash(expected: string, given: string): boolean {
  const [left, right] = [Buffer.from(expected), Buffer.from(given)];
  return left.length === right.length && timingSafeEqual(left, right);
}
