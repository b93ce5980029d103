import {pinnedServer} from './src/device/native/pinnedServer';
import {registerApp} from './src/device/native/registerApp';

registerApp(pinnedServer());
