import ICAL from 'ical.js';
import type {ParsedMail} from 'mailparser';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {HOUSE, fileIn} from './fileFixtures';
import {startSmtpFixture, type SmtpFixture} from './smtpFixture';
import {startTestServer, type TestServer} from './support/testServer';
import {bookVisit, cancelVisit} from './visitFixtures';

let smtp: SmtpFixture;
let server: TestServer;

beforeAll(async () => {
  smtp = await startSmtpFixture();
  server = await startTestServer({
    mailer: smtp.createMailer(),
    environment: {FIRM_NAME: 'Sample Firm'},
  });
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

describe('the sign-in mail', () => {
  let mail: ParsedMail;

  beforeAll(async () => {
    await server.anonymous.call('requestCode', {body: {email: 'new@example.com', language: 'pt'}});
    [mail] = smtp.getMails('new@example.com');
  });

  test('is in the requested language', () => {
    expect(mail.subject).toBe('O seu código de acesso');
  });

  test('has the same code in its text and HTML parts', () => {
    const [code] = mail.text!.match(/\d{6}/)!;

    expect(mail.html).toContain(`>${code}<`);
  });

  test('names the sender and the firm from the settings', () => {
    expect(mail.from!.value).toEqual([{name: 'Heemfolio', address: 'files@example.com'}]);
    expect(mail.html).toContain('Sample Firm');
  });
});

// In 2031 the clocks change on 30 March and 26 October.
describe('a visit that is moved twice, cancelled, booked again and deleted', () => {
  const addressLine = '<b>Küch; "1", ../x\nSUMMARY:x';
  let mails: ParsedMail[];
  let calendars: ICAL.Component[];
  let events: ICAL.Event[];

  beforeAll(async () => {
    server.clock.set('2031-03-20T09:00:00Z');
    const owner = await server.signInOwner({language: 'de'});
    const expert = await server.signInExpert();
    const file = await fileIn('in_progress', {owner, expert}, {property: {...HOUSE, addressLine}});
    const actions = [
      () => bookVisit(expert, file, '2031-03-29 09:00'),
      () => bookVisit(expert, file, '2031-03-31 09:00'),
      () => bookVisit(expert, file, '2031-10-27 09:00', {durationMin: 90}),
      async () => cancelVisit(expert, (await expert.call('getFile', {params: file})).appointment!),
      () => bookVisit(expert, file, '2031-10-25 09:00'),
      () => owner.call('requestDeletion', {params: file}),
    ];
    for (const runAction of actions) {
      await runAction();
      await server.waitForJobs();
    }

    mails = smtp.getMails(owner.user.email).filter(mail => mail.attachments.length > 0);
    calendars = mails.map(({attachments}) => {
      const {content} = attachments.find(({filename}) => filename === 'visit.ics')!;
      return ICAL.Component.fromString(content.toString());
    });
    events = calendars.map(calendar => new ICAL.Event(calendar.getFirstSubcomponent('vevent')!));
  });

  test('sends a calendar request or cancellation for each change', () => {
    const methods = calendars.map(calendar => calendar.getFirstPropertyValue('method'));

    expect(methods).toEqual(['REQUEST', 'REQUEST', 'REQUEST', 'CANCEL', 'REQUEST', 'CANCEL']);
  });

  test('has the correct UTC time on both sides of each clock change', () => {
    expect(events.map(event => `${event.startDate} ${event.duration}`)).toEqual([
      '2031-03-29T08:00:00Z PT1H',
      '2031-03-31T07:00:00Z PT1H',
      '2031-10-27T08:00:00Z PT1H30M',
      '2031-10-27T08:00:00Z PT1H30M',
      '2031-10-25T07:00:00Z PT1H',
      '2031-10-25T07:00:00Z PT1H',
    ]);
  });

  test('states Luxembourg time in the mail on both sides of a clock change', () => {
    expect(mails[0].text).toContain('Samstag, 29. März 2031\n09:00–10:00 (Luxemburger Zeit)');
    expect(mails[1].text).toContain('Montag, 31. März 2031\n09:00–10:00 (Luxemburger Zeit)');
  });

  test('keeps one UID', () => {
    expect(new Set(events.map(event => event.uid)).size).toBe(1);
  });

  test('increases the sequence number with each change', () => {
    for (let index = 1; index < events.length; index++) {
      expect(events[index].sequence).toBeGreaterThan(events[index - 1].sequence);
    }
  });

  test("has a neutral title in the owner's language", () => {
    expect(events[0].summary).toBe('Besichtigung durch den Gutachter');
  });

  test('keeps an address with special characters as text in the calendar file', () => {
    expect(events[0].location).toBe(`${addressLine}, L-5682 Dalheim`);
  });

  test('escapes that address in the HTML part', () => {
    expect(mails[0].html).toContain('&lt;b&gt;Küch; &quot;1&quot;, ../x');
  });
});

test('the mailer requires TLS unless SMTP_URL has a standard loopback name', async () => {
  // The IPv4-mapped form of 127.0.0.1 reaches the same listener, which offers no STARTTLS.
  const mailer = smtp.createMailer(
    `${smtp.url.replace('127.0.0.1', '[::ffff:127.0.0.1]')}?ignoreTLS=true`,
  );
  const mail = {to: 'plain@example.com', subject: 'Subject', text: 'Text', html: 'Text'};

  await expect(mailer.send(mail)).rejects.toMatchObject({code: 'ETLS'});
  expect(smtp.getMails(mail.to)).toEqual([]);
});
