import {AndroidStyle} from '@notifee/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  answerAndroid,
  isIos,
  native,
  flushPromises,
} from '../../../test/native/support/nativeModules';
import {createNotifier} from './notifier';

const notifee = native.NotifeeApiModule;
const [DISMISSED, PRESS] = [0, 1];
const news = {id: 'n1', kind: 'status', fileId: 'f1', title: 'Q & A', body: '<b>Küche', at: ''};
const shown = (id: string) => ({id, data: {fileId: `file of ${id}`}});

function happen(type: number, id: string) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {notification: shown(id)},
  });
}

it('shows text as text, also where the library would read HTML', async () => {
  await createNotifier().show(news, 'Files');

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    id: 'n1',
    data: {fileId: 'f1'},
    ...(isIos
      ? {title: 'Q & A', body: '<b>Küche'}
      : {
          title: 'Q &amp; A',
          body: '&lt;b>Küche',
          android: {
            channelId: notifee.createChannel.mock.calls[0][0].id,
            pressAction: {id: 'default'},
          },
        }),
  });
});

it('makes the whole body readable on Android by expanding the notification', async () => {
  await createNotifier().show(news, 'Files');

  expect(notifee.displayNotification.mock.calls[0][0].android?.style).toEqual(
    isIos ? undefined : {type: AndroidStyle.BIGTEXT, text: '&lt;b>Küche'},
  );
});

it('shows news that is about no file', async () => {
  await createNotifier().show({...news, fileId: null}, 'Files');
  expect(notifee.displayNotification.mock.calls[0][0].data).toEqual({});
});

it('shows nothing without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({authorizationStatus: 0});
  await createNotifier().show(news, 'Files');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it.each([
  ['granted', 1, 'granted'],
  ['denied', 0, isIos ? 'blocked' : 'denied'],
  ['never_ask_again', 0, 'blocked'],
] as const)('reports the answer %s', async (answer, authorizationStatus, expected) => {
  answerAndroid(answer);
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
  expect(await createNotifier().requestPermission()).toBe(expected);
});

it('keeps the tap that launched the app until a screen listens, and reports it once', async () => {
  const notifier = createNotifier();
  const onOpen = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce({notification: shown('launch')});
  happen(PRESS, 'launch');

  const stop = notifier.onOpen(onOpen);
  await flushPromises();
  happen(DISMISSED, 'swiped');
  happen(PRESS, 'later');
  stop();
  happen(PRESS, 'unheard');

  expect(onOpen.mock.calls).toEqual([['file of launch'], ['file of later']]);
});

it('reports a launching tap that came with no event', async () => {
  const onOpen = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce({notification: shown('launch')});
  createNotifier().onOpen(onOpen);
  await flushPromises();
  expect(onOpen.mock.calls).toEqual([['file of launch']]);
});
