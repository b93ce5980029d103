import type {Context} from '../context';
import {LINK_MINUTES, createLink} from '../exports/links';
import {formatAddressLines, joinFacts} from '../texts/formats';
import {localizeNotice} from '../texts/notice';
import {TEXTS, fill} from '../texts/texts';
import type {Mail} from './mailer';
import type {QueuedMail} from './outbox';
import {TIMELINE_STATUSES, renderMailBodies, type TemplateData} from './template';
import {buildVisitCalendar} from './visitCalendar';

/** The link is signed at send time, so it is never stored and a delayed mail has a valid one. */
async function buildDownloadLink(
  context: Context,
  {notice, userId, fileId, recipient}: QueuedMail,
): Promise<Pick<TemplateData, 'link' | 'hint'>> {
  if (!userId || (notice.kind !== 'file_export' && notice.kind !== 'account_export')) {
    return {};
  }
  const {download} = TEXTS[recipient.language];
  return {
    link: {label: download.open, url: await createLink(context, {userId, fileId})},
    hint: fill(download.hint, {minutes: LINK_MINUTES}),
  };
}

/** Only the owner gets the address: erasure cannot reach an expert's mailbox. */
function getVisitAddressLines({notice, userId, ownerId, property}: QueuedMail): string[] {
  return notice.visit && property && userId === ownerId ? formatAddressLines(property) : [];
}

function buildAttachment({settings}: Context, mail: QueuedMail): Mail['calendar'] {
  const {notice, fileId} = mail;
  if (!fileId || !notice.visit || notice.calendarSequence === undefined) {
    return undefined;
  }
  return buildVisitCalendar({
    fileId,
    visit: notice.visit,
    sequence: notice.calendarSequence,
    isCancelled: notice.kind === 'visit_cancelled',
    changedAt: mail.queuedAt,
    location: getVisitAddressLines(mail).join(', '),
    sender: settings.mailFrom,
    recipient: mail.recipient,
  });
}

export async function composeMail(context: Context, mail: QueuedMail): Promise<Mail> {
  const {notice, recipient, fileNumber} = mail;
  const {title, body, details} = localizeNotice(notice, recipient.language);
  const calendar = buildAttachment(context, mail);
  const bodies = renderMailBodies({
    language: recipient.language,
    firm: context.settings.firm,
    fileNumber,
    title,
    body,
    details: [...details, ...getVisitAddressLines(mail)],
    isCancelled: ['visit_cancelled', 'visit_removed', 'proposal_withdrawn'].includes(notice.kind),
    status: TIMELINE_STATUSES.find(status => status === notice.kind),
    hint: calendar && TEXTS[recipient.language].mail.calendarHint,
    ...(await buildDownloadLink(context, mail)),
  });
  return {
    to: recipient.email,
    messageId: `<${mail.id}@${new URL(context.settings.publicUrl).hostname}>`,
    subject: joinFacts(title, fileNumber),
    calendar,
    ...bodies,
  };
}
