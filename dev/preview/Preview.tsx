import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {App} from '../../App';
import type {Backend} from '../../src/api/backend';
import {SAMPLE_ACCOUNTS} from '../samples/accounts';
import {signIn, type Connection} from '../samples/client';
import {browserDevice} from './device';
import {Panel} from './panel/Panel';
import {StatusBar} from './StatusBar';

const SIDE_BY_SIDE_WIDTH = 860;

export interface PreviewProps {
  connection: Connection;
  /** The app's way to the same backend, subject to the panel's faults. */
  backend: Backend;
  onAdvance?(): Promise<void>;
}

export function Preview({connection, backend, onAdvance}: PreviewProps) {
  const {i18n} = useTranslation();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isPanelOpen, setPanelOpen] = useState(false);
  const isCovered = isPanelOpen && !isWide;

  async function signInAs(email: string) {
    const {session} = await signIn(connection, email);
    await window.phone.replaceSession(session);
    if (email === SAMPLE_ACCOUNTS.owner.email) {
      await window.phone.addSampleDraft();
    }
    setPanelOpen(false);
  }

  return (
    <div className={isWide ? 'preview side-by-side' : 'preview'}>
      <div className="phone">
        <StatusBar panel={isWide ? undefined : {isOpen: isPanelOpen, setOpen: setPanelOpen}} />
        <main lang={i18n.language} inert={isCovered}>
          <App backend={backend} device={browserDevice} />
        </main>
      </div>
      {(isWide || isPanelOpen) && (
        <Panel readMail={connection.readMail} onSignIn={signInAs} onAdvance={onAdvance} />
      )}
    </div>
  );
}
