export const MAILBOX_PATH = '/preview/mailbox';

const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;
const MAX_LISTED_MAILS = 50;

export interface Mail {
  id: string;
  at: string;
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: {name: string; text: string}[];
}

/** Newest first; everyone's mail when no recipient is given. */
export type ReadMail = (to?: string) => Promise<Mail[]>;

export function createMailbox() {
  const mails: Mail[] = [];
  const readMail: ReadMail = async to =>
    mails.filter(mail => !to || mail.to === to).slice(0, MAX_LISTED_MAILS);
  function deliver(mail: Omit<Mail, 'id' | 'at'>): void {
    mails.unshift({...mail, id: crypto.randomUUID(), at: new Date().toISOString()});
  }
  return {readMail, deliver};
}

export function mailboxAt(origin: string): ReadMail {
  return async (to = '') => {
    const response = await fetch(`${origin}${MAILBOX_PATH}?to=${encodeURIComponent(to)}`);
    return (await response.json()) as Mail[];
  };
}

export function codeIn(mail: Mail): string | undefined {
  return /(?<![\w-])\d{3}\s?\d{3}(?![\w-])/.exec(mail.text)?.[0].replace(/\s/, '');
}

export async function waitForMail(
  readMail: ReadMail,
  to: string,
  predicate: (mail: Mail) => unknown,
): Promise<Mail> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mail = (await readMail(to)).find(predicate);
    if (mail) {
      return mail;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No matching mail to ${to} arrived within ${MAIL_TIMEOUT_MS} ms.`);
}

/** The code that `requestCode` causes to be mailed, never an earlier one. */
export async function mailedCode(
  readMail: ReadMail,
  to: string,
  requestCode: () => Promise<unknown>,
) {
  const earlier = new Set((await readMail(to)).map(mail => mail.id));
  await requestCode();
  const mail = await waitForMail(readMail, to, next => !earlier.has(next.id) && codeIn(next));
  return codeIn(mail) as string;
}
