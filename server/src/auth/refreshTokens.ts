import {randomUUID} from 'node:crypto';
import type {Settings} from '../settings';
import {isSameHash, keyedHash} from './keyedHash';

export interface RefreshToken {
  sessionId: string;
  /** One more than that of the token it was traded for. */
  generation: number;
  tokenId: string;
}

export function signRefreshToken(
  settings: Settings,
  sessionId: string,
  generation: number,
): string {
  const claims = `${sessionId}_${generation}_${randomUUID()}`;
  return `${claims}.${keyedHash(settings, 'refresh', claims)}`;
}

export function readRefreshToken(settings: Settings, text: string): RefreshToken | null {
  const [, claims = '', signature = ''] = /^(.*)\.(.*)$/.exec(text) ?? [];
  if (!isSameHash(keyedHash(settings, 'refresh', claims), signature)) {
    return null;
  }
  const [sessionId = '', generation, tokenId = ''] = claims.split('_');
  return {sessionId, generation: Number(generation), tokenId};
}
