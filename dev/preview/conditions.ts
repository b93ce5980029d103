import type {Accuracy, CallName, Coordinates, PushNotification} from '@heemfolio/contract';
import type {PermissionAnswer} from '../../src/device/permission';
import type {CallFault} from '../faults';

export const CAPITAL: Coordinates = {lat: 49.6116, lon: 6.1319};

type Permission = 'camera' | 'location' | 'calendar' | 'notifications';

interface SavedEvent {
  id: string;
  title: string;
  location: string;
  notes: string;
  startsAt: string;
  endsAt: string;
}

/** The world around the simulated phone, and the traces that the app has left on it. */
export interface Conditions extends Record<Permission, PermissionAnswer> {
  /** Degrees from true north. */
  heading: number;
  compass: Accuracy | 'missing';
  position: Coordinates | null;
  hasCamera: boolean;
  /** None means that the user cancels the scan. */
  pagesPerScan: number;
  airplaneMode: boolean;
  diskFull: boolean;
  textScale: number;
  faults: Partial<Record<CallName | 'every', CallFault>>;
  shownNotifications: PushNotification[];
  calendarEvents: SavedEvent[];
  openedLinks: string[];
}

export const INITIAL_CONDITIONS: Conditions = {
  camera: 'granted',
  location: 'granted',
  calendar: 'granted',
  notifications: 'granted',
  heading: 190,
  compass: 'high',
  position: CAPITAL,
  hasCamera: true,
  pagesPerScan: 2,
  airplaneMode: false,
  diskFull: false,
  textScale: 1,
  faults: {},
  shownNotifications: [],
  calendarEvents: [],
  openedLinks: [],
};
