import type {PermissionRefusal} from './permission';

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startsAt: Date;
  endsAt: Date;
}

export type CalendarOutcome =
  {outcome: 'saved'; eventId: string} | {outcome: PermissionRefusal | 'no_calendar'};

export interface Calendar {
  /** Asks for permission, then updates `eventId` if it still exists, or creates an event. */
  save(event: CalendarEvent, eventId?: string): Promise<CalendarOutcome>;
  /** False when the event or the permission is gone. Never asks for permission. */
  hasEvent(eventId: string): Promise<boolean>;
  /** Does nothing when the event or the permission is gone. */
  remove(eventId: string): Promise<void>;
}
