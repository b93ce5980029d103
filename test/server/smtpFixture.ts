import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from '../../server/src/mail/smtpMailer';
import {TEST_ENVIRONMENT} from './support/environment';

/** `unavailable` replies 421 to each connection; `unresponsive` never sends its greeting. */
type SmtpMode = 'available' | 'unavailable' | 'unresponsive';

/** A real SMTP listener on loopback that can simulate outages. */
export async function startSmtpFixture() {
  const messages: {recipient: string; mail: ParsedMail}[] = [];
  const rejections = new Map<string, string>();
  const sockets: Socket[] = [];
  let mode: SmtpMode = 'available';

  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      if (mode === 'available') {
        callback();
      } else if (mode === 'unavailable') {
        callback(Object.assign(new Error('Service not available'), {responseCode: 421}));
      }
    },
    onRcptTo({address}, _session, callback) {
      const replyText = rejections.get(address);
      callback(replyText ? Object.assign(new Error(replyText), {responseCode: 550}) : undefined);
    },
    async onData(stream, {envelope}, callback) {
      messages.push({recipient: envelope.rcptTo[0].address, mail: await simpleParser(stream)});
      callback();
    },
  });
  listener.server.on('connection', socket => sockets.push(socket));
  // A killed client resets its connection.
  listener.on('error', () => {});
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(listener.server.address() as AddressInfo).port}`;

  function closeConnections(): void {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url,
    closeConnections,
    setMode(nextMode: SmtpMode) {
      mode = nextMode;
      if (mode !== 'available') {
        closeConnections();
      }
    },
    rejectRecipient: (email: string, replyText: string) => rejections.set(email, replyText),
    getMails: (email: string) =>
      messages.filter(({recipient}) => recipient === email).map(({mail}) => mail),
    createMailer: (smtpUrl = url) =>
      createSmtpMailer({smtpUrl, mailFrom: TEST_ENVIRONMENT.MAIL_FROM}),
    getConnectionCount: () => sockets.length,
    waitForConnection: () => once(listener.server, 'connection'),
    close: () => new Promise<void>(resolve => listener.close(resolve)),
  };
}
export type SmtpFixture = Awaited<ReturnType<typeof startSmtpFixture>>;
