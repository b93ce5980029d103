import {registerApp} from '../src/device/native/registerApp';

// Debug builds start here: the real adapters, and the server of `npm run dev` without pinning.
// Android reaches it after `adb reverse tcp:5173 tcp:5173`.
registerApp({baseUrl: 'http://localhost:5173'});
