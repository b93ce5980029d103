import {useStore} from 'zustand';
import {EMPTY_INPUT, type UnsentInput} from '../types/unsentInput.types';
import {useAccount} from './useRuntime';

/** Like `useState`, on one field of a submitted file's unsent input. The setter resolves once stored. */
export function useUnsentInput<Field extends keyof UnsentInput>(
  fileId: string,
  field: Field,
): [UnsentInput[Field], (value: UnsentInput[Field]) => Promise<void>] {
  const {unsentInputs} = useAccount();
  const value = useStore(unsentInputs.store, ({inputs}) => (inputs[fileId] ?? EMPTY_INPUT)[field]);
  return [value, next => unsentInputs.change(fileId, {[field]: next})];
}
