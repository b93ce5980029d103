import {createTransport} from 'nodemailer';
import {UnknownRecipientError, type Mailer} from './mailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 20_000;
/** Connecting takes far longer than sending, so a burst of mail reuses its connections. */
const POOL_OPTIONS = {
  pool: true,
  // Well above the mail job's concurrency, so that sign-in codes do not wait for a connection.
  maxConnections: 20,
  idleTimeout: 5_000,
  // Replaces a connection that the SMTP server has closed. The mail job makes any further retry.
  maxRequeues: 1,
} as const;
/** The enhanced status codes for a bad destination mailbox, domain or syntax (RFC 3463, RFC 7505). */
const UNKNOWN_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.(1|2|3|10)\b/;

export interface SmtpMailer extends Mailer {
  /** Connects and signs in without sending anything. */
  verify(): Promise<void>;
}

function rethrowSendError(cause: Error & {command?: string; response?: string}): never {
  if (cause.command === 'RCPT TO' && UNKNOWN_RECIPIENT_REPLY.test(cause.response ?? '')) {
    throw new UnknownRecipientError('The SMTP server rejected the recipient', {cause});
  }
  throw cause;
}

export function createSmtpMailer(settings: {smtpUrl: string; mailFrom: string}): SmtpMailer {
  const staysOnHost = LOOPBACK_HOSTS.includes(new URL(settings.smtpUrl).hostname);
  const transport = createTransport({
    ...POOL_OPTIONS,
    url: settings.smtpUrl,
    // Nodemailer lets no option in the URL switch this off.
    requireTLS: !staysOnHost,
    // A relay on the same host seldom has a certificate for its loopback name.
    ignoreTLS: staysOnHost,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });

  return {
    async send({calendar, ...mail}) {
      await transport
        .sendMail({
          ...mail,
          from: settings.mailFrom,
          headers: {'Auto-Submitted': 'auto-generated'},
          icalEvent: calendar && {...calendar, filename: 'visit.ics'},
        })
        .catch(rethrowSendError);
    },
    async verify() {
      await transport.verify();
    },
  };
}
