import notifee, {AndroidImportance, AndroidStyle, AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {colors} from '../../theme/tokens';
import type {Notifier} from '../notifier';
import {askAndroid} from './androidPermission';
import {listenForTaps} from './notificationTaps';

const CHANNEL_ID = 'files';
/** Before it there is no question to ask, only a switch in Settings. */
const ANDROID_13 = 33;

/** Notifee reads Android's title and body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function isAllowed({authorizationStatus}: {authorizationStatus: AuthorizationStatus}): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotifier(): Notifier {
  return {
    async requestPermission() {
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
        return askAndroid('android.permission.POST_NOTIFICATIONS');
      }
      return isAllowed(await notifee.requestPermission()) ? 'granted' : 'blocked';
    },

    async show({id, fileId, title, body}, channelName) {
      if (!isAllowed(await notifee.getNotificationSettings())) {
        return;
      }
      // Creating it again only renames it, so its name follows the app's language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: fileId ? {fileId} : {},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colors.navy,
          pressAction: {id: 'default'},
          // Without this style, Android truncates `body` and the notification cannot be expanded.
          style: {type: AndroidStyle.BIGTEXT, text: asPlainText(body)},
        },
        ios: {sound: 'default'},
      });
    },

    onOpen: listenForTaps(),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
