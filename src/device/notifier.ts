import type {PushNotification} from '@heemfolio/contract';
import type {PermissionAnswer} from './permission';
import type {Unsubscribe} from './subscription';

export interface Notifier {
  requestPermission(): Promise<PermissionAnswer>;
  /** `channelName` is what Android's settings call these notifications. Shows nothing without permission. */
  show(notification: PushNotification, channelName: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (fileId: string) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}
