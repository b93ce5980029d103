import type {Mail} from '../../../server/src/mail/mailer';

/** Runs on by itself from wherever it is put. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant: Date | string | number) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(ms: number) {
      offset += ms;
    },
  };
}
export type MovableClock = ReturnType<typeof createMovableClock>;

export function createRecordingMailer() {
  const mails: Mail[] = [];
  return {
    mails,
    to: (email: string) => mails.filter(mail => mail.to === email),
    async send(mail: Mail) {
      mails.push(mail);
    },
  };
}
