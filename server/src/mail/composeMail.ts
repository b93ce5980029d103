import type {Language} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import type {Context} from '../context';
import {LINK_MINUTES, createLink} from '../exports/links';
import {properties} from '../files/tables';
import {joinFacts, postalAddress} from '../texts/formats';
import {wordNotice} from '../texts/notice';
import {TEXTS, fill} from '../texts/texts';
import {letterHtml, letterText, type Letter} from './letter';
import type {Mail} from './mailer';
import type {OutboxRow} from './tables';
import {visitCalendar} from './visitCalendar';

interface Reader {
  email: string;
  language: Language;
}

/** Made at sending, so that a delayed mail still brings a fresh link and none is ever stored. */
async function linkFor(
  context: Context,
  {notice, userId, fileId}: OutboxRow,
  language: Language,
): Promise<Pick<Letter, 'button' | 'hint'>> {
  if (!userId || (notice.kind !== 'file_export' && notice.kind !== 'account_export')) {
    return {};
  }
  const {open, hint} = TEXTS[language].download;
  return {
    button: {label: open, url: await createLink(context, {userId, fileId}), method: 'get'},
    hint: fill(hint, {minutes: LINK_MINUTES}),
  };
}

async function calendarFor(
  {db, settings}: Context,
  {notice, fileId, queuedAt}: OutboxRow,
  reader: Reader,
): Promise<Mail['calendar']> {
  if (!fileId || !notice.visit || notice.calendarSequence === undefined) {
    return undefined;
  }
  const [property] = await db.select().from(properties).where(eq(properties.fileId, fileId));
  return visitCalendar({
    fileId,
    visit: notice.visit,
    sequence: notice.calendarSequence,
    isCancelled: notice.kind === 'visit_cancelled',
    changedAt: queuedAt,
    location: property ? postalAddress(property) : null,
    sender: settings.mailFrom,
    reader,
  });
}

export async function composeMail(
  context: Context,
  queued: OutboxRow,
  reader: Reader,
): Promise<Mail> {
  const {language} = reader;
  const {fileNumber} = queued.notice;
  const letter: Letter = {
    language,
    firm: context.settings.firm,
    fileNumber,
    ...wordNotice(queued.notice, language),
    ...(await linkFor(context, queued, language)),
  };
  return {
    to: reader.email,
    messageId: `<${queued.id}@${new URL(context.settings.publicUrl).hostname}>`,
    subject: joinFacts(letter.title, fileNumber),
    text: letterText(letter),
    html: letterHtml(letter),
    calendar: await calendarFor(context, queued, reader),
  };
}
