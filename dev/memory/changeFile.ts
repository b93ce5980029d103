import {
  ROLES,
  checkVersion,
  otherSideOf,
  statusAfter,
  type FileAction,
  type NewsKind,
  type User,
} from '@heemfolio/contract';
import type {Notice} from '../../server/src/texts/notice';
import {now, type Memory, type StoredFile} from './memory';
import {tell} from './notices';
import {findFile} from './views';

export interface FileCall {
  viewer: User;
  params: {id: string};
  body?: {id?: string; expectedVersion?: number; [field: string]: unknown};
}

export interface Effects {
  note?: string | null;
  news?: NewsKind;
  owner?: Notice | Notice[];
  expert?: Notice;
}

/** Works on a copy, so that a refusal leaves the file as it was. */
export function changeFile(
  memory: Memory,
  {viewer, params, body = {}}: FileCall,
  action: FileAction,
  apply: (file: StoredFile) => Effects | void,
): StoredFile {
  const before = findFile(memory, viewer, params.id);
  if (body.id && before.actionIds.includes(body.id)) {
    return before;
  }
  checkVersion(before.view, body.expectedVersion);
  const status = statusAfter(action, viewer.role, before.view.status);
  const version = before.view.version + 1;
  const file = structuredClone(before);
  const {note = null, news, ...notices} = apply(file) ?? {};

  Object.assign(file.view, {status, version, updatedAt: now()});
  if (body.id) {
    file.actionIds.push(body.id);
  }
  if (status !== before.view.status) {
    file.view.statusEvents.push({id: crypto.randomUUID(), status, at: now(), note});
  }
  if (news) {
    file.news.push({audience: otherSideOf(viewer.role), kind: news, version});
  }
  memory.stored.set(params.id, file);
  for (const role of ROLES) {
    for (const notice of [notices[role] ?? []].flat()) {
      tell(memory, file, role, notice);
    }
  }
  return file;
}
