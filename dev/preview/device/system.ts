import {LANGUAGES, type PushNotification} from '@heemfolio/contract';
import type {BackgroundWake} from '../../../src/device/backgroundWake';
import type {Calendar} from '../../../src/device/calendar';
import type {Locale} from '../../../src/device/locale';
import type {Notifier} from '../../../src/device/notifier';
import type {SystemLinks} from '../../../src/device/systemLinks';
import {simulator} from '../simulator';

const WAKE_MS = 30_000;

function without<Item extends {id: string}>(items: Item[], id: string | undefined): Item[] {
  return items.filter(item => item.id !== id);
}

export const calendar: Calendar = {
  async save(event, eventId) {
    const {calendar: permission, calendarEvents} = simulator.getState();
    if (permission !== 'granted') {
      return {outcome: permission};
    }
    const saved = {
      ...event,
      id: calendarEvents.find(({id}) => id === eventId)?.id ?? crypto.randomUUID(),
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
    };
    simulator.setState({calendarEvents: [...without(calendarEvents, eventId), saved]});
    return {outcome: 'saved', eventId: saved.id};
  },
  async hasEvent(eventId) {
    const {calendar: permission, calendarEvents} = simulator.getState();
    return permission === 'granted' && calendarEvents.some(({id}) => id === eventId);
  },
  async remove(eventId) {
    const {calendar: permission, calendarEvents} = simulator.getState();
    if (permission === 'granted') {
      simulator.setState({calendarEvents: without(calendarEvents, eventId)});
    }
  },
};

const openListeners = new Set<(fileId: string) => void>();

export const notifier: Notifier = {
  requestPermission: async () => simulator.getState().notifications,
  async show(notification) {
    const {notifications: permission, shownNotifications} = simulator.getState();
    if (permission === 'granted') {
      simulator.setState({shownNotifications: [...shownNotifications, notification]});
    }
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
  async dismissAll() {
    simulator.setState({shownNotifications: []});
  },
};

export function tapNotification({id, fileId}: PushNotification): void {
  simulator.setState(state => ({shownNotifications: without(state.shownNotifications, id)}));
  if (fileId) {
    openListeners.forEach(listener => listener(fileId));
  }
}

let backgroundWork: ((signal: AbortSignal) => Promise<void>) | undefined;

export const backgroundWake: BackgroundWake = {
  async onWake(work) {
    backgroundWork = work;
  },
};

export async function wakeApp(): Promise<void> {
  await backgroundWork?.(AbortSignal.timeout(WAKE_MS));
}

export const links: SystemLinks = {
  async open(url) {
    simulator.setState(state => ({openedLinks: [...state.openedLinks, url]}));
    return true;
  },
  async openSettings() {
    await links.open('app-settings:');
  },
};

export const locale: Locale = {
  preferredLanguage: () =>
    navigator.languages
      .map(tag => LANGUAGES.find(language => language === tag.split('-')[0]))
      .find(Boolean),
};
