import type {PushNotification} from '@heemfolio/contract';
import {createHash} from 'node:crypto';
import type {Device} from '../../src/device';
import type {CalendarEvent} from '../../src/device/calendar';
import type {LocalFiles} from '../../src/device/localFiles';

/** What a fake phone holds and has done, for a test to read and change. */
export function createPhoneState() {
  return {
    storage: new Map<string, string>(),
    /** By path; temporary files by URI. */
    files: new Map<string, Uint8Array>(),
    secret: null as string | null,
    isDiskFull: false,
    isOnline: true,
    notifications: [] as PushNotification[],
    permissionRequests: 0,
    events: new Map<string, CalendarEvent>(),
    crashes: [] as unknown[],
  };
}
export type PhoneState = ReturnType<typeof createPhoneState>;

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function checkSpace(state: PhoneState): void {
  if (state.isDiskFull) {
    throw new Error('No space left on device');
  }
}

function fakeFiles(state: PhoneState): LocalFiles {
  const pathsIn = (folder: string) =>
    [...state.files.keys()].filter(path => path.startsWith(`${folder}/`));
  async function read(path: string): Promise<Uint8Array> {
    const bytes = state.files.get(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }
  return {
    read,
    async keep(uri, path) {
      state.files.set(path, await read(uri));
      state.files.delete(uri);
    },
    discard: async uri => void state.files.delete(uri),
    async write(path, bytes) {
      checkSpace(state);
      state.files.set(path, bytes);
    },
    sizeOf: async path => state.files.get(path)?.length ?? null,
    sha256: async path => sha256Of(await read(path)),
    uriOf: async path => `file:///${path}`,
    formPart: async (path, type) => new Blob([Buffer.from(await read(path))], {type}),
    list: async folder => [
      ...new Set(pathsIn(folder).map(path => path.slice(folder.length + 1).split('/')[0]!)),
    ],
    remove: async path => [path, ...pathsIn(path)].forEach(each => state.files.delete(each)),
  };
}

export interface FakeDevice extends Device {
  state: PhoneState;
  setOnline(isOnline: boolean): void;
  tapNotification(fileId: string): void;
}

/** A phone in memory whose user cancels every picker. Pass an earlier `state` to restart the same phone. */
export function createFakeDevice(
  overrides: Partial<Device> = {},
  state = createPhoneState(),
): FakeDevice {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const tapListeners = new Set<(fileId: string) => void>();
  return {
    state,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
    tapNotification: fileId => tapListeners.forEach(listener => listener(fileId)),

    backgroundWake: {onWake: async () => {}},
    calendar: {
      async save(event, earlierId) {
        const eventId =
          earlierId && state.events.has(earlierId) ? earlierId : `event-${Math.random()}`;
        state.events.set(eventId, event);
        return {outcome: 'saved', eventId};
      },
      hasEvent: async eventId => state.events.has(eventId),
      remove: async eventId => void state.events.delete(eventId),
    },
    camera: {requestPermission: async () => 'granted', Viewfinder: () => null},
    compass: {watch: () => () => {}},
    crashReports: {record: error => void state.crashes.push(error)},
    filePicker: {pick: async () => [], saveCopy: async () => 'cancelled'},
    files: fakeFiles(state),
    gallery: {pick: async () => []},
    imageResizer: {toJpeg: async (uri, {longEdge}) => ({uri, width: longEdge, height: longEdge})},
    links: {open: async () => true, openSettings: async () => {}},
    locale: {preferredLanguage: () => 'en'},
    location: {current: async () => ({outcome: 'unavailable'})},
    network: {
      watch(listener) {
        networkListeners.add(listener);
        listener(state.isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    notifier: {
      async requestPermission() {
        state.permissionRequests += 1;
        return 'granted';
      },
      show: async notification => void state.notifications.push(notification),
      onOpen(listener) {
        tapListeners.add(listener);
        return () => void tapListeners.delete(listener);
      },
      dismissAll: async () => void state.notifications.splice(0),
    },
    passkeys: {
      isSupported: () => true,
      create: async () => ({outcome: 'cancelled'}),
      get: async () => ({outcome: 'cancelled'}),
    },
    PdfView: () => null,
    scanner: {scan: async () => ({outcome: 'cancelled'})},
    secrets: {
      read: async () => state.secret,
      write: async secret => void (state.secret = secret),
      clear: async () => void (state.secret = null),
    },
    storage: {
      get: async key => state.storage.get(key) ?? null,
      async set(key, value) {
        checkSpace(state);
        state.storage.set(key, value);
      },
      remove: async key => void state.storage.delete(key),
      keys: async () => [...state.storage.keys()],
    },
    ...overrides,
  };
}
