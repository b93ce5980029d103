import {MINUTE_MS, type Language} from '@heemfolio/contract';
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventClass,
  ICalEventStatus,
} from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';
import {PRODUCT_NAME} from '../texts/brand';
import type {VisitTime} from '../texts/formats';
import {TEXTS} from '../texts/texts';
import type {Mail} from './mailer';

interface CalendarChange {
  fileId: string;
  visit: VisitTime;
  sequence: number;
  isCancelled: boolean;
  changedAt: Date;
  location: string;
  sender: string;
  recipient: {email: string; language: Language};
}

/** A file's visit keeps one UID however often it moves, so that calendars update their one event. */
export function buildVisitCalendar(change: CalendarChange): Mail['calendar'] {
  const {visit, recipient, isCancelled} = change;
  const method = isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const start = new Date(visit.startsAt);
  const [sender] = parseAddresses(change.sender, {flatten: true});

  const calendar = ical({method, prodId: {company: PRODUCT_NAME, product: 'Visits'}});
  calendar.createEvent({
    id: `visit-${change.fileId}`,
    sequence: change.sequence,
    stamp: change.changedAt,
    start,
    end: new Date(start.getTime() + visit.durationMin * MINUTE_MS),
    summary: TEXTS[recipient.language].mail.calendarTitle,
    location: change.location,
    class: ICalEventClass.PRIVATE,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: sender && {name: PRODUCT_NAME, email: sender.address},
    // Owners answer in the app; a reply from their calendar would reach no expert.
    attendees: [{email: recipient.email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false}],
  });
  // RFC 5545 ends every line with CRLF; ical-generator omits the last one.
  return {method, content: `${calendar.toString()}\r\n`};
}
