import type {Role, Status} from '../enums';
import {Refusal} from '../errors';
import {OPEN_STATUSES} from '../statusRules';

export function isOpen(status: Status): boolean {
  return OPEN_STATUSES.some(open => open === status);
}

export function otherSideOf(role: Role): Role {
  return role === 'owner' ? 'expert' : 'owner';
}

export function checkVersion(file: {version: number}, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== file.version) {
    throw new Refusal('stale_version');
  }
}
