import type {Language, Session} from '@heemfolio/contract';
import Toast from 'react-native-toast-message';
import type {Backend} from '../../src/api/backend';
import type {Runtime} from '../../src/runtime/createRuntime';
import {leaseRuntime} from '../../src/runtime/leaseRuntime';
import {addSampleDraft} from '../samples/draft';
import {browserDevice} from './device';

/** Drives the running app from outside its screens. */
export function createAppControls(backend: Backend) {
  async function withRuntime(action: (runtime: Runtime) => unknown): Promise<void> {
    const lease = leaseRuntime({backend, device: browserDevice});
    await lease.runtime.then(action).finally(lease.release);
  }

  return {
    replaceSession: (session: Session) =>
      withRuntime(async runtime => {
        await runtime.session.signOut();
        await runtime.session.signIn(session);
      }),
    addSampleDraft: () =>
      withRuntime(async ({session}) => {
        const {account} = session.store.getState();
        if (account) {
          await addSampleDraft(account.drafts);
        }
      }),
    /** Does not wait for the server, whose calls the panel may be delaying. */
    setLanguage: (language: Language) => withRuntime(runtime => void runtime.setLanguage(language)),
    hideToast: () => Toast.hide(),
  };
}

export type AppControls = ReturnType<typeof createAppControls>;
