import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type {Calendar} from '../calendar';
import type {PermissionAnswer} from '../permission';
import {askAndroid} from './androidPermission';

async function requestPermission(): Promise<PermissionAnswer> {
  if (Platform.OS === 'android') {
    return askAndroid('android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR');
  }
  return (await CalendarEvents.requestPermissions()) === 'authorized' ? 'granted' : 'blocked';
}

async function hasEvent(eventId: string): Promise<boolean> {
  const isAuthorized = (await CalendarEvents.checkPermissions()) === 'authorized';
  return isAuthorized && Boolean(await CalendarEvents.findEventById(eventId));
}

/** Left to itself, Android "updates" an event that is gone, and writes new ones to calendar 1. */
async function placeFor(eventId?: string) {
  if (eventId && (await CalendarEvents.findEventById(eventId))) {
    return {id: eventId};
  }
  const writable = (await CalendarEvents.findCalendars()).filter(one => one.allowsModifications);
  const chosen = writable.find(one => one.isPrimary) ?? writable[0];
  return chosen && {calendarId: chosen.id};
}

export const calendar: Calendar = {
  async save({title, location, notes, startsAt, endsAt}, knownEventId) {
    const permission = await requestPermission();
    if (permission !== 'granted') {
      return {outcome: permission};
    }
    const place = await placeFor(knownEventId);
    if (!place) {
      return {outcome: 'no_calendar'};
    }
    const eventId = await CalendarEvents.saveEvent(title, {
      ...place,
      location,
      // iOS reads `notes`, Android `description`.
      notes,
      description: notes,
      startDate: startsAt.toISOString(),
      endDate: endsAt.toISOString(),
    });
    return {outcome: 'saved', eventId};
  },

  hasEvent,

  async remove(eventId) {
    if (await hasEvent(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};
