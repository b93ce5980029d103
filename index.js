import {pinServer} from './src/device/native/pinServer';
import {registerApp} from './src/device/native/registerApp';

registerApp(pinServer());
