// Hermes has no `crypto`, and ids are made from its random bytes.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '../../../App';
import {name as appName} from '../../../app.json';
import {createHttpBackend} from '../../api/httpBackend';
import {wakeInBackground} from '../../runtime/wakeInBackground';
import {onWakeWhileClosed} from './backgroundWake';
import {createNativeDevice} from './nativeDevice';

/** Gives the phone everything it may start: the screens, and the work done without them. */
export function registerApp(server: {baseUrl: string; ready?: Promise<void>}): void {
  const device = createNativeDevice();
  const backend = createHttpBackend({...server, files: device.files});
  server.ready?.catch(device.crashReports.record);

  onWakeWhileClosed(signal => wakeInBackground({backend, device}, signal));
  AppRegistry.registerComponent(appName, () => () => <App backend={backend} device={device} />);
}
