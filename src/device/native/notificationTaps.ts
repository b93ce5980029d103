import notifee, {EventType, type Event, type Notification} from '@notifee/react-native';
import type {Notifier} from '../notifier';

/**
 * Listens from launch, since a tap can arrive before any screen is ready for it. Android reports
 * the tap that launched the app twice: as an event, and as the initial notification.
 */
export function listenForTaps(): Notifier['onOpen'] {
  const seen = new Set<string | undefined>();
  let listener: ((fileId: string) => void) | undefined;
  let waitingFileId: string | undefined;

  function deliver() {
    if (listener && waitingFileId) {
      const fileId = waitingFileId;
      waitingFileId = undefined;
      listener(fileId);
    }
  }

  function tapped({id, data}: Notification = {}) {
    if (typeof data?.fileId === 'string' && !seen.has(id)) {
      seen.add(id);
      waitingFileId = data.fileId;
      deliver();
    }
  }

  async function onEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return onOpen => {
    listener = onOpen;
    deliver();
    void notifee.getInitialNotification().then(initial => tapped(initial?.notification));
    return () => {
      listener = undefined;
    };
  };
}
