import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import {createMailbox} from '../mail';

/** A real SMTP listener on loopback, which keeps what it receives in memory. */
export async function startMailbox() {
  const {deliver, readMail} = createMailbox();
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text = '', html, attachments}) => {
        deliver({
          to: envelope.rcptTo.map(recipient => recipient.address).join(),
          subject,
          text,
          html: html || undefined,
          attachments: attachments.map(({filename = 'attachment', content}) => ({
            name: filename,
            text: content.toString(),
          })),
        });
        done();
      }, done);
    },
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {smtpUrl: `smtp://127.0.0.1:${(listener.server.address() as AddressInfo).port}`, readMail};
}
