import {TERMS, luxembourgDay, type Language, type RejectionReason} from '@heemfolio/contract';
import {FORMATS, formatVisitHours, joinFacts, type DocumentKind, type VisitTime} from './formats';
import {TEXTS, type Texts} from './texts';

export type NoticeKind = keyof Texts['notices'];

/**
 * What a push or a mail tells, worded only on delivery, in the language that its reader has by then.
 * It has no room for free text, so a valuation's reason, a note or a message cannot get into one.
 */
export interface Notice {
  kind: NoticeKind;
  /** Only for a file that is gone; any other's number is read on delivery. */
  fileNumber?: string | null;
  visit?: VisitTime;
  /** Set when the reader's calendar must follow; it rises with each change of a file's visit. */
  calendarSequence?: number;
  document?: DocumentKind;
  rejection?: RejectionReason;
  day?: string;
}

export function localizeNotice(notice: Notice, language: Language) {
  const format = FORMATS[language];
  const details = [
    notice.visit && format.weekday(luxembourgDay(notice.visit.startsAt)),
    notice.visit && formatVisitHours(notice.visit, language),
    notice.document && format.documentKind(notice.document),
    notice.rejection && TERMS[language].rejection[notice.rejection],
    notice.day && format.day(notice.day),
  ].filter(line => line !== undefined);
  return {...TEXTS[language].notices[notice.kind], details};
}

export function formatPushText(notice: Notice, fileNumber: string | null, language: Language) {
  const {title, body, details} = localizeNotice(notice, language);
  const lines = details.length > 0 ? details : [body];
  return {title, body: joinFacts(fileNumber, ...lines)};
}
