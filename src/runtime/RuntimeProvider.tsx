import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {i18n} from '../i18n';
import {showToast} from '../utils/showToast';
import type {Runtime, RuntimeParts} from './createRuntime';
import {leaseRuntime} from './leaseRuntime';
import {RuntimeContext} from './RuntimeContext';
import {wakeInBackground} from './wakeInBackground';

function Running({runtime, children}: {runtime: Runtime; children: ReactNode}) {
  const queries = useStore(
    runtime.session.store,
    ({account}) => account?.queries ?? runtime.publicQueries,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void runtime.resume();
      }
    });
    return () => subscription.remove();
  }, [runtime]);

  useEffect(
    () =>
      runtime.status.subscribe(({failedSaves}, before) => {
        if (failedSaves > before.failedSaves) {
          showToast('error', i18n.t('sending.saveFailed'));
        }
      }),
    [runtime],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

/** Shows its children once the sign-in, the drafts and the queue have been read from the phone. */
export function RuntimeProvider({
  backend,
  device,
  clock,
  children,
}: RuntimeParts & {children: ReactNode}) {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const parts = {backend, device, clock};
    const lease = leaseRuntime(parts);
    void lease.runtime.then(setRuntime);
    device.backgroundWake
      .onWake(signal => wakeInBackground(parts, signal))
      .catch((error: unknown) => device.crashReports.record(error));
    return () => void lease.release();
  }, [backend, device, clock]);

  return runtime ? <Running runtime={runtime}>{children}</Running> : null;
}
