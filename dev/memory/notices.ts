import type {Role} from '@heemfolio/contract';
import {formatPushText, type Notice} from '../../server/src/texts/notice';
import {now, type Handlers, type Memory, type StoredFile} from './memory';

/** Mails and pushes to the owner, or to the file's expert (to all if it has none or is withdrawn). */
export function tell(memory: Memory, file: StoredFile, audience: Role, notice: Notice): void {
  const {id: fileId, fileNumber, ownerId} = file.view;
  const expertId = notice.kind === 'file_withdrawn' ? null : file.assigneeId;
  const concernedId = audience === 'owner' ? ownerId : expertId;
  for (const user of memory.users.values()) {
    if (user.role === audience && (concernedId ?? user.id) === user.id) {
      const {title, body: text} = formatPushText(notice, fileNumber, user.language);
      const push = {
        id: crypto.randomUUID(),
        kind: notice.kind,
        fileId,
        title,
        body: text,
        at: now(),
      };
      memory.onMail({to: user.email, subject: title, text});
      [...memory.signIns]
        .filter(signIn => signIn.user === user && signIn.deviceToken)
        .forEach(signIn => signIn.notifications.push(push));
    }
  }
  memory.events.dispatchEvent(new Event('push'));
}

export function noticeHandlers(memory: Memory) {
  return {
    registerDevice({signIn, body}) {
      for (const other of memory.signIns) {
        if (other.deviceToken === body.token) {
          other.deviceToken = undefined;
        }
      }
      signIn.deviceToken = body.token;
    },

    async listNotifications({signIn, query, signal}) {
      const timeUp = AbortSignal.timeout(Math.ceil(query.wait * 1_000));
      const over = AbortSignal.any([timeUp, signal ?? timeUp]);
      while (signIn.notifications.length === 0 && !over.aborted) {
        await new Promise(resolve => {
          memory.events.addEventListener('push', resolve, {once: true, signal: over});
          over.onabort = resolve;
        });
      }
      return {items: signIn.notifications, nextCursor: null};
    },

    acknowledgeNotifications({signIn, body}) {
      signIn.notifications = signIn.notifications.filter(({id}) => !body.ids.includes(id));
    },
  } satisfies Partial<Handlers>;
}
