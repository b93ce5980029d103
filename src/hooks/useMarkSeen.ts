import type {ValuationFile} from '@heemfolio/contract';
import {useEffect} from 'react';
import {useAccount} from './useRuntime';

/** Clears the file's news flags for each version that is shown. Offline, they stay until next time. */
export function useMarkSeen(file: ValuationFile | undefined): void {
  const {api, lists} = useAccount();
  const {id, version} = file ?? {};
  useEffect(() => {
    if (id) {
      api.call('markFileSeen', {params: {id}}).then(lists.refresh, () => undefined);
    }
  }, [api, lists, id, version]);
}
