import {Refusal, type ValuationFile} from '@heemfolio/contract';
import {useState} from 'react';
import type {Backend} from '../api/backend';
import {showToast} from '../utils/showToast';
import {useErrorText} from './useErrorText';
import {useAccount} from './useRuntime';

/** Not found and conflict: the screen shows a file that has changed since. */
const OUTDATED_STATUSES = [404, 409];

/** Runs a write that answers the file. `run` shows any error itself, and tells whether it worked. */
export function useFileAction(fileId: string) {
  const {api, acceptFile, refreshFile} = useAccount();
  const errorText = useErrorText();
  const [isBusy, setBusy] = useState(false);

  async function run(write: (api: Backend) => Promise<ValuationFile>): Promise<boolean> {
    setBusy(true);
    try {
      await acceptFile(await write(api));
      return true;
    } catch (error) {
      showToast('error', errorText(error));
      if (error instanceof Refusal && OUTDATED_STATUSES.includes(error.status)) {
        await refreshFile(fileId);
      }
      return false;
    } finally {
      setBusy(false);
    }
  }

  return {run, isBusy};
}
