import type {Context} from '../context';
import {LINK_MINUTES, createLink} from '../exports/links';
import {joinFacts, postalAddress} from '../texts/formats';
import {wordNotice} from '../texts/notice';
import {TEXTS, fill} from '../texts/texts';
import {letterHtml, letterText, type Letter} from './letter';
import type {Mail} from './mailer';
import type {DueMail} from './outbox';
import {visitCalendar} from './visitCalendar';

/** Made at sending, so that a delayed mail still brings a fresh link and none is ever stored. */
async function linkFor(
  context: Context,
  {notice, userId, fileId, reader}: DueMail,
): Promise<Pick<Letter, 'link' | 'hint'>> {
  if (!userId || (notice.kind !== 'file_export' && notice.kind !== 'account_export')) {
    return {};
  }
  const {open, hint} = TEXTS[reader.language].download;
  return {
    link: {label: open, url: await createLink(context, {userId, fileId})},
    hint: fill(hint, {minutes: LINK_MINUTES}),
  };
}

function calendarFor(
  {settings}: Context,
  {notice, fileId, queuedAt, property, reader}: DueMail,
): Mail['calendar'] {
  if (!fileId || !notice.visit || notice.calendarSequence === undefined) {
    return undefined;
  }
  return visitCalendar({
    fileId,
    visit: notice.visit,
    sequence: notice.calendarSequence,
    isCancelled: notice.kind === 'visit_cancelled',
    changedAt: queuedAt,
    location: property && postalAddress(property),
    sender: settings.mailFrom,
    reader,
  });
}

export async function composeMail(context: Context, mail: DueMail): Promise<Mail> {
  const {reader, fileNumber} = mail;
  const letter: Letter = {
    language: reader.language,
    firm: context.settings.firm,
    fileNumber,
    ...wordNotice(mail.notice, reader.language),
    ...(await linkFor(context, mail)),
  };
  return {
    to: reader.email,
    messageId: `<${mail.id}@${new URL(context.settings.publicUrl).hostname}>`,
    subject: joinFacts(letter.title, fileNumber),
    text: letterText(letter),
    html: letterHtml(letter),
    calendar: calendarFor(context, mail),
  };
}
