import '../../src/theme/global.css';
import './phone.css';
import './panel/panel.css';
import type {Session} from '@heemfolio/contract';
import {createRoot} from 'react-dom/client';
import {storeSession} from '../../src/services/storedSession';
import {withFaults} from '../faults';
import {createAppControls, type AppControls} from './appControls';
import {files, hasPendingWrites, listStoredFiles, secrets, storage} from './device/disk';
import {tapNotification, wakeApp} from './device/system';
import {Preview, type PreviewProps} from './Preview';
import {simulator} from './simulator';
import {simulateTextScale} from './textScale';

const deviceControls = {
  simulator,
  tapNotification,
  wakeApp,
  files,
  hasPendingWrites,
  listStoredFiles,
  storage,
  secrets,
};

declare global {
  interface Window {
    /** The panel's controls, for tests and the browser console. */
    phone: typeof deviceControls & AppControls;
    /** A test that has signed in by code offers its session here, for the keychain. */
    takeSession?(): Promise<Session | undefined>;
  }
}

export async function showPreview(props: Omit<PreviewProps, 'backend'>): Promise<void> {
  const session = await window.takeSession?.();
  if (session) {
    await storeSession(secrets, session);
  }
  const backend = withFaults(props.connection.backend, simulator);
  window.phone = {...deviceControls, ...createAppControls(backend)};
  simulateTextScale();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview {...props} backend={backend} />,
  );
}
